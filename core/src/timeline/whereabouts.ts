import type { Day } from '../days';
import type { Person } from '../people/schemas';
import type { Place } from '../places/schemas';
import { covers } from '../spans';
import type { Row, Segment, Timeline } from './schemas';

/** Where a row shows its person on a day; undefined when that is unknown. */
export const segmentOn = (row: Row, day: Day): Segment | undefined =>
  row.segments.find((segment) => covers(segment, day));

/** The row that shows a plan, and the plan's segments in it. */
export function findPlan(
  rows: readonly Row[],
  planId: string,
): { row: Row; segments: Segment[] } | undefined {
  const ofPlan = (segment: Segment): boolean => segment.planId === planId;
  const row = rows.find(({ segments }) => segments.some(ofPlan));
  return row && { row, segments: row.segments.filter(ofPlan) };
}

export interface Presence {
  user: Person;
  segment?: Segment;
  place?: Place;
}

type Company = Record<'withYou' | 'away' | 'home' | 'unknown', Presence[]>;

/** Everyone on one day: the viewer, those in the viewer's city, and the rest by city and then by name. */
export function whoIsWhere({ rows, places }: Timeline, day: Day): Company & { own?: Presence } {
  const [own, ...others] = rows.map((row): Presence => {
    const segment = segmentOn(row, day);
    return { user: row.user, segment, place: segment && places[segment.placeId] };
  });
  const words = new Intl.Collator('en', { numeric: true });
  others.sort(
    (a, b) =>
      words.compare(a.place?.name ?? '', b.place?.name ?? '') ||
      words.compare(a.user.displayName, b.user.displayName),
  );
  const company: Company = { withYou: [], away: [], home: [], unknown: [] };
  for (const other of others) {
    const { segment } = other;
    company[
      !segment ? 'unknown' : segment.placeId === own?.segment?.placeId ? 'withYou' : segment.state
    ].push(other);
  }
  return { own, ...company };
}
