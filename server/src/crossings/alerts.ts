import { dayAtLongitude } from '@timeline/core/days';
import type { Span } from '@timeline/core/spans';
import type { Crossing } from '@timeline/core/timeline/schemas';
import type { Circle } from '@timeline/core/visibility/circle';
import { type NewAlert, storeAlerts } from '../alerts/store';
import type { Database } from '../db/store';
import type { Services } from '../services';
import { type Disclosure, recordDisclosures } from './disclosures';

/** Stores each side's alert for crossings that are new, and what crossing-only plans have now shown. */
export async function alertCrossings(
  tx: Database,
  { gazetteer, now }: Pick<Services, 'gazetteer' | 'now'>,
  { viewer, others }: Circle,
  crossings: Crossing[],
  spansBefore: Map<string, Span[]>,
): Promise<void> {
  const plans = new Map(
    [viewer, ...others].flatMap((traveller) => traveller.stays.map(({ plan }) => [plan.id, plan])),
  );
  const alerts: NewAlert[] = [];
  const disclosures: Disclosure[] = [];

  for (const { id, level, spans, friendId: otherId, myPlanId, friendPlanId } of crossings) {
    const sides = [
      [viewer.person.id, otherId, plans.get(myPlanId)!],
      [otherId, viewer.person.id, plans.get(friendPlanId)!],
    ] as const;
    for (const [userId, friendId, plan] of sides) {
      // The server knows nobody's time zone, so a crossing is over once it is over where it happens.
      const today = dayAtLongitude(now(), gazetteer.find(plan.placeId)!.lng);
      const isAhead = (days: Span[] | undefined): boolean =>
        days !== undefined && days.at(-1)!.endDate >= today;
      const crossingOnly = plan.audience === 'crossing';
      if (crossingOnly)
        disclosures.push({ ownerId: userId, friendId, planId: plan.id, placeId: plan.placeId, spans });
      if (crossingOnly || (isAhead(spans) && !isAhead(spansBefore.get(id)))) {
        const alertSwitch = isAhead(spans) ? (`${level}Crossings` as const) : null;
        alerts.push({ userId, friendId, type: 'crossing', subjectId: id, planId: plan.id, alertSwitch });
      }
    }
  }
  await recordDisclosures(tx, disclosures);
  await storeAlerts(tx, alerts);
}
