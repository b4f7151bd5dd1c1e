import type {ArabicOf} from '../arabicOf';
import type english from '../en/compare';

export default {
  title: 'المقارنة',
  runs: 'الركضات المقارَنة',
  chosen: 'الركضات: {{chosen}} من {{most}}',
  letter: {a: 'أ', b: 'ب', c: 'ج', d: 'د'},
  lettered: '{{name}} ({{letter}})',
  add: 'إضافة ركضة',
  pick: 'اختيار ركضة',
  pickCamel: 'اختر مطية',
  remove: 'إزالة {{name}}',
  by: {running: 'حسب توقيت الركض', elapsed: 'حسب التوقيت من البدء'},
  explained: {
    running:
      'يُحسب توقيت الركض من انطلاقة كل مطية، فيُستبعد من المقطع الأول أثر التبكير أو التأخر في ضغط البدء.',
    elapsed: 'يُحسب هذا التوقيت من لحظة ضغط زر البدء.',
  },
  won: '{{winner}} أسرع من {{runnerUp}} بفارق {{margin}} {{span}}.',
  wonRoughly: '{{winner}} أسرع من {{runnerUp}} بنحو {{margin}} {{span}}.',
  level: 'تعادل بين {{winner}} و{{runnerUp}} {{span}}.',
  gain: 'أكبر فارق كان {{gain}}، {{span}}.',
  over: 'على مسافة {{to}}',
  between: 'من {{from}} إلى {{to}}',
  inFirst: 'في أول {{to}}',
  inSeconds: 'بالثواني',
  total: 'المجموع',
  totalFrom: 'المجموع من {{from}}',
  noRunningTime: 'ليس لكل الركضات توقيت ركض، فالتوقيتات محسوبة من البدء.',
  firstSkipped:
    'لا تدخل أول {{split}} في المقارنة، لأنها تتأثر بلحظة بدء كل توقيت.',
  trimmed: 'تختلف الركضات في الطول، فتُحتسب المقاطع المشتركة فقط.',
  estimates: 'المقطع الذي بجانبه ≈ فيه انقطاع في التسجيل، فلا فائز فيه.',
  tooShort: 'المسافة المشتركة بين هذه الركضات لا تكفي لمعرفة الأسرع.',
  tooFew: {
    title: 'اختر ركضتين على الأقل',
    body: 'قارن حتى أربع ركضات، لأي مطية ومن أي يوم، لترى أين حُسم الفارق.',
  },
  noRuns: {
    title: 'لا توجد ركضات بعد',
    body: 'لم تشارك هذه المطية في شوط منتهٍ. ارجع واختر غيرها.',
  },
} satisfies ArabicOf<typeof english>;
