import { draftOfPlan, type FinishedDraft, inputOfDraft } from '../plans/draft';
import type { Shortening } from '../plans/making-room';
import type { OwnPlanList, PlanInput } from '../plans/schemas';
import { FOR_ALL_FRIENDS, newExclusions } from '../plans/sharing';
import type { SavePlan } from './changes';
import { changesInForce, type Queue } from './queue';

/** What an edit of a plan starts from, fixed when the editor opens. */
export interface Basis extends Pick<PlanInput, 'source' | 'festivalId'> {
  planId: string;
  returnPlanId: string;
  baseVersion: number;
  chain: string;
  step: number;
  /** The plan as the user saw it, and as last synced. A new plan has neither. */
  seen?: FinishedDraft;
  synced?: FinishedDraft;
}

export function draftIn(own: OwnPlanList, planId: string): FinishedDraft | undefined {
  const plan = own.plans.find(({ id }) => id === planId);
  return plan && draftOfPlan(own.plans, plan, own.places[plan.placeId]!);
}

/** `own` has the queue laid over it. An edit continues the chain of one that is queued, so the two are not at odds. */
export function basisOf(own: OwnPlanList, queue: Queue, planId: string, newId: () => string): Basis {
  const plan = own.plans.find(({ id }) => id === planId);
  const seen = draftIn(own, planId);
  const queued = changesInForce(queue)
    .filter((change): change is SavePlan => change.kind === 'savePlan' && change.planId === planId)
    .pop();
  return {
    planId,
    returnPlanId: newId(),
    baseVersion: queued?.input.baseVersion ?? plan?.version ?? 0,
    chain: queued?.input.edit?.chain ?? newId(),
    step: (queued?.input.edit?.step ?? -1) + 1,
    source: plan?.source,
    festivalId: plan?.festivalId,
    seen,
    synced: queued ? queued.synced : seen,
  };
}

export function changeOf(basis: Basis, draft: FinishedDraft): SavePlan {
  const { planId, returnPlanId, baseVersion, chain, step, source, festivalId, seen, synced } = basis;
  const earlier = [seen, synced].map((version) => version?.sharing ?? FOR_ALL_FRIENDS);
  return {
    kind: 'savePlan',
    planId,
    place: draft.place,
    input: { ...inputOfDraft(draft), source, festivalId, baseVersion, returnPlanId, edit: { chain, step } },
    exclusions: newExclusions(earlier, draft.sharing),
    synced,
  };
}

/** The saves that shorten trips. A form gives the same `chain` at each attempt, so a lost answer does not make them stale. */
export const changesOfShortenings = (
  own: OwnPlanList,
  queue: Queue,
  shortenings: readonly Shortening[],
  chain: string,
  attempt = 0,
): SavePlan[] =>
  shortenings.map(({ plan, field, day }) => {
    const basis = basisOf(own, queue, plan.id, () => chain);
    return changeOf({ ...basis, step: basis.step + attempt }, { ...basis.seen!, [field]: day });
  });
