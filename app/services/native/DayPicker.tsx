import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {palette} from '../../assets/theme';
import type {DayPickerProps} from '../views';

// The picker works in UTC both ways, so the phone's zone cannot shift the day.
const pickingDay = (day: string, onPick: DayPickerProps['onPick']) => ({
  mode: 'date' as const,
  timeZoneName: 'UTC',
  value: new Date(`${day}T12:00:00Z`),
  onValueChange: (_event: unknown, date: Date) =>
    onPick(date.toISOString().slice(0, 10)),
});

// Opened once: the library's component would undo the user's choice on each render.
const Dialog = ({day, onPick, onDismiss}: DayPickerProps) => {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickingDay(day, onPick),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
};

const DayPicker = (props: DayPickerProps) =>
  Platform.OS === 'android' ? (
    <Dialog {...props} />
  ) : (
    <DateTimePicker
      {...pickingDay(props.day, props.onPick)}
      display="inline"
      locale={`${props.language}@calendar=gregorian;numbers=latn`}
      accentColor={palette.teal}
      accessibilityLabel={props.accessibilityLabel}
    />
  );

export default DayPicker;
