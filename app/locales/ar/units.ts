import type {ArabicOf} from '../arabicOf';
import type english from '../en/units';

export default {
  kmh: 'كم/س',
  ms: 'م/ث',
  m: 'م',
  km: 'كم',
  s: 'ث',
  min: 'د',
  h: 'س',
  days_zero: '{{count}} يوم',
  days_one: 'يوم',
  days_two: 'يومين',
  days_few: '{{count}} أيام',
  days_many: '{{count}} يومًا',
  days_other: '{{count}} يوم',
  ago: 'قبل {{span}}',
  today: 'اليوم',
  yesterday: 'أمس',
  listSeparator: '، ',
} satisfies ArabicOf<typeof english>;
