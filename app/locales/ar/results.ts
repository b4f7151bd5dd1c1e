import type {ArabicOf} from '../arabicOf';
import type english from '../en/results';

export default {
  title: 'النتائج',
  rounds: 'أشواط هذا السباق',
  order: 'ترتيب الوصول',
  place: 'المركز {{place}} من {{field}}',
  // The mark keeps the sign to the left of the digits.
  behind: '\u200e+{{time}}',
  previous: 'المطية السابقة',
  next: 'المطية التالية',
  position: '{{position}} من {{field}}',
  totalTime: 'توقيت غير رسمي',
  untilEnd: 'حتى نهاية الشوط',
  whichTime: 'نوع التوقيت',
  basis: {running: 'توقيت الركض', elapsed: 'التوقيت من البدء'},
  noRunningTime: 'لم تُرصد الانطلاقة',
  runningTimeOf: 'الركض {{time}}',
  distance: 'المسافة',
  average: 'المتوسط',
  averageOf: 'المتوسط {{speed}}',
  topSpeed: 'أعلى سرعة',
  topSpeedOf: 'أعلى سرعة {{speed}}',
  newBest: {
    running: 'أفضل توقيت ركض جديد',
    elapsed: 'أفضل توقيت جديد من البدء',
    both: 'أفضل توقيت جديد',
  },
  bestBy: {
    running: 'أفضل توقيت جديد لمسافة {{distance}}، من الانطلاقة',
    elapsed: 'أفضل توقيت جديد لمسافة {{distance}}، من البدء',
    both: 'أفضل توقيت جديد لمسافة {{distance}}، من البدء ومن الانطلاقة',
  },
  unfinished: 'لم تُكمل الشوط',
  unfinishedWhy: 'انتهى الشوط وقد سُجّل {{covered}} من {{distance}}.',
  mark: {
    no_data: 'لا توجد بيانات',
    gap: 'انقطاع في التسجيل',
    jump: 'قفزة في الموقع',
    no_fix_at_start: 'لا موقع عند البدء',
  },
  markWhy: {
    no_data:
      'لم يصل أي موقع أثناء الشوط. إذا أرسل جهاز التتبع الركضة لاحقًا فيمكنك حفظها من صفحة المطية.',
    gap: 'التوقيتات التي بجانبها ≈ والخط المنقّط في الرسم تقديرية، ولا تُحتسب النتيجة أفضل توقيت.',
    jump: 'قفز الموقع أبعد مما تركضه المطية، فقد تكون المسافة والتوقيتات غير صحيحة. لا تُحتسب النتيجة أفضل توقيت.',
    no_fix_at_start:
      'وصل أول موقع بعد البدء بمدة، فقد يكون التوقيت أطول من الواقع. لا تُحتسب النتيجة أفضل توقيت.',
  },
  chart: {
    title: 'منحنى السرعة',
    hint: 'المس الرسم لقراءته',
    summary:
      '{{name}}: أعلى سرعة {{fastest}} عند {{fastestAt}}، و{{last}} عند {{lastAt}}.',
  },
  splits: {
    title: 'المقاطع',
    hint: 'الخط الأطول أسرع',
    last: 'آخر {{distance}}',
    best: 'الأسرع',
  },
  compare: 'مقارنة بركضات أخرى',
  timesExplained:
    'يُحسب التوقيت من البدء، وتوقيت الركض من انطلاقة المطية نفسها.',
  unofficial: 'توقيتات GPS غير رسمية.',
  map: 'مسار {{name}}',
  addNote: 'إضافة ملاحظة',
  addNoteFor: 'إضافة ملاحظة أو تقييم: {{name}}',
  openCamel: 'فتح صفحة المطية',
  replay: 'الإعادة',
  draft: {
    title: 'لا توجد نتائج بعد',
    body: 'لم يبدأ هذا الشوط.',
    action: 'فتح السباق',
  },
  live: {
    title: 'الشوط جارٍ',
    body: 'تظهر النتائج هنا عند انتهاء الشوط.',
    action: 'المتابعة المباشرة',
  },
  share: {
    title: 'مشاركة النتائج',
    png: 'مشاركة الصورة',
    csv: 'جدول CSV',
    gpx: 'مسارات GPX',
    online: 'يشمل الملفان الشوط كاملًا، ويحتاجان إلى اتصال.',
    offline: 'أنت غير متصل، والملفان يحتاجان إلى اتصال.',
  },
} satisfies ArabicOf<typeof english>;
