import {StyleSheet, View} from 'react-native';
import {palette, space, unmirrored} from '../../assets/theme';
import Card from '../shared/Card';
import Row from '../shared/Row';
import Txt from '../shared/Txt';

interface TrackingSettingsProps {
  settings: Record<string, string>;
}

/** Another app's settings. They run left to right in Arabic too, or an address would be scrambled. */
const TrackingSettings = ({settings}: TrackingSettingsProps) => (
  <Card style={styles.card}>
    <View role="list" style={unmirrored}>
      {Object.entries(settings).map(([name, value], index) => (
        <Row
          key={name}
          role="listitem"
          spread
          wrap
          style={[styles.setting, index > 0 && styles.ruled]}>
          <Txt variant="detail" color="muted" style={styles.text}>
            {name}
          </Txt>
          <Txt selectable weight="semiBold" style={styles.text}>
            {value}
          </Txt>
        </Row>
      ))}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {paddingVertical: space.xs},
  setting: {paddingVertical: space.md},
  ruled: {borderTopWidth: 1, borderTopColor: palette.divider},
  text: {maxWidth: '100%', writingDirection: 'ltr'},
});

export default TrackingSettings;
