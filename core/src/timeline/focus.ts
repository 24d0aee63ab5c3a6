import type { Day } from '../days';
import { outerSpan, type Span } from '../spans';
import { comingMeetings } from './meetings';
import type { Timeline } from './schemas';
import { findPlan } from './whereabouts';

export interface Focus extends Span {
  isTrip: boolean;
  crossing: boolean;
}

/** The days to look at for a plan: a trip's own; for a home, its next crossing, or else its day nearest today. */
export function focusOf(timeline: Timeline, planId: string, today: Day): Focus | undefined {
  const segments = findPlan(timeline.rows, planId)?.segments;
  if (!segments) return undefined;
  const crossings = timeline.crossings.filter(
    ({ myPlanId, friendPlanId }) => myPlanId === planId || friendPlanId === planId,
  );
  const whole = outerSpan(segments);
  if (segments[0]!.kind !== 'chapter') return { ...whole, isTrip: true, crossing: crossings.length > 0 };

  const [next] = comingMeetings({ ...timeline, crossings }, today);
  const nearest = today < whole.startDate ? whole.startDate : today > whole.endDate ? whole.endDate : today;
  return { ...(next?.spans[0] ?? { startDate: nearest, endDate: nearest }), isTrip: false, crossing: !!next };
}
