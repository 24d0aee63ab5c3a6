import { addDays, type Day, LAST_DAY } from '@timeline/core/days';
import type { Festival, FestivalMark } from '@timeline/core/festivals/schemas';
import { notFound } from '@timeline/core/refusal';
import { byStartDate } from '@timeline/core/spans';
import { and, eq, gte, inArray, notExists, or, sql } from 'drizzle-orm';
import { festivalMarks, festivals, friendLinks, hideSwitches, users } from '../db/schema';
import type { Database } from '../db/store';
import { personColumns, personOf } from '../people/queries';
import type { Services } from '../services';
import { bundledDuring, isBundled } from './bundled';

const USUAL_DAYS_AHEAD = 365;

/** Bundled festivals of the next year and every imported one still to come. An import replaces the bundled edition with its id. */
async function comingFestivals({ db, gazetteer }: Services, from: Day): Promise<Festival[]> {
  const aYearOn = addDays(from, USUAL_DAYS_AHEAD);
  const usual = bundledDuring({ startDate: from, endDate: aYearOn < LAST_DAY ? aYearOn : LAST_DAY });
  const imported = await db
    .select()
    .from(festivals)
    .where(
      or(
        gte(festivals.endDate, from),
        inArray(
          festivals.id,
          usual.map(({ id }) => id),
        ),
      ),
    );
  const importedIds = new Set(imported.map(({ id }) => id));
  return [...usual.filter(({ id }) => !importedIds.has(id)), ...imported]
    .filter(({ endDate }) => endDate >= from)
    .sort((a, b) => byStartDate(a, b) || (a.id < b.id ? -1 : 1))
    .map((edition) => ({
      ...edition,
      place: gazetteer.find(edition.placeId)!,
      usualDates: !importedIds.has(edition.id),
      mark: null,
      friends: [],
    }));
}

/** It reads marks and never plans, so no plan can show through a count. */
export async function festivalsAsSeenBy(
  services: Services,
  viewerId: string,
  from: Day,
): Promise<Festival[]> {
  const { db } = services;
  const byId = new Map((await comingFestivals(services, from)).map((festival) => [festival.id, festival]));
  const isComing = sql`${festivalMarks.festivalId} = any(${sql.param([...byId.keys()])}::text[])`;
  const hidesFromViewer = db
    .select()
    .from(hideSwitches)
    .where(and(eq(hideSwitches.ownerId, users.id), eq(hideSwitches.personId, viewerId)));
  const [own, theirs] = await Promise.all([
    db
      .select()
      .from(festivalMarks)
      .where(and(eq(festivalMarks.userId, viewerId), isComing)),
    db
      .select({ ...personColumns, festivalId: festivalMarks.festivalId })
      .from(friendLinks)
      .innerJoin(users, eq(users.id, friendLinks.friendId))
      .innerJoin(festivalMarks, eq(festivalMarks.userId, users.id))
      .where(
        and(
          eq(friendLinks.userId, viewerId),
          eq(festivalMarks.state, 'going'),
          isComing,
          notExists(hidesFromViewer),
        ),
      )
      .orderBy(users.displayName, users.id),
  ]);
  for (const { festivalId, state } of own) byId.get(festivalId)!.mark = state;
  for (const friend of theirs) byId.get(friend.festivalId)!.friends.push(personOf(friend));
  return [...byId.values()];
}

export async function markFestival(
  db: Database,
  userId: string,
  festivalId: string,
  state: FestivalMark,
): Promise<void> {
  if (!isBundled(festivalId) && !(await db.$count(festivals, eq(festivals.id, festivalId))))
    throw notFound('festival');
  await db
    .insert(festivalMarks)
    .values({ userId, festivalId, state })
    .onConflictDoUpdate({ target: [festivalMarks.userId, festivalMarks.festivalId], set: { state } });
}

export async function unmarkFestival(db: Database, userId: string, festivalId: string): Promise<void> {
  await db
    .delete(festivalMarks)
    .where(and(eq(festivalMarks.userId, userId), eq(festivalMarks.festivalId, festivalId)));
}
