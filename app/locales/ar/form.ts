import type {ArabicOf} from '../arabicOf';
import type english from '../en/form';

export default {
  title: 'المستوى',
  distance: 'المسافة',
  best: {
    running: 'أفضل توقيت ركض',
    elapsed: 'أفضل توقيت من البدء',
  },
  fallback:
    'لم تُرصد انطلاقة المطية في أي ركضة على هذه المسافة، فهذه التوقيتات محسوبة من البدء.',
  latest: 'آخر توقيت',
  lastAt: 'آخر ركضة {{distance}}',
  lastKm: 'الكيلو الأخير',
  runs_zero: 'لا ركضات',
  runs_one: 'ركضة واحدة',
  runs_two: 'ركضتان',
  runs_few: '{{count}} ركضات',
  runs_many: '{{count}} ركضة',
  runs_other: '{{count}} ركضة',
  trend: 'تطور التوقيت',
  trendHint: 'الأدنى أسرع',
  trendLabel: 'التوقيتات على {{distance}}، من {{first}} إلى {{last}}',
  none: 'لا توجد ركضات بعد. يظهر أفضل توقيت وتطوره بعد أول شوط منتهٍ.',
  untimed: 'لم تكتمل أي ركضة على هذه المسافة بتسجيل سليم.',
  oneRun: 'يظهر التطور بعد ركضة ثانية بتوقيت على هذه المسافة.',
  past: {
    none: 'لا توجد مشاركات بعد',
    noneBody: 'يظهر هنا كل شوط منتهٍ.',
  },
  compare: {
    start: 'مقارنة الركضات',
    action: 'مقارنة',
    pick: 'اختر من {{least}} إلى {{most}} للمقارنة',
    picked: 'اخترت {{picked}} من {{most}}',
  },
  ranking: {
    title: 'التصنيف',
    open: 'فتح صفحة {{name}}',
    filters: 'تصفية',
    fastest: 'الأسرع',
    empty: {
      title: 'لا توجد توقيتات بعد',
      body: 'أكمل شوطًا لتُصنَّف هجنك هنا حسب أفضل توقيتاتها.',
    },
    noMatch: 'ليس لأي مطية مطابقة توقيت على هذه المسافة.',
    subtitle: 'أفضل التوقيتات على {{distance}}',
    leftOut:
      'بعض الهجن بلا توقيت ركض على هذه المسافة. اختر التوقيت من البدء لتظهر.',
  },
} satisfies ArabicOf<typeof english>;
