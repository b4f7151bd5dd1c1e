import type {ArabicOf} from '../arabicOf';
import type english from '../en/map';

export default {
  label: 'خريطة هجنك',
  nearest: 'الأقرب: {{name}}، {{distance}}',
  you: 'أنت',
  seen: 'آخر موقع {{ago}}',
  noPosition: 'لم يصل الموقع بعد',
  noPositionBody: 'لم يرسل جهازها أي موقع. تأكد من أنه يعمل وفي مكان مكشوف.',
  satellite: 'عرض القمر الصناعي',
  standard: 'عرض الخريطة',
  showAll: 'عرض الكل',
  here: 'هنا {{camels}}',
  openCamel: 'فتح صفحة المطية',
  empty: {
    title: 'لا توجد هجن على الخريطة',
    body: 'ركّب جهازًا على مطية لتظهر هنا.',
    action: 'فتح الأجهزة',
  },
  route: {
    action: 'المسار',
    approximate: 'خط مستقيم، تقريبي',
    travel: 'وسيلة الوصول',
    walk: 'مشيًا',
    drive: 'بالسيارة',
    locating: 'جارٍ تحديد موقعك…',
    noSignal: 'تعذّر على الهاتف تحديد موقعه. تأكد من تشغيل خدمة الموقع.',
  },
  access: {
    off: 'المسار يحتاج إلى إذن الموقع',
    title: 'يلزم إذن الوصول إلى الموقع',
    reason: 'من دونه تعرض الخريطة هجنك فقط، ولا يمكنها رسم مسار من مكانك.',
  },
} satisfies ArabicOf<typeof english>;
