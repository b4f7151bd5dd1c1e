import type {ArabicOf} from '../arabicOf';
import type english from '../en/notifications';

export default {
  channel: 'الأشواط والبطاريات',
  followingChannel: 'متابعة شوط جارٍ',
  following: 'متابعة {{round}}',
  followingBody: 'سنبلغك عند انتهائه.',
} satisfies ArabicOf<typeof english>;
