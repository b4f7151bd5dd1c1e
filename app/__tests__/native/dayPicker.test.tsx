import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import DayPicker from '../../services/native/DayPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const onPick = jest.fn();
const onDismiss = jest.fn();
const picker = () => (
  <DayPicker
    day="2027-01-09"
    language="ar"
    accessibilityLabel="Date"
    onPick={day => onPick(day)}
    onDismiss={onDismiss}
  />
);

beforeEach(() => jest.clearAllMocks());

test('iOS shows a Gregorian calendar with 0-9 digits, in a zone that cannot shift the day', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  render(picker());
  const calendar = screen.getByLabelText('Date');
  expect(calendar.props).toMatchObject({
    locale: 'ar@calendar=gregorian;numbers=latn',
    timeZoneName: 'UTC',
    value: new Date('2027-01-09T12:00Z'),
  });
  fireEvent(calendar, 'valueChange', {}, new Date('2027-02-01T00:00Z'));
  fireEvent(calendar, 'valueChange', {}, new Date('2027-02-01T23:59Z'));
  expect(onPick.mock.calls).toEqual([['2027-02-01'], ['2027-02-01']]);
});

test('Android opens its dialog once, reports each ending and closes it on leaving', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(picker());
  screen.rerender(picker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  dialog.onValueChange({}, new Date('2027-03-04T12:00Z'));
  expect(onPick).toHaveBeenCalledWith('2027-03-04');
  dialog.onDismiss();
  dialog.onError(new Error('No activity'));
  expect(onDismiss).toHaveBeenCalledTimes(2);
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
