import type { Audience, PlanKind } from '@timeline/core/plans/schemas';
import { notFound } from '@timeline/core/refusal';
import type { Span } from '@timeline/core/spans';
import type { Circle } from '@timeline/core/visibility/circle';
import type { PlanFacts } from '@timeline/core/visibility/stays';
import { sql } from 'drizzle-orm';
import { statement } from '../db/statement';
import type { Database } from '../db/store';
import { personOf } from '../people/queries';

type Ids = readonly string[];
type PackedPerson = [
  id: string,
  displayName: string,
  colourPairId: string,
  photoId: string | null,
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

type Values = { viewerId: string; personIds: Ids | null; startDate: string; endDate: string };

// One row of a few JSON values, with each person's plans as one delimited string: building and decoding
// a row or a JSON object for every plan takes several times as long. No packed field can hold a delimiter.
const packedCircle = statement<Values, PackedCircle>(
  'circle',
  (value) => sql`
    with me as (select ${value('viewerId')}::uuid as id),
    mine as (select array(select friend_id from friend_links where user_id = (table me)) as friends),
    chosen as (select coalesce(${value('personIds')}::uuid[], (select friends from mine)) || (table me) as ids)
    select
      (select json_agg(json_build_array(id, display_name, colour_pair_id, photo_id, (
        select string_agg(concat_ws(' ', id, kind, place_id, country_code, audience, start_date, coalesce(end_date::text, ''),
          case when audience = 'selected' or hidden_from <> '{}' or shown_to <> '{}'
            then concat_ws(' ', selected_ids, group_ids, hidden_from, shown_to) end), ';')
        from plans
        where owner_id = users.id and start_date <= ${value('endDate')}::date
          and (end_date is null or end_date >= ${value('startDate')}::date))) order by id)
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

const NONE: Ids = [];
const idsIn = (literal: string | undefined): Ids =>
  literal && literal !== '{}' ? literal.slice(1, -1).split(',') : NONE;

function unpackPlan(packed: string): PlanFacts {
  const [id, kind, placeId, countryCode, audience, startDate, endDate, selected, groups, hidden, shown] =
    packed.split(' ');
  return {
    id: id!,
    kind: kind as PlanKind,
    placeId: placeId!,
    countryCode: countryCode!,
    audience: audience as Audience,
    startDate: startDate!,
    endDate: endDate || null,
    selectedIds: idsIn(selected),
    groupIds: idsIn(groups),
    hiddenFrom: idsIn(hidden),
    shownTo: idsIn(shown),
  };
}

/**
 * The viewer and their friends, or else the people named, with true plans through `range`, in one query.
 * Only what `core/visibility` makes of it may be sent to anyone.
 */
export async function loadCircle(
  db: Database,
  viewerId: string,
  range: Span,
  personIds?: Ids,
): Promise<Circle> {
  const [packed] = await packedCircle(db, { viewerId, personIds: personIds ?? null, ...range });
  const { people, groupmates, ...ties } = packed!;
  const friends = new Set(ties.friends);
  const blocked = new Set(ties.blocked);
  const hiding = new Set(ties.hiding);
  const hidden = new Set(ties.hidden);

  const travellers = (people ?? []).map(([id, displayName, colourPairId, photoId, plans]) => ({
    person: personOf({ id, displayName, colourPairId, photoId: blocked.has(id) ? null : photoId }),
    plans: plans ? plans.split(';').map(unpackPlan) : [],
    bond: {
      viewerId,
      ownerId: id,
      friends: friends.has(id),
      blocked: blocked.has(id),
      ownerHides: hiding.has(id),
      viewerHides: hidden.has(id),
      sharedGroupIds: groupmates?.[id] ?? NONE,
    },
  }));
  const viewer = travellers.find(({ person }) => person.id === viewerId);
  if (!viewer) throw notFound('account');
  return { range, viewer, others: travellers.filter((traveller) => traveller !== viewer) };
}
