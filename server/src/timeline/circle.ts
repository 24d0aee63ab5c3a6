import { notFound } from '@timeline/core/refusal';
import type { Span } from '@timeline/core/spans';
import type { Circle } from '@timeline/core/visibility/circle';
import { staysWithin } from '@timeline/core/visibility/stays';
import { sql } from 'drizzle-orm';
import { statement } from '../db/statement';
import type { Database } from '../db/store';
import { personOf } from '../people/queries';
import { type Itinerary, PACKED_PLANS, recallItinerary, rememberItinerary } from './itineraries';

type Ids = readonly string[];
type PackedPerson = [
  id: string,
  displayName: string,
  colourPairId: string,
  photoId: string | null,
  stamp: string,
  plans: string | null,
];

interface PackedCircle {
  people: PackedPerson[] | null;
  friends: Ids | null;
  blocked: Ids | null;
  hiding: Ids | null;
  hidden: Ids | null;
  groupmates: Record<string, Ids> | null;
}

type Values = {
  viewerId: string;
  personIds: Ids | null;
  /** Plans come for everyone else. When null, they come only for someone whom this transaction has just changed. */
  knownStamps: Ids | null;
};

const packedCircle = statement<Values, PackedCircle>(
  'circle',
  (value) => sql`
    with me as (select ${value('viewerId')}::uuid as id),
    mine as (select array(select friend_id from friend_links where user_id = (table me)) as friends),
    chosen as (select coalesce(${value('personIds', 'uuid[]')}, (select friends from mine)) || (table me) as ids)
    select
      (select json_agg(json_build_array(id, display_name, colour_pair_id, photo_id, plans_stamp,
        case when xmin = pg_current_xact_id_if_assigned()::xid
          or ${value('knownStamps', 'uuid[]')} is not null and plans_stamp not in (select unnest(${value('knownStamps', 'uuid[]')}))
        then ${PACKED_PLANS} end) order by id)
       from users where id = any((table chosen)::uuid[])) as people,
      to_json((select friends from mine)) as friends,
      (select json_agg(case when owner_id = (table me) then person_id else owner_id end)
       from blocks where owner_id = (table me) or person_id = (table me)) as blocked,
      (select json_agg(owner_id) from hide_switches where person_id = (table me)) as hiding,
      (select json_agg(person_id) from hide_switches where owner_id = (table me)) as hidden,
      (select json_object_agg(user_id, group_ids) from (
        select theirs.user_id, array_agg(group_id) as group_ids
        from group_members own join group_members theirs using (group_id)
        where own.user_id = (table me) group by theirs.user_id) shared) as groupmates`,
);

/**
 * One query when everyone's plans are remembered. Otherwise the whole of it runs once more, with the
 * missing plans, so that plans and ties always come from the same moment.
 */
async function readCircle(
  db: Database,
  who: Omit<Values, 'knownStamps'>,
  known?: ReadonlyMap<string, Itinerary>,
): Promise<PackedCircle & { itineraries: ReadonlyMap<string, Itinerary> }> {
  const packed = (await packedCircle(db, { ...who, knownStamps: known ? [...known.keys()] : null }))[0]!;
  const itineraries = new Map<string, Itinerary>();
  for (const [id, , , , stamp, plans] of packed.people ?? []) {
    const itinerary =
      plans === null
        ? (known?.get(stamp) ?? recallItinerary(id, stamp))
        : rememberItinerary(id, stamp, plans);
    if (itinerary) itineraries.set(stamp, itinerary);
  }
  const isWhole = known || itineraries.size === (packed.people?.length ?? 0);
  return isWhole ? { ...packed, itineraries } : readCircle(db, who, itineraries);
}

/**
 * The viewer and their friends, or else the people named, with where they truly are through `range`.
 * Only what `core/visibility` makes of it may be sent to anyone.
 */
export async function loadCircle(
  db: Database,
  viewerId: string,
  range: Span,
  personIds?: Ids,
): Promise<Circle> {
  const { people, groupmates, itineraries, ...ties } = await readCircle(db, {
    viewerId,
    personIds: personIds ?? null,
  });
  const friends = new Set(ties.friends);
  const blocked = new Set(ties.blocked);
  const hiding = new Set(ties.hiding);
  const hidden = new Set(ties.hidden);

  const travellers = (people ?? []).map(([id, displayName, colourPairId, photoId, stamp]) => ({
    person: personOf({ id, displayName, colourPairId, photoId: blocked.has(id) ? null : photoId }),
    stays: staysWithin(itineraries.get(stamp)!.stays, range),
    bond: {
      viewerId,
      ownerId: id,
      friends: friends.has(id),
      blocked: blocked.has(id),
      ownerHides: hiding.has(id),
      viewerHides: hidden.has(id),
      sharedGroupIds: groupmates?.[id] ?? [],
    },
  }));
  const viewer = travellers.find(({ person }) => person.id === viewerId);
  if (!viewer) throw notFound('account');
  return { viewer, others: travellers.filter((traveller) => traveller !== viewer) };
}
