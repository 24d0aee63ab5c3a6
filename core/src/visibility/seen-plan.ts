import { LAST_DAY } from '../days';
import type { Plan, SeenPlan } from '../plans/schemas';
import { mergeSpans, outerSpan } from '../spans';
import type { Bond, Sight } from './sight';

/** Someone else's plan, built up from the days in `sight`; null when the viewer sees none of them. */
export function seenPlan(plan: Plan, sight: Sight, bond: Bond): Omit<SeenPlan, 'place'> | null {
  const spans = mergeSpans(sight.segments.filter((segment) => segment.planId === plan.id));
  if (spans.length === 0) return null;
  const { startDate, endDate } = outerSpan(spans);
  const details = bond.friends && plan.audience !== 'crossing' ? plan : undefined;
  return {
    id: plan.id,
    ownerId: plan.ownerId,
    kind: plan.kind,
    placeId: plan.placeId,
    countryCode: plan.countryCode,
    startDate,
    endDate: endDate === LAST_DAY ? null : endDate,
    spans,
    note: details?.note ?? null,
    arrivalTime: details?.arrivalTime ?? null,
    flightNumber: details?.flightNumber ?? null,
  };
}
