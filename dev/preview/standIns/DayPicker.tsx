import type {CSSProperties} from 'react';
import type {DayPickerProps} from '../../../app/services/views';

const DayPicker = ({
  day,
  language,
  accessibilityLabel,
  onPick,
  onDismiss,
}: DayPickerProps) => (
  <input
    type="date"
    autoFocus
    required
    // A year passes through 0002, 0020 and 0202 as it is typed.
    min="1900-01-01"
    max="2999-12-31"
    lang={language}
    aria-label={accessibilityLabel}
    defaultValue={day}
    style={style}
    onChange={({target}) => {
      if (target.validity.valid) {
        onPick(target.value);
      }
    }}
    onKeyDown={({key}) => {
      if (key === 'Escape') {
        onDismiss();
      }
    }}
  />
);

const style: CSSProperties = {
  minHeight: 48,
  paddingInline: 16,
  border: '1px solid #027683',
  borderRadius: 12,
  color: '#0A1B3F',
  font: '16px IBMPlexSansArabic-Regular',
};

export default DayPicker;
