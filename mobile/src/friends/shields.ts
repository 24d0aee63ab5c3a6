import type { Person } from '@timeline/core/people/schemas';
import { useReachable } from '@/api/reachability';
import { confirm } from '@/components/confirm';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n/i18n';
import { queueEdit } from '@/offline/edits';

// These go through the offline queue: they show at once, and reach the server before any waiting plan.

async function setShield(kind: 'hide' | 'block', personId: string, name: string, on: boolean): Promise<void> {
  await queueEdit({ kind, personId, name, on });
  if (kind === 'block' && !useReachable.getState()) toast.info(i18n.t('offline.onceSynced'));
}

export const setHidden = ({ id, displayName }: Person, hidden: boolean): Promise<void> =>
  setShield('hide', id, displayName, hidden);

/** Resolves to whether they were blocked. */
export async function askAndBlock({ id, displayName: name }: Person): Promise<boolean> {
  const agreed = await confirm({
    title: i18n.t('friends.block.title', { name }),
    message: i18n.t('friends.block.message'),
    action: i18n.t('friends.block.action'),
    destructive: true,
  });
  if (agreed) await setShield('block', id, name, true);
  return agreed;
}

export async function askAndUnblock(id: string, name: string): Promise<void> {
  const agreed = await confirm({
    title: i18n.t('friends.block.liftTitle', { name }),
    message: i18n.t('friends.block.liftMessage'),
    action: i18n.t('friends.block.lift'),
  });
  if (agreed) await setShield('block', id, name, false);
}
