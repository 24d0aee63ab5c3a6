import { type Change, subjectOf } from '@timeline/core/offline/changes';
import { nextToSend, withAnswers, withChangeQueued } from '@timeline/core/offline/queue';
import { useReachable } from '@/api/reachability';
import { useAccount } from '@/auth/session';
import { newId } from '@/utils/new-id';
import { kindOf } from './kinds';
import { updateQueue, useQueue } from './queue-store';
import { syncNow } from './sync';

const signedInId = (): string => useAccount.getState()!.id;

/** For switches, ticks and deletes: shows at once, is sent as soon as possible, and becomes a draft if refused. */
export async function queueEdit(...changes: Change[]): Promise<void> {
  await updateQueue(signedInId(), (start) =>
    changes.reduce((queue, change) => withChangeQueued(queue, change, newId(), Date.now()), start),
  );
  void syncNow();
}

/** For forms. Online it sends now and throws any failure, so that the form stays; otherwise it queues. */
export async function submitEdit(change: Change): Promise<'saved' | 'queued'> {
  const accountId = signedInId();
  if (!useReachable.getState() || nextToSend(await updateQueue(accountId)).length > 0) {
    await queueEdit(change);
    return 'queued';
  }
  await kindOf(change).send(change);
  // Recorded as sent, it shows everywhere before the refreshed data arrives.
  const id = newId();
  await updateQueue(accountId, (queue) =>
    withAnswers(withChangeQueued(queue, change, id, Date.now()), new Map([[id, null]])),
  );
  void syncNow();
  return 'saved';
}

export async function discardDraft(id: string): Promise<void> {
  await updateQueue(signedInId(), (queue) =>
    queue.filter((edit) => edit.id !== id || edit.state !== 'refused'),
  );
}

/** Whether a change with the same subject as this one has yet to reach the server. */
export const useIsWaiting = (change: Change): boolean =>
  useQueue(({ edits }) =>
    edits.some((edit) => edit.state === 'waiting' && subjectOf(edit.change) === subjectOf(change)),
  );
