import type { Alert, AlertText, Unread } from '@timeline/core/alerts/schemas';
import { crossingText, disclosureText, NOTICE_TEXTS } from '@timeline/core/alerts/text';
import { isChapter } from '@timeline/core/plans/chapters';
import { and, desc, eq, isNotNull, ne, not, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { alerts, crossings, disclosures, plans, users } from '../db/schema';
import { statement } from '../db/statement';
import type { Database } from '../db/store';
import type { Services } from '../services';

const myPlans = alias(plans, 'my_plans');

const isItsCrossing = eq(crossings.id, alerts.subjectId);
const isItsDisclosure = and(
  eq(disclosures.ownerId, alerts.userId),
  eq(disclosures.planId, alerts.planId),
  eq(disclosures.friendId, alerts.friendId),
);
const stillStands = or(
  isNotNull(disclosures.planId),
  and(not(alerts.silent), or(ne(alerts.type, 'crossing'), isNotNull(crossings.id))),
);

export const isAmong = (ids: string[]): SQL => sql`${alerts.id} = any(${sql.param(ids)}::uuid[])`;

/** Its switch is on now, not only when it was stored. */
export const stillWanted = sql`(select (alert_switches -> ${alerts.alertSwitch})::boolean from users reader where reader.id = ${alerts.userId})`;

// A Date would drop the microseconds that order the alerts of one write.
const cursor = sql<string>`(extract(epoch from ${alerts.createdAt}) * 1000000)::bigint || '_' || ${alerts.id}`;

export function olderThan(pageCursor: string): SQL {
  const [microseconds, id] = pageCursor.split('_');
  return sql`(${alerts.createdAt}, ${alerts.id}) < ('epoch'::timestamptz + ${`${microseconds} microseconds`}::interval, ${id}::uuid)`;
}

const countUnread = statement<{ userId: string }, Unread>(
  'unread_alerts',
  (value) => sql`
    select count(*)::int, md5(coalesce(string_agg(alerts.id::text, '' order by alerts.id), '')) as version
    from alerts left join crossings on ${isItsCrossing} left join disclosures on ${isItsDisclosure}
    where alerts.user_id = ${value('userId')} and not read and ${stillStands}`,
);

export const unreadOf = async (db: Database, userId: string): Promise<Unread> =>
  (await countUnread(db, { userId }))[0]!;

/**
 * Alerts that still stand, newest first, in the words that are true now. The list and the sender both read
 * through here, so a crossing that has gone or been hidden is neither listed nor sent.
 */
export async function readAlerts(
  { db, gazetteer }: Pick<Services, 'db' | 'gazetteer'>,
  which: SQL | undefined,
  most: number,
): Promise<(Alert & { userId: string; cursor: string })[]> {
  const rows = await db
    .select({
      alert: alerts,
      cursor,
      friendName: users.displayName,
      crossing: { level: crossings.level, spans: crossings.spans },
      myPlan: { kind: myPlans.kind, audience: myPlans.audience },
      friendPlan: { kind: plans.kind, placeId: plans.placeId },
      shown: { placeId: disclosures.placeId, spans: disclosures.spans },
    })
    .from(alerts)
    .innerJoin(users, eq(users.id, alerts.friendId))
    .leftJoin(crossings, isItsCrossing)
    .leftJoin(myPlans, eq(myPlans.id, alerts.planId))
    .leftJoin(
      plans,
      eq(
        plans.id,
        sql`case when ${crossings.userA} = ${alerts.userId} then ${crossings.planB} else ${crossings.planA} end`,
      ),
    )
    .leftJoin(disclosures, isItsDisclosure)
    .where(and(which, stillStands))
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
      cursor: row.cursor,
      ...textOf(row),
    };
  });
}
