import type { Person } from '../people/schemas';
import type { Span } from '../spans';
import type { Crossing, Row } from '../timeline/schemas';
import { type Bond, ownSegments, sightOf } from './sight';
import { type PlanFacts, staysOf } from './stays';

export interface Traveller {
  person: Person;
  plans: PlanFacts[];
}

/** A viewer and other people, with their true plans through `range`. It must never leave the server unfiltered. */
export interface Circle {
  range: Span;
  viewer: Traveller;
  others: (Traveller & { bond: Bond })[];
}

/** The viewer's row, then one for everyone else, as the viewer may see them. */
export function circleAsSeen(
  { range, viewer, others }: Circle,
  groupId?: string,
): { rows: Row[]; crossings: Crossing[] } {
  const viewerStays = staysOf(viewer.plans, range);
  const rows: Row[] = [{ user: viewer.person, segments: ownSegments(viewerStays, groupId) }];
  const crossings: Crossing[] = [];
  for (const { person, plans, bond } of others) {
    const sight = sightOf(viewerStays, staysOf(plans, range), bond, groupId);
    rows.push({ user: person, segments: sight.segments });
    crossings.push(...sight.crossings);
  }
  return { rows, crossings };
}
