import { randomUUID } from 'node:crypto';
import { FIRST_DAY } from '@timeline/core/days';
import { LIMITS } from '@timeline/core/limits';
import { isChapter } from '@timeline/core/plans/chapters';
import { withExclusions, withPlanDeleted, withPlanSaved } from '@timeline/core/plans/save';
import type { Exclusions, Plan, PlanInput } from '@timeline/core/plans/schemas';
import { conflict, notFound } from '@timeline/core/refusal';
import { outerSpan, spanOf } from '@timeline/core/spans';
import { lockPersonAndFriendships } from '../crossings/locks';
import { refreshCrossings } from '../crossings/refresh';
import type { Database } from '../db/store';
import { requirePlace } from '../places/lookup';
import type { Services } from '../services';
import { type StoredPlan, surroundingsOf, writePlans } from './queries';

type Needs = Pick<Services, 'gazetteer' | 'now'>;

const NO_DAYS = { startDate: FIRST_DAY, endDate: FIRST_DAY };

/** Stores the difference between two states of an owner's plans, with the crossings and alerts that follow from it. */
export async function store(
  tx: Database,
  needs: Needs,
  before: StoredPlan[],
  after: StoredPlan[],
  editsByPlanId?: ReadonlyMap<string, PlanInput['edit']>,
): Promise<void> {
  const [wasThere, isThere] = [new Set(before), new Set(after)];
  const replaced = before.filter((plan) => !isThere.has(plan));
  const changed = after.filter((plan) => !wasThere.has(plan));
  const touched = [...replaced, ...changed];
  if (touched.length === 0) return;

  const rows = changed.map((plan): StoredPlan => {
    const edit = editsByPlanId?.get(plan.id);
    if (edit) return { ...plan, editChain: edit.chain, editStep: edit.step };
    const sameVersion = replaced.some(({ id, version }) => id === plan.id && version === plan.version);
    return sameVersion ? plan : { ...plan, editChain: null, editStep: null };
  });
  const goneIds = replaced.map(({ id }) => id).filter((id) => !changed.some((plan) => plan.id === id));
  if (!(await writePlans(tx, rows, goneIds))) throw notFound('plan');
  await refreshCrossings(tx, needs, touched[0]!.ownerId, { days: outerSpan(touched.map(spanOf)) });
}

export function withInputSaved(
  { gazetteer, now }: Needs,
  plans: readonly Plan[],
  input: PlanInput,
  { followsOwnEdit, ...ids }: { id: string; ownerId: string; returnPlanId: string; followsOwnEdit: boolean },
): Plan[] {
  const place = requirePlace(gazetteer, input.placeId);
  return withPlanSaved(
    plans,
    { ...input, placeId: place.id, baseVersion: followsOwnEdit ? null : input.baseVersion },
    {
      ...ids,
      countryCode: place.countryCode,
      now: now().toISOString(),
      cityName: (placeId) => gazetteer.find(placeId)!.name,
    },
  );
}

export function checkPlanCount(count: number): void {
  if (count > LIMITS.plans)
    throw conflict('too_many_plans', `You can keep ${LIMITS.plans} plans. Delete some old ones first.`);
}

/** Call it inside `inTransaction`. */
export async function savePlan(
  tx: Database,
  needs: Needs,
  ownerId: string,
  id: string,
  input: PlanInput,
): Promise<Plan> {
  const wishedReturnId = input.returnPlanId && input.returnPlanId !== id ? input.returnPlanId : randomUUID();
  await lockPersonAndFriendships(tx, ownerId);
  const days = isChapter(input)
    ? NO_DAYS
    : { startDate: input.startDate, endDate: input.endDate ?? input.startDate };
  const { plans, count, usedIds } = await surroundingsOf(tx, ownerId, id, days, [wishedReturnId]);
  const stored = plans.find((plan) => plan.id === id);
  if (!stored && usedIds.includes(id)) throw notFound('plan');

  const { edit } = input;
  const followsOwnEdit = stored && edit && stored.editChain === edit.chain;
  if (followsOwnEdit && edit.step <= stored.editStep!) return stored;

  const after = withInputSaved(needs, plans, input, {
    id,
    ownerId,
    followsOwnEdit: !!followsOwnEdit,
    returnPlanId: usedIds.includes(wishedReturnId) ? randomUUID() : wishedReturnId,
  });
  checkPlanCount(count + after.length - plans.length);
  await store(tx, needs, plans, after, new Map([[id, edit]]));
  return after.find((plan) => plan.id === id)!;
}

async function lockOwnPlan(
  tx: Database,
  ownerId: string,
  id: string,
): Promise<{ plan: StoredPlan; plans: StoredPlan[] }> {
  await lockPersonAndFriendships(tx, ownerId);
  const { plans } = await surroundingsOf(tx, ownerId, id, NO_DAYS);
  const plan = plans.find((own) => own.id === id);
  if (!plan) throw notFound('plan');
  return { plan, plans };
}

export async function deletePlan(tx: Database, needs: Needs, ownerId: string, id: string): Promise<void> {
  const { plans } = await lockOwnPlan(tx, ownerId, id);
  await store(tx, needs, plans, withPlanDeleted(plans, id));
}

export async function addExclusions(
  tx: Database,
  needs: Needs,
  ownerId: string,
  id: string,
  exclusions: Exclusions,
): Promise<Plan> {
  const { plan } = await lockOwnPlan(tx, ownerId, id);
  const hidden = withExclusions(plan, exclusions, needs.now().toISOString());
  if (hidden.hiddenFrom.length > LIMITS.peoplePerList)
    throw conflict(
      'too_many_people',
      `A plan can be hidden from ${LIMITS.peoplePerList} people.`,
      'hiddenFrom',
    );
  await store(tx, needs, [plan], [hidden]);
  return hidden;
}
