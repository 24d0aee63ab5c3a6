import type { Audience, PlanKind } from '@timeline/core/plans/schemas';
import { ALL_TIME } from '@timeline/core/spans';
import { type PlanFacts, type Stay, staysOf } from '@timeline/core/visibility/stays';
import { sql } from 'drizzle-orm';
import memoize from 'lodash/memoize.js';
import { LRUCache } from 'lru-cache';

/** Where a person truly is through all time, as of one value of their `plansStamp`. */
export interface Itinerary {
  stamp: string;
  stays: readonly Stay[];
}

/** About 75 MB, which holds some 10,000 people with 20 plans each. */
const MOST_STAYS = 400_000;

// Plans are read by every friend and seldom change. Stamps are random, so one that matches the
// database's proves the copy current, whichever process wrote last and whatever was rolled back.
const remembered = new LRUCache<string, Itinerary>({
  maxSize: MOST_STAYS,
  sizeCalculation: ({ stays }) => stays.length + 1,
});

/**
 * The plans of the outer query's `users` row as one delimited string: building and decoding a row or
 * a JSON object for every plan takes several times as long. No packed field can hold a delimiter.
 */
export const PACKED_PLANS = sql`(
  select coalesce(string_agg(concat_ws(' ', id, kind, place_id, country_code, audience, start_date, coalesce(end_date::text, ''),
    case when audience = 'selected' or hidden_from <> '{}' or shown_to <> '{}'
      then concat_ws(' ', selected_ids, group_ids, hidden_from, shown_to) end), ';'), '')
  from plans where owner_id = users.id)`;

const NONE: readonly string[] = [];
const idsIn = (literal: string | undefined): readonly string[] =>
  literal && literal !== '{}' ? literal.slice(1, -1).split(',') : NONE;

// One copy of each kind, place and day keeps the plans small, and quick to compare and write out.
const shared = memoize((word: string | undefined): string => word!);

function unpackPlan(packed: string): PlanFacts {
  const [id, kind, placeId, countryCode, audience, startDate, endDate, selected, groups, hidden, shown] =
    packed.split(' ');
  return {
    id: id!,
    kind: shared(kind) as PlanKind,
    placeId: shared(placeId),
    countryCode: shared(countryCode),
    audience: shared(audience) as Audience,
    startDate: shared(startDate),
    endDate: shared(endDate) || null,
    selectedIds: idsIn(selected),
    groupIds: idsIn(groups),
    hiddenFrom: idsIn(hidden),
    shownTo: idsIn(shown),
  };
}

export function rememberItinerary(personId: string, stamp: string, packedPlans: string): Itinerary {
  const plans = packedPlans ? packedPlans.split(';').map(unpackPlan) : [];
  const itinerary = { stamp, stays: staysOf(plans, ALL_TIME) };
  remembered.set(personId, itinerary);
  return itinerary;
}

export function recallItinerary(personId: string, stamp: string): Itinerary | undefined {
  const itinerary = remembered.get(personId);
  return itinerary?.stamp === stamp ? itinerary : undefined;
}
