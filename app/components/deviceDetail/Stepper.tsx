import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {palette, radius, space, TOUCH_DP} from '../../assets/theme';
import IconButton from '../shared/IconButton';
import ListRow from '../shared/ListRow';
import Row from '../shared/Row';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';

interface StepperProps {
  title: string;
  detail?: string;
  value: number;
  /** The value as it is written. */
  text: string;
  range: readonly [lowest: number, highest: number];
  onChange: (value: number) => void;
  /** Makes the value a button, for a range too long to step through. */
  onType?: () => void;
}

const Stepper = ({
  title,
  detail,
  value,
  text,
  range: [lowest, highest],
  onChange,
  onType,
}: StepperProps) => {
  const {t} = useTranslation();
  const figure = (
    <Txt variant="heading" centered aria-live="polite" style={styles.value}>
      {text}
    </Txt>
  );
  return (
    <Row wrap style={styles.line}>
      <View style={styles.words}>
        <ListRow title={title} detail={detail} />
      </View>
      <Row gap="xs">
        <IconButton
          icon={CircleMinus}
          size={32}
          label={t('devices.settings.lower', {setting: title})}
          disabled={value <= lowest}
          onPress={() => onChange(value - 1)}
        />
        {onType ? (
          <Touchable
            aria-label={`${title}: ${text}`}
            onPress={onType}
            style={styles.field}>
            {figure}
          </Touchable>
        ) : (
          figure
        )}
        <IconButton
          icon={CirclePlus}
          size={32}
          label={t('devices.settings.raise', {setting: title})}
          disabled={value >= highest}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  line: {justifyContent: 'flex-end', marginEnd: -space.sm},
  words: {flexGrow: 1, flexBasis: 96},
  value: {minWidth: TOUCH_DP, paddingHorizontal: space.xs},
  field: {
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.well,
  },
});

export default Stepper;
