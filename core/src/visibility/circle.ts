import type { Person } from '../people/schemas';
import type { Crossing, Row } from '../timeline/schemas';
import { type Bond, ownSegments, sightOf } from './sight';
import type { Stay } from './stays';

export interface Traveller {
  person: Person;
  stays: readonly Stay[];
}

/** A viewer and other people, and where they truly are on the same run of days. It must never leave the server unfiltered. */
export interface Circle {
  viewer: Traveller;
  others: (Traveller & { bond: Bond })[];
}

/** The viewer's row, then one for everyone else, as the viewer may see them. */
export function circleAsSeen(
  { viewer, others }: Circle,
  groupId?: string,
): { rows: Row[]; crossings: Crossing[] } {
  const rows: Row[] = [{ user: viewer.person, segments: ownSegments(viewer.stays, groupId) }];
  const crossings: Crossing[] = [];
  for (const { person, stays, bond } of others) {
    const sight = sightOf(viewer.stays, stays, bond, groupId);
    rows.push({ user: person, segments: sight.segments });
    crossings.push(...sight.crossings);
  }
  return { rows, crossings };
}
