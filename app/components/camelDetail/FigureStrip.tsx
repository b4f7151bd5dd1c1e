import {StyleSheet, View} from 'react-native';
import {palette, space} from '../../assets/theme';
import Row from '../shared/Row';
import Txt from '../shared/Txt';

interface FigureStripProps {
  /** One that is not known shows as a dash. */
  figures: {label: string; value: string | null | undefined}[];
}

/** Labelled figures side by side, at the foot of a card. */
const FigureStrip = ({figures}: FigureStripProps) => (
  <Row wrap style={styles.strip}>
    {figures.map(({label, value}) => (
      <View key={label} accessible style={styles.figure}>
        <Txt weight="bold" centered>
          {value ?? '–'}
        </Txt>
        <Txt variant="caption" color="muted" centered>
          {label}
        </Txt>
      </View>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  strip: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  figure: {flexGrow: 1, minWidth: '30%'},
});

export default FigureStrip;
