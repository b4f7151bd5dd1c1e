import type {ArabicOf} from '../arabicOf';
import type english from '../en/live';

export default {
  sheet: {
    lowered: 'عرض الأرقام',
    resting: 'عرض المزيد من الأرقام',
    raised: 'عرض الخريطة',
  },
} satisfies ArabicOf<typeof english>;
