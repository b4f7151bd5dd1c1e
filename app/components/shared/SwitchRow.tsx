import {StyleSheet, View} from 'react-native';
import {palette, radius} from '../../assets/theme';
import ListRow from './ListRow';
import Touchable from './Touchable';

interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. It is drawn here because the platform's follows the phone's direction, not the app's. */
const SwitchRow = ({
  title,
  detail,
  value,
  onChange,
  disabled,
}: SwitchRowProps) => (
  <Touchable
    role="switch"
    aria-label={title}
    aria-checked={value}
    disabled={disabled}
    onPress={() => onChange(!value)}>
    <ListRow title={title} detail={detail}>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </ListRow>
  </Touchable>
);

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: palette.outline,
  },
  on: {alignItems: 'flex-end', backgroundColor: palette.teal},
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.round,
    backgroundColor: palette.white,
  },
});

export default SwitchRow;
