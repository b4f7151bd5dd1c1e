import type {ArabicOf} from '../arabicOf';
import type english from '../en/problems';

export default {
  required: 'حقل {{label}} مطلوب',
  invalid: 'هذه القيمة غير مقبولة',
  too_short: 'الحد الأدنى لعدد الأحرف {{limit}}',
  too_long: 'الحد الأقصى لعدد الأحرف {{limit}}',
  too_small: 'أدخل {{limit}} أو أكثر',
  too_big: 'أدخل {{limit}} أو أقل',
  too_few: 'اختر {{limit}} على الأقل',
  too_many: 'اختر {{limit}} على الأكثر',
  not_an_email: 'أدخل عنوانًا مثل name@example.com',
  not_a_date: 'التاريخ غير صحيح',
  not_a_whole_number: 'أدخل عددًا صحيحًا',
  ambiguous_number: 'قد تعني الفاصلة آلافًا أو كسرًا. أدخل أرقامًا فقط.',
  control_character: 'في النص حرف مخفي. أعد كتابته.',
  repeated: 'الاختيار نفسه مكرر',
} satisfies ArabicOf<typeof english>;
