import type {ArabicOf} from '../arabicOf';
import type english from '../en/live';

const manyBehind =
  'أجهزة {{camels}} متأخرة في الإرسال. إن أنهيت الآن فلن يُحتسب ما لم ترسله.';

export default {
  title: 'الشوط المباشر',
  sheet: {
    lowered: 'عرض الأرقام',
    resting: 'عرض المزيد من الأرقام',
    raised: 'عرض الخريطة',
  },
  map: 'خريطة الشوط',
  follow: 'متابعة الشوط',
  zoomIn: 'تقريب إلى المتصدر',
  zoomOut: 'عرض المسار كاملًا',
  leaderboard: 'الترتيب',
  // The mark keeps the sign to the left of the digits.
  behindM: '\u200e−{{distance}}',
  average: 'المتوسط\u00a0{{speed}}',
  finished: 'وصلت',
  signalLost: 'انقطعت الإشارة',
  signalGood: 'الإشارة جيدة',
  noFixYet: 'لم يصل الموقع بعد',
  offline: 'غير متصل — آخر تحديث {{time}}',
  notStarted: {
    title: 'لم يبدأ بعد',
    body: 'تظهر الهجن هنا فور بدء الشوط.',
  },
  end: {
    action: 'إنهاء الشوط',
    title: 'إنهاء هذا الشوط؟',
    body: 'تُحتسب لكل مطية المسافة التي قطعتها، ولا تتغير النتائج بعد ذلك.',
    behind_zero: manyBehind,
    behind_one:
      'جهاز {{camels}} متأخر في الإرسال. إن أنهيت الآن فلن يُحتسب ما لم يرسله.',
    behind_two:
      'جهازا {{camels}} متأخران في الإرسال. إن أنهيت الآن فلن يُحتسب ما لم يرسلاه.',
    behind_few: manyBehind,
    behind_many: manyBehind,
    behind_other: manyBehind,
    wait: 'إيقاف التوقيت والانتظار',
    waitHint:
      'عند الانتظار ينتهي الشوط فور وصول بيانات كل الأجهزة، خلال 5 دقائق على الأكثر.',
    now: 'إنهاء الآن',
    keepRacing: 'مواصلة الشوط',
    keepWaiting: 'مواصلة الانتظار',
    offline: 'إنهاء الشوط يحتاج إلى اتصال، وسيستمر الشوط إلى ذلك الحين.',
  },
  waiting: {
    title: 'توقف التوقيت',
    camels: 'بانتظار {{camels}}',
    left: 'المتبقي {{time}}',
  },
  driving: {
    open: 'وضع القيادة',
    toGo: 'متر حتى خط النهاية',
    speak: 'سماع توقيت المقاطع',
    speakHint: 'كل 500 م',
    noVoice: 'لا يوجد صوت عربي في هذا الهاتف. أضفه من إعدادات الهاتف.',
  },
  spoken: {
    split: '{{metres}} متر. المقطع في {{seconds}} ثانية. {{speed}} {{unit}}.',
    kmh: 'كيلومتر في الساعة',
    ms: 'متر في الثانية',
  },
  replay: {
    title: 'الإعادة',
    play: 'تشغيل',
    pause: 'إيقاف مؤقت',
    again: 'تشغيل من البداية',
    position: 'الوقت في الشوط',
    rate: 'سرعة العرض',
    empty: 'لا توجد إعادة',
    noPoints: 'لم يسجّل أي جهاز تتبع حركة في هذا الشوط.',
    notFinished: 'تتاح إعادة الشوط بعد انتهائه.',
  },
} satisfies ArabicOf<typeof english>;
