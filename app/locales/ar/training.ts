import type {ArabicOf} from '../arabicOf';
import type english from '../en/training';

export default {
  name: 'تمرين {{time}}',
  quickRun: {
    title: 'ركضة سريعة',
    subtitle: 'شوط تمرين يبدأ فورًا',
    start: 'ابدأ الركضة',
  },
  found: {
    title: 'ركضات لم تُحفظ',
    about: 'سجّلها الجهاز خارج الأشواط',
    none: 'لا توجد ركضات غير محفوظة في آخر {{span}}. إن نسيت بدء الشوط ظهرت الركضة هنا.',
    run: '{{day}} {{time}}، {{distance}}، {{speed}}',
    saveRun: 'حفظ ركضة {{day}} {{time}}',
    brokeWith: 'الانطلاقة مع {{names}}',
    saveTogether: 'حفظها معًا في شوط واحد',
    showAll: 'عرض الكل ({{total}})',
  },
} satisfies ArabicOf<typeof english>;
