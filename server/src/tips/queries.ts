import type { Person } from '@timeline/core/people/schemas';
import type { CityCounts, Tip, TipCategory } from '@timeline/core/tips/schemas';
import { FRIENDS_TO_AGREE, inNameOrder, type KeyedTip } from '@timeline/core/tips/venues';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { tips } from '../db/schema';
import { statement } from '../db/statement';
import type { Database } from '../db/store';
import { personOf } from '../people/queries';

const { createdAt: _, ...undated } = getTableColumns(tips);
export const tipColumns = undated;

/** In name order, which says nothing of when each was written. */
export async function tipsOf(db: Database, ownerId: string): Promise<Tip[]> {
  const rows = await db.select(tipColumns).from(tips).where(eq(tips.ownerId, ownerId)).orderBy(tips.placeId);
  return inNameOrder(rows, (tip) => tip.venueName);
}

type PackedAuthor = [
  id: string,
  displayName: string,
  colourPairId: string,
  photoId: string | null,
  tips: string,
];

// Typed text cannot hold these control characters.
const BETWEEN_FIELDS = '\u001f';
const BETWEEN_TIPS = '\u001e';

// Each friend's tips are looked up by index, so strangers' tips in the city cost nothing.
const packedCity = statement<
  { viewerId: string; placeId: string },
  { authors: PackedAuthor[] | null; shortlist: string[] | null }
>(
  'city_tips',
  (value) => sql`
    select
      (select json_agg(json_build_array(id, display_name, colour_pair_id, photo_id, theirs.packed) order by id)
       from users, lateral (
         select string_agg(concat_ws(chr(31), id, venue_key, venue_name, category, note), chr(30)) as packed
         from tips where owner_id = users.id and place_id = ${value('placeId')}) theirs
       where theirs.packed is not null and id = any(
         array(select friend_id from friend_links where user_id = ${value('viewerId')}) || ${value('viewerId')}::uuid)
      ) as authors,
      (select json_agg(venue_key order by venue_key) from shortlisted_venues
       where owner_id = ${value('viewerId')} and place_id = ${value('placeId')}) as shortlist`,
);

/** The tips of the viewer and their friends in one city, with their authors, in one query. */
export async function loadCity(
  db: Database,
  viewerId: string,
  placeId: string,
): Promise<{ tips: KeyedTip[]; people: Person[]; shortlist: string[] }> {
  const { authors, shortlist } = (await packedCity(db, { viewerId, placeId }))[0]!;
  const found: KeyedTip[] = [];
  const people = (authors ?? []).map(([ownerId, displayName, colourPairId, photoId, packed]) => {
    for (const tip of packed.split(BETWEEN_TIPS)) {
      const [id, venueKey, venueName, category, note = null] = tip.split(BETWEEN_FIELDS);
      found.push({
        id: id!,
        ownerId,
        venueKey: venueKey!,
        venueName: venueName!,
        category: category as TipCategory,
        note,
      });
    }
    return personOf({ id: ownerId, displayName, colourPairId, photoId });
  });
  return { tips: found, people, shortlist: shortlist ?? [] };
}

// A person has one tip for each venue, so counting a venue's tips counts its friends.
const cityCounts = statement<{ viewerId: string }, { cities: CityCounts[] | null }>(
  'tipped_cities',
  (value) => sql`
    select json_agg(city order by "agreedCount" desc, "tipCount" desc, "placeId") as cities from (
      select place_id as "placeId", sum(friends) as "tipCount", count(*) as "venueCount",
        count(*) filter (where friends >= ${FRIENDS_TO_AGREE}) as "agreedCount"
      from (
        select place_id, count(*) as friends from tips
        where owner_id = any(array(select friend_id from friend_links where user_id = ${value('viewerId')}))
        group by place_id, venue_key) venue
      group by place_id) city`,
);

export const citiesTippedFor = async (db: Database, viewerId: string): Promise<CityCounts[]> =>
  (await cityCounts(db, { viewerId }))[0]!.cities ?? [];
