import type {ArabicOf} from '../arabicOf';
import type english from '../en/camels';

export default {
  inStable: 'في عزبتك {{camels}}',
  add: 'إضافة مطية',
  search: 'ابحث بالاسم أو الرقم',
  ageClass: 'الفئة العمرية',
  allAges: 'كل الأعمار',
  latestRating: 'آخر تقييم {{rating}}',
  empty: {
    title: 'لا توجد هجن بعد',
    body: 'أضف أول مطية لتجمع توقيتاتها وتقييماتها وملاحظاتك عليها في مكان واحد.',
  },
  noMatch: {
    title: 'لا توجد مطية مطابقة',
    body: 'جرّب اسمًا آخر، أو رقم الشريحة أو التسجيل، أو فئة أخرى.',
    action: 'عرض كل الهجن',
  },
  form: {
    newTitle: 'مطية جديدة',
    editTitle: 'تعديل المطية',
    identity: 'بيانات الهوية',
    optional: 'اختياري',
    classFollows: 'منها تُعرف الفئة العمرية.',
    classIs: 'الفئة العمرية: {{ageClass}}',
    tooYoung: 'لم تبلغ أول فئة عمرية بعد',
  },
  photo: {
    title: 'الصورة',
    take: 'التقاط صورة',
    choose: 'من المعرض',
    remove: 'إزالة الصورة',
    crop: 'قصّ الصورة',
    use: 'اعتماد الصورة',
    cameraOff: 'إذن الكاميرا غير ممنوح، فاختر صورة من المعرض.',
    denied: 'لم يسمح الهاتف بذلك. راجع أذونات مضمار في إعداداته.',
    unavailable: 'تعذّر على الهاتف فتح ذلك. حاول مجددًا.',
  },
  remove: {
    action: 'حذف المطية',
    title: 'حذف {{name}}؟',
    body: 'تُحذف ملاحظاتها وصورتها ويُفكّ جهازها. تبقى نتائجها باسم «مطية محذوفة».',
  },
  detail: {
    title: 'المطية',
    averageRating: 'متوسط التقييم',
    topSpeed: 'أعلى سرعة',
    lastRun: 'آخر ركضة',
    changeDevice: 'تغيير الجهاز',
    fitDevice: 'تركيب جهاز',
    fitBody: 'بالجهاز تُحسب توقيتات المطية وتظهر على الخريطة.',
    show: 'عرض',
    sections: {overview: 'نبذة', races: 'مشاركات', notes: 'ملاحظات'},
    born: 'مواليد {{year}}',
  },
} satisfies ArabicOf<typeof english>;
