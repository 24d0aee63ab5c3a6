import type { Place } from '@timeline/core/places/schemas';
import { eq } from 'drizzle-orm';
import { readAlerts } from '../alerts/read';
import * as table from '../db/schema';
import type { Database } from '../db/store';
import { friendListOf } from '../friends/queries';
import { userById } from '../people/queries';
import { PHOTO_TYPE } from '../photos/encode';
import type { Services } from '../services';

const EVERY_ONE = Number.MAX_SAFE_INTEGER;

type Section = object[];

/** Rows that are the person's own in every column. */
async function ownRows(db: Database, id: string): Promise<Record<string, Section>> {
  const { plans, deletedPlans, disclosures, tips, shortlistedVenues, proposals, proposalPeople } = table;
  const { festivalMarks, pings, purchases, identities } = table;
  return {
    plans: await db.select().from(plans).where(eq(plans.ownerId, id)).orderBy(plans.startDate),
    deletedPlans: await db.select().from(deletedPlans).where(eq(deletedPlans.ownerId, id)),
    crossingOnlyDaysShown: await db.select().from(disclosures).where(eq(disclosures.ownerId, id)),
    tips: await db.select().from(tips).where(eq(tips.ownerId, id)).orderBy(tips.createdAt),
    shortlistedVenues: await db.select().from(shortlistedVenues).where(eq(shortlistedVenues.ownerId, id)),
    groupTripsProposed: await db.select().from(proposals).where(eq(proposals.proposerId, id)),
    groupTripAnswers: await db.select().from(proposalPeople).where(eq(proposalPeople.userId, id)),
    festivalMarks: await db.select().from(festivalMarks).where(eq(festivalMarks.userId, id)),
    pingsSent: await db.select().from(pings).where(eq(pings.fromId, id)).orderBy(pings.sentAt),
    purchases: await db.select().from(purchases).where(eq(purchases.userId, id)),
    signInProviders: await db.select().from(identities).where(eq(identities.userId, id)),
  };
}

async function people(db: Database, userId: string): Promise<Record<string, Section>> {
  const { friends, incoming, outgoing, blocked, hiddenIds } = await friendListOf(db, userId);
  const named = ({ id, displayName, handle }: (typeof incoming)[number]): object => ({
    id,
    displayName,
    handle,
  });
  return {
    friends: friends.map(named),
    friendRequestsReceived: incoming.map(named),
    friendRequestsSent: outgoing,
    blocked,
    tripsHiddenFrom: hiddenIds.map((id) => ({ id })),
  };
}

/** Rows that also hold a secret or something of other people's, cut down to what the person may have. */
async function trimmedRows(services: Services, id: string): Promise<Record<string, Section>> {
  const { db } = services;
  const { alerts, groups, groupMembers, joinRequests, sessions } = table;
  return {
    groups: await db
      .select({
        id: groups.id,
        name: groups.name,
        admin: groupMembers.admin,
        joinedAt: groupMembers.joinedAt,
      })
      .from(groupMembers)
      .innerJoin(groups, eq(groups.id, groupMembers.groupId))
      .where(eq(groupMembers.userId, id)),
    joinRequests: await db
      .select({ groupId: joinRequests.groupId, createdAt: joinRequests.createdAt })
      .from(joinRequests)
      .where(eq(joinRequests.userId, id)),
    // The words of a crossing's alert describe the friend's plan.
    alerts: (await readAlerts(services, eq(alerts.userId, id), EVERY_ONE)).map(
      ({ type, friendId, read, createdAt, title, body }) => ({
        type,
        friendId,
        read,
        createdAt,
        ...(type !== 'crossing' && { title, body }),
      }),
    ),
    sessions: await db
      .select({ createdAt: sessions.createdAt, expiresAt: sessions.expiresAt })
      .from(sessions)
      .where(eq(sessions.userId, id)),
  };
}

/** Everything that the server holds of a person, and nothing of their friends' plans. */
export async function exportAccount(services: Services, userId: string): Promise<Record<string, unknown>> {
  const { db, gazetteer, now } = services;
  const { photoId: _photo, plansStamp: _stamp, ...profile } = await userById(db, userId);
  const [photo] = await db
    .select({ full: table.photos.full })
    .from(table.photos)
    .where(eq(table.photos.userId, userId));
  const sections = {
    ...(await ownRows(db, userId)),
    ...(await people(db, userId)),
    ...(await trimmedRows(services, userId)),
  };
  const places: Record<string, Place | undefined> = {};
  for (const row of Object.values(sections).flat()) {
    if ('placeId' in row && typeof row.placeId === 'string')
      places[row.placeId] = gazetteer.find(row.placeId);
  }
  return {
    exportedAt: now(),
    profile,
    ...sections,
    places,
    photo: photo ? `data:${PHOTO_TYPE};base64,${Buffer.from(photo.full).toString('base64')}` : null,
  };
}
