import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {palette, radius, space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {useServices} from '../../context/ServicesContext';
import Icon from '../shared/Icon';
import Notice from '../shared/Notice';
import Touchable from '../shared/Touchable';
import Txt from '../shared/Txt';

interface DayFieldProps {
  /** `YYYY-MM-DD`, which no time zone or language can shift. */
  day: string;
  error?: string;
  onChange: (day: string) => void;
}

const DayField = ({day, error, onChange}: DayFieldProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {DayPicker} = useServices();
  const [picking, setPicking] = useState(false);

  const onPress = () => {
    Keyboard.dismiss();
    setPicking(!picking);
  };
  const onPick = (picked: string) => {
    setPicking(false);
    onChange(picked);
  };

  return (
    <>
      <Touchable aria-expanded={picking} onPress={onPress} style={styles.frame}>
        <View style={styles.labelLine}>
          <Txt variant="caption" color="muted" style={styles.label}>
            {t('races.builder.date')}
          </Txt>
        </View>
        <Txt style={styles.day}>{format.date(day)}</Txt>
        <Icon icon={CalendarDays} />
      </Touchable>
      {picking && (
        <DayPicker
          day={day}
          language={format.language}
          accessibilityLabel={t('races.builder.chooseDate')}
          onPick={onPick}
          onDismiss={() => setPicking(false)}
        />
      )}
      {error && <Notice tone="danger" text={error} />}
    </>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.sm,
    padding: space.lg,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
  },
  // On the border, as a text field's label is.
  labelLine: {
    position: 'absolute',
    top: -space.lg,
    start: space.md,
    height: space.xxl,
    justifyContent: 'center',
  },
  label: {paddingHorizontal: space.xs, backgroundColor: palette.white},
  day: {flex: 1},
});

export default DayField;
