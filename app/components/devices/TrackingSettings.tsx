import {StyleSheet} from 'react-native';
import {unmirrored} from '../../assets/theme';
import Card from '../shared/Card';
import FactList from '../shared/FactList';

interface TrackingSettingsProps {
  settings: Record<string, string>;
}

/** Another app's settings. They run left to right in Arabic too, or an address would be scrambled. */
const TrackingSettings = ({settings}: TrackingSettingsProps) => (
  <Card style={unmirrored}>
    <FactList facts={Object.entries(settings)} textStyle={styles.text} />
  </Card>
);

const styles = StyleSheet.create({
  text: {writingDirection: 'ltr'},
});

export default TrackingSettings;
