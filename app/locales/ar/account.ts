import type {ArabicOf} from '../arabicOf';
import english from '../en/account';

export default {
  tagline: 'كل مطية وكل شوط، لحظة بلحظة',
  languageNames: english.languageNames,
  email: 'البريد الإلكتروني',
  password: 'كلمة المرور',
  newPassword: 'كلمة المرور الجديدة',
  passwordHint: '{{limit}} أحرف على الأقل',
  displayName: 'الاسم الظاهر',
  rename: 'تغيير اسمك',
  signIn: {
    action: 'تسجيل الدخول',
    forgot: 'نسيت كلمة المرور؟',
    orReset: 'للدخول الآن اختر «نسيت كلمة المرور؟» ليصلك رمز بالبريد.',
    newHere: 'ليس لديك حساب؟',
    register: 'أنشئ حسابًا مجانيًا',
  },
  register: {
    title: 'إنشاء حساب',
    subtitle: 'مجاني، لأي عدد من الهجن',
    name: 'اسمك (اختياري)',
  },
  reset: {
    title: 'استعادة كلمة المرور',
    intro: 'أدخل بريد حسابك وسنرسل إليك رمزًا.',
    send: 'إرسال الرمز',
    sent: 'إن كان {{email}} مسجّلًا لدينا فسيصله رمز صالح لمرة واحدة ولمدة {{minutes}} دقيقة. استخدم الرمز الوارد في أحدث رسالة.',
    code: 'الرمز المرسل إلى بريدك',
    action: 'تعيين كلمة المرور والدخول',
    again: 'طلب رمز جديد',
  },
  changePassword: {
    title: 'تغيير كلمة المرور',
    current: 'كلمة المرور الحالية',
    effect: 'سيُسجَّل خروجك من هواتفك الأخرى.',
    done: 'تم تغيير كلمة المرور',
    doneBody: 'سُجِّل خروجك من هواتفك الأخرى.',
  },
  erase: {
    title: 'حذف الحساب',
    warning:
      'ستُحذف هجنك وصورك وملاحظاتك وسباقاتك ونتائجك نهائيًا، وتصبح أجهزتك متاحة لحساب آخر. لا يمكن التراجع عن ذلك.',
    confirmTitle: 'حذف كل شيء؟',
    confirmBody: 'سيُحذف الحساب {{email}} وكل سجلاته نهائيًا.',
    confirm: 'حذف كل شيء',
  },
  support: {
    title: 'مراسلة الدعم',
    subtitle: 'نرد عليك على {{email}}',
    message: 'الرسالة',
    hint: 'اذكر ما حدث ومتى. وإن تعلّق الأمر بجهاز فاذكر رقمه التسلسلي.',
    send: 'إرسال',
    sent: 'أُرسلت رسالتك',
    sentBody: 'شكرًا لك. سنرد عليك بالبريد الإلكتروني.',
    waiting: 'حُفظت رسالتك',
    waitingBody: 'ستُرسل فور الاتصال بالخادم.',
  },
} satisfies ArabicOf<typeof english>;
