import type {ArabicOf} from '../arabicOf';
import type english from '../en/settings';

export default {
  language: 'اللغة',
  speedUnit: 'وحدة السرعة',
  notifications: {
    title: 'الإشعارات',
    notifyRoundStart: 'عند بدء الشوط',
    notifyRoundEnd: 'عند انتهاء الشوط',
    notifyLowBattery: 'عند انخفاض البطارية',
    ask: 'كي لا يفوتك شوط',
    askReason: 'يحتاج مضمار إلى إذنك ليعرض الإشعارات على هذا الهاتف.',
    off: 'الإشعارات متوقفة',
    offReason:
      'هذا الهاتف لا يسمح لمضمار بعرض الإشعارات، فلن تُبلَّغ ببدء الشوط أو انتهائه.',
    reach:
      'تصل الإشعارات فورًا ما دام مضمار مفتوحًا، أو على هاتف أندرويد يتابع شوطًا جاريًا. وإن كان الآيفون مقفلًا أو التطبيق مغلقًا وصلتك عند فتحه.',
  },
  account: 'الحساب',
  version: 'مضمار {{version}}',
  signOut: {
    action: 'تسجيل الخروج',
    title: 'تسجيل الخروج؟',
    body: 'تبقى سجلاتك على الخادم وتُزال من هذا الهاتف.',
    losing_zero: 'وصلت كل التعديلات إلى الخادم.',
    losing_one: 'تعديل واحد لم يصل إلى الخادم. ستفقده إن خرجت الآن.',
    losing_two: 'تعديلان لم يصلا إلى الخادم. ستفقدهما إن خرجت الآن.',
    losing_few: '{{count}} تعديلات لم تصل إلى الخادم. ستفقدها إن خرجت الآن.',
    losing_many: '{{count}} تعديلًا لم تصل إلى الخادم. ستفقدها إن خرجت الآن.',
    losing_other: '{{count}} تعديل لم تصل إلى الخادم. ستفقدها إن خرجت الآن.',
    anyway: 'الخروج وفقد التعديلات',
  },
} satisfies ArabicOf<typeof english>;
