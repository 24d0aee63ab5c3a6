import { addDays } from '../days';
import { type Span, spanOf } from '../spans';
import type { OwnPlanList, Plan } from './schemas';
import { tripsInTheWay } from './trip-checks';

export interface OverlapFix {
  /** The trip that gives way. */
  trip: 'this' | 'other';
  field: keyof Span;
  day: string;
}

/** The earlier trip ends the day before the later one. Failing that, the one that ends later starts later. */
export function overlapFix(trip: Span, other: Span, tripIsFixed = false): OverlapFix | null {
  const fixes: [boolean, OverlapFix][] = [
    [other.startDate < trip.startDate, { trip: 'other', field: 'endDate', day: addDays(trip.startDate, -1) }],
    [trip.startDate < other.startDate, { trip: 'this', field: 'endDate', day: addDays(other.startDate, -1) }],
    [trip.endDate < other.endDate, { trip: 'other', field: 'startDate', day: addDays(trip.endDate, 1) }],
    [other.endDate < trip.endDate, { trip: 'this', field: 'startDate', day: addDays(other.endDate, 1) }],
  ];
  return fixes.find(([possible, fix]) => possible && !(tripIsFixed && fix.trip === 'this'))?.[1] ?? null;
}

/** A saved trip that is shortened when another is saved. */
export type Shortening = Omit<OverlapFix, 'trip'> & { plan: Plan };

/** How the trips that the user lets give way make room for these days. One that is no longer in the way stays as it is. */
export const shorteningsFor = (
  plans: readonly Plan[],
  trip: Span & { id: string },
  givingWay: readonly string[],
): Shortening[] =>
  tripsInTheWay(plans, trip).flatMap((plan) => {
    const fix = givingWay.includes(plan.id) && overlapFix(trip, spanOf(plan), true);
    return fix ? [{ plan, field: fix.field, day: fix.day }] : [];
  });

export const withShortenings = (own: OwnPlanList, shortenings: readonly Shortening[]): OwnPlanList =>
  shortenings.reduce(
    ({ plans, places }, { plan: { id }, field, day }) => ({
      plans: plans.map((plan) => (plan.id === id ? { ...plan, [field]: day } : plan)),
      places,
    }),
    own,
  );
