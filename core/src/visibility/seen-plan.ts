import { LAST_DAY } from '../days';
import type { Plan, SeenPlan } from '../plans/schemas';
import { mergeSpans, outerSpan } from '../spans';
import type { Segment } from '../timeline/schemas';
import type { Bond } from './sight';

/** Someone else's plan, built up from the segments that the viewer sees; null when it has none. */
export function seenPlan(plan: Plan, segments: Segment[], bond: Bond): Omit<SeenPlan, 'place'> | null {
  const spans = mergeSpans(segments.filter((segment) => segment.planId === plan.id));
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
