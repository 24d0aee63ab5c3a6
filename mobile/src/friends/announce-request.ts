import { toast } from '@/components/toast';
import { i18n } from '@/i18n/i18n';

/** Asking someone who has already asked you makes you friends at once. */
export const announceRequest = (status: 'pending' | 'friends', handle: string): void =>
  toast.done(
    status === 'friends'
      ? i18n.t('friends.nowFriends', { name: `@${handle}` })
      : i18n.t('friends.asked', { handle }),
  );
