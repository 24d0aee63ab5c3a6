import type { Alert, AlertText } from '@timeline/core/alerts/schemas';
import { crossingText, disclosureText, NOTICE_TEXTS } from '@timeline/core/alerts/text';
import { isChapter } from '@timeline/core/plans/chapters';
import { and, desc, eq, isNotNull, ne, not, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { alerts, crossings, disclosures, plans, users } from '../db/schema';
import type { Services } from '../services';

const myPlans = alias(plans, 'my_plans');

/**
 * Alerts that still stand, newest first, in the words that are true now. The list and the sender both read
 * through here, so a crossing that has gone or been hidden is neither listed nor sent.
 */
export async function readAlerts(
  { db, gazetteer }: Pick<Services, 'db' | 'gazetteer'>,
  which: SQL | undefined,
  most: number,
): Promise<(Alert & { userId: string })[]> {
  const rows = await db
    .select({
      alert: alerts,
      friendName: users.displayName,
      crossing: { level: crossings.level, spans: crossings.spans },
      myPlan: { kind: myPlans.kind, audience: myPlans.audience },
      friendPlan: { kind: plans.kind, placeId: plans.placeId },
      shown: { placeId: disclosures.placeId, spans: disclosures.spans },
    })
    .from(alerts)
    .innerJoin(users, eq(users.id, alerts.friendId))
    .leftJoin(crossings, eq(crossings.id, alerts.subjectId))
    .leftJoin(myPlans, eq(myPlans.id, alerts.planId))
    .leftJoin(
      plans,
      eq(
        plans.id,
        sql`case when ${crossings.userA} = ${alerts.userId} then ${crossings.planB} else ${crossings.planA} end`,
      ),
    )
    .leftJoin(
      disclosures,
      and(
        eq(disclosures.ownerId, alerts.userId),
        eq(disclosures.planId, alerts.planId),
        eq(disclosures.friendId, alerts.friendId),
      ),
    )
    .where(
      and(
        which,
        or(
          isNotNull(disclosures.planId),
          and(not(alerts.silent), or(ne(alerts.type, 'crossing'), isNotNull(crossings.id))),
        ),
      ),
    )
    .orderBy(desc(alerts.createdAt), desc(alerts.id))
    .limit(most);

  function textOf({
    alert,
    friendName,
    crossing,
    myPlan,
    friendPlan,
    shown,
  }: (typeof rows)[number]): AlertText {
    if (alert.type !== 'crossing') return NOTICE_TEXTS[alert.type]({ ...alert, friendName });
    const myPlanId = alert.planId!;
    if (shown && (!crossing || myPlan?.audience === 'crossing'))
      return disclosureText(friendName, myPlanId, gazetteer.find(shown.placeId)!, shown.spans);
    const bothHome = isChapter(myPlan!) && isChapter(friendPlan!);
    return crossingText({
      ...crossing!,
      friendName,
      myPlanId,
      bothHome,
      friendPlace: gazetteer.find(friendPlan!.placeId)!,
    });
  }

  return rows.map((row) => {
    const { id, userId, type, friendId, batchId, silent, read, createdAt } = row.alert;
    return {
      id,
      userId,
      type,
      friendId,
      batchId,
      silent,
      read,
      createdAt: createdAt.toISOString(),
      ...textOf(row),
    };
  });
}
