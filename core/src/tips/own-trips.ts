import { addDays, type Day } from '../days';
import type { Plan } from '../plans/schemas';
import { byStartDate, spanOf } from '../spans';

const PROMPT_DAYS = 30;

type Dated = Pick<Plan, 'id' | 'kind' | 'placeId' | 'startDate' | 'endDate'>;

/** Trips under way or ahead, and moves ahead, soonest first. */
export const comingPlans = <P extends Dated>(plans: readonly P[], today: Day): P[] =>
  plans
    .filter((plan) => (plan.kind === 'chapter' ? plan.startDate > today : spanOf(plan).endDate >= today))
    .sort(byStartDate);

/** The trip to ask a favourite for: the last one to end, for a month, unless its city is tipped. */
export function tripToAskAbout<P extends Dated>(
  plans: readonly P[],
  today: Day,
  tippedCityIds: ReadonlySet<string>,
): P | undefined {
  const ended = plans.filter((plan) => plan.kind !== 'chapter' && spanOf(plan).endDate < today);
  const last = ended.sort(byStartDate).pop();
  if (!last || spanOf(last).endDate < addDays(today, -PROMPT_DAYS)) return undefined;
  return tippedCityIds.has(last.placeId) ? undefined : last;
}

/** Whether a plan in this city is kept from any friend, who could guess at it from a tip. */
export const hasHiddenPlanIn = (
  plans: readonly Pick<Plan, 'placeId' | 'audience' | 'hiddenFrom' | 'shownTo'>[],
  placeId: string,
  hiddenFriendIds: readonly string[],
): boolean =>
  plans.some(
    (plan) =>
      plan.placeId === placeId &&
      (plan.audience !== 'all' ||
        plan.hiddenFrom.length > 0 ||
        hiddenFriendIds.some((id) => !plan.shownTo.includes(id))),
  );
