import { lastWords } from '@timeline/core/offline/queue';
import { confirm } from '@/components/confirm';
import { i18n } from '@/i18n/i18n';
import { updateQueue } from './queue-store';

/** Resolves to whether the user wants to sign out, asking only if that would lose edits. */
export async function mayLoseUnsent(accountId: string): Promise<boolean> {
  const count = lastWords(await updateQueue(accountId)).filter(({ state }) => state !== 'sent').length;
  if (count === 0) return true;
  return confirm({
    title: i18n.t('offline.signOut.title', { count }),
    message: i18n.t('offline.signOut.message', { count }),
    action: i18n.t('offline.signOut.action'),
    cancel: i18n.t('offline.signOut.stay'),
    destructive: true,
  });
}

/** For signing out and for deleting the account. A 401 keeps the queue. */
export async function dropQueue(accountId: string): Promise<void> {
  await updateQueue(accountId, () => []);
}
