import { LIMITS } from '../limits';
import { conflict, type RefusalBody } from '../refusal';
import { type Change, isPlanChange, isShield, isTipChange, subjectOf } from './changes';

export const QUEUE_FORMAT = 1;

export interface QueuedEdit<C extends Change = Change> {
  format: typeof QUEUE_FORMAT;
  id: string;
  /** Milliseconds since 1970, raised where needed to follow the edit before. */
  queuedAt: number;
  /** A sent edit is kept until fresh data shows it, and a refused one until the user fixes or discards it. */
  state: 'waiting' | 'sent' | 'refused';
  change: C;
  refusal?: RefusalBody;
}

export type Queue = readonly QueuedEdit[];

const isWaitingPlan = ({ state, change }: QueuedEdit): boolean => state === 'waiting' && isPlanChange(change);
const isWaitingTip = ({ state, change }: QueuedEdit): boolean => state === 'waiting' && isTipChange(change);
const mergesTips = (change: Change): boolean => change.kind === 'saveTip' && !!change.merges;

/**
 * An edit replaces earlier ones of its subject. A waiting plan edit stays as a step where others may rest on it
 * (Porto on a shortened Lisbon, a return on its chapter); steps travel in one batch, so nobody ever sees them.
 */
export function withChangeQueued(queue: Queue, change: Change, id: string, now: number): QueuedEdit[] {
  const subject = subjectOf(change);
  const lastPlan = queue.filter(isWaitingPlan).pop();
  const isStep = (edit: QueuedEdit): boolean =>
    isWaitingPlan(edit) &&
    (edit !== lastPlan || edit.change.kind !== 'savePlan' || edit.change.input.kind === 'chapter');
  const lastTip = queue.filter(isWaitingTip).pop();
  // A later tip may use the name that an edit gave up, and a merge needs both its tips.
  const isTipStep = (edit: QueuedEdit): boolean =>
    isWaitingTip(edit) && (edit !== lastTip || mergesTips(edit.change) || mergesTips(change));
  const kept = queue.filter((edit) => subjectOf(edit.change) !== subject || isStep(edit) || isTipStep(edit));
  if (isPlanChange(change) && kept.filter(isWaitingPlan).length >= LIMITS.planBatch) {
    const message = `${LIMITS.planBatch} plan changes are waiting. Go online to send them before making more.`;
    throw conflict('queue_full', message);
  }
  const queuedAt = Math.max(now, (queue[queue.length - 1]?.queuedAt ?? 0) + 1);
  return [...kept, { format: QUEUE_FORMAT, id, queuedAt, state: 'waiting', change }];
}

/** What to send now: hides and blocks first, then all plan edits together, then the rest, lifted shields included. */
export function nextToSend(queue: Queue): QueuedEdit[] {
  const waiting = queue.filter(({ state }) => state === 'waiting');
  const raised = waiting.find(({ change }) => isShield(change) && change.on);
  if (raised) return [raised];
  const plans = waiting.filter(isWaitingPlan);
  return plans.length > 0 ? plans : waiting.slice(0, 1);
}

/** The last edit of each subject. */
export const lastWords = (queue: Queue): QueuedEdit[] => [
  ...new Map(queue.map((edit) => [subjectOf(edit.change), edit])).values(),
];

/** Records the server's answers, by edit id: a refusal, or null. Only a subject's last edit becomes a draft. */
export function withAnswers(queue: Queue, answers: ReadonlyMap<string, RefusalBody | null>): QueuedEdit[] {
  const last = new Set(lastWords(queue));
  return queue.flatMap((edit): QueuedEdit[] => {
    const refusal = answers.get(edit.id);
    if (refusal === undefined) return [edit];
    if (refusal === null) return [{ ...edit, state: 'sent' }];
    return last.has(edit) ? [{ ...edit, state: 'refused', refusal }] : [];
  });
}

/** The changes to lay over synced data, oldest first. */
export const changesInForce = (queue: Queue): Change[] =>
  queue.filter(({ state }) => state !== 'refused').map(({ change }) => change);
