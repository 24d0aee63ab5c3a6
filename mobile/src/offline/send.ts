import { type Change, isPlanChange } from '@timeline/core/offline/changes';
import type { Queue } from '@timeline/core/offline/queue';
import { Refusal, type RefusalBody } from '@timeline/core/refusal';
import { answer, api } from '@/api/client';
import { kindOf, unlessGone } from './kinds';

/** The server's last word on an edit, as against an ended session, a rate limit or a fault of its own. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && ![401, 429, 503].includes(error.status);

/** A refused edit still hides the stored plan from whoever it was meant to. */
async function applyExclusions(change: Change): Promise<void> {
  if (change.kind !== 'savePlan' || !change.exclusions) return;
  const options = { params: { path: { id: change.planId } }, body: change.exclusions };
  await unlessGone(answer(api.POST('/plans/{id}/exclusions', options)));
}

export async function sendTogether(changes: Change[]): Promise<(RefusalBody | null)[]> {
  const edits = changes
    .filter(isPlanChange)
    .map(({ place, kind, ...edit }) => ({ input: null, ...edit, synced: undefined }));
  return (await answer(api.POST('/plans/batch', { body: { edits } }))).refusals;
}

/** Sends one edit, or several plan edits as one. Gives each one's refusal or null, and throws if it should be tried again. */
export async function sendEdits(edits: Queue): Promise<Map<string, RefusalBody | null>> {
  const changes = edits.map(({ change }) => change);
  let refusals: (RefusalBody | null)[] = [];
  try {
    if (changes.length > 1) refusals = await sendTogether(changes);
    else await kindOf(changes[0]!).send(changes[0]!);
  } catch (error) {
    if (!isFinal(error)) throw error;
    refusals = changes.map(() => error.body);
    for (const change of changes) {
      await applyExclusions(change).catch((problem: unknown) => {
        if (!isFinal(problem)) throw problem;
      });
    }
  }
  return new Map(edits.map(({ id }, at) => [id, refusals[at] ?? null]));
}
