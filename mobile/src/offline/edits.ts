import { type Change, type SavePlan, subjectOf } from '@timeline/core/offline/changes';
import { nextToSend, withAnswers, withChangeQueued } from '@timeline/core/offline/queue';
import { Refusal } from '@timeline/core/refusal';
import { useReachable } from '@/api/reachability';
import { useAccount } from '@/auth/session';
import { newId } from '@/utils/new-id';
import { kindOf } from './kinds';
import { updateQueue, useQueue } from './queue-store';
import { sendTogether } from './send';
import { syncNow } from './sync';

const signedInId = (): string => useAccount.getState()!.id;

/** For switches, ticks and deletes: shows at once, is sent as soon as possible, and becomes a draft if refused. */
export async function queueEdit(...changes: Change[]): Promise<void> {
  await updateQueue(signedInId(), (start) =>
    changes.reduce((queue, change) => withChangeQueued(queue, change, newId(), Date.now()), start),
  );
  void syncNow();
}

/** A plan travels in one request with the saves that make room for it. */
async function sendNow(change: Change, first: SavePlan[]): Promise<void> {
  if (first.length === 0) return void (await kindOf(change).send(change));
  const refusal = (await sendTogether([...first, change])).pop();
  if (refusal) throw new Refusal(409, refusal);
}

/** For forms. Online it sends now and throws any failure, so that the form stays; otherwise it queues. */
export async function submitEdit(change: Change, first: SavePlan[] = []): Promise<void> {
  const accountId = signedInId();
  if (!useReachable.getState() || nextToSend(await updateQueue(accountId)).length > 0)
    return queueEdit(...first, change);
  await sendNow(change, first);
  // Recorded as sent, they show everywhere before the refreshed data arrives.
  await updateQueue(accountId, (start) =>
    [...first, change].reduce((queue, sent) => {
      const id = newId();
      return withAnswers(withChangeQueued(queue, sent, id, Date.now()), new Map([[id, null]]));
    }, start),
  );
  void syncNow();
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
