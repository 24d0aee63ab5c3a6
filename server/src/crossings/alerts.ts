import { dayAtLongitude } from '@timeline/core/days';
import type { Span } from '@timeline/core/spans';
import type { NewAlert } from '../alerts/store';
import type { Services } from '../services';
import type { Side } from './sides';

/** An alert for each side of a crossing that is new, and for each crossing-only plan that has shown itself. */
export function alertsFor(
  { gazetteer, now }: Pick<Services, 'gazetteer' | 'now'>,
  sides: Side[],
  spansBefore: Map<string, Span[]>,
): NewAlert[] {
  return sides.flatMap(({ userId, friendId, plan, crossing: { id, level, spans } }): NewAlert[] => {
    // The server knows nobody's time zone, so a crossing is over once it is over where it happens.
    const today = dayAtLongitude(now(), gazetteer.find(plan.placeId)!.lng);
    const isAhead = (days: Span[] | undefined): boolean =>
      days !== undefined && days.at(-1)!.endDate >= today;
    const isNews = isAhead(spans) && !isAhead(spansBefore.get(id));
    if (!isNews && plan.audience !== 'crossing') return [];
    const alertSwitch = isAhead(spans) ? (`${level}Crossings` as const) : null;
    return [{ userId, friendId, type: 'crossing', subjectId: id, planId: plan.id, alertSwitch }];
  });
}
