import type {ArabicOf} from '../arabicOf';
import type english from '../en/notes';

export default {
  title: 'الملاحظات',
  add: 'إضافة ملاحظة',
  newTitle: 'ملاحظة جديدة',
  editTitle: 'تعديل الملاحظة',
  none: 'لا توجد ملاحظات بعد. قيّم الركضة وهي حاضرة في ذهنك.',
  stars_zero: 'بلا نجوم',
  stars_one: 'نجمة واحدة',
  stars_two: 'نجمتان',
  stars_few: '{{count}} نجوم',
  stars_many: '{{count}} نجمة',
  stars_other: '{{count}} نجمة',
  tapToRate: 'اضغط على نجمة',
  text: 'الملاحظة (اختياري)',
  length: '{{used}} من {{limit}}',
  race: {
    link: 'ربط بسباق',
    linked: 'السباق المرتبط',
    unlink: 'إلغاء الربط',
    search: 'ابحث في السباقات',
    none: 'لا توجد سباقات لربطها بعد.',
    noMatch: 'لا يوجد سباق مطابق.',
    more: 'ابحث بالاسم أو الميدان أو التاريخ لتجد بقية السباقات.',
  },
  remove: {
    action: 'حذف الملاحظة',
    title: 'حذف هذه الملاحظة؟',
    body: 'لن يُحسب تقييمها في المتوسط بعد الحذف.',
  },
} satisfies ArabicOf<typeof english>;
