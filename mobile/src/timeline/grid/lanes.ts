import type { Day } from '@timeline/core/days';
import type { PlacesById } from '@timeline/core/places/schemas';
import { orderedRows } from '@timeline/core/timeline/order';
import type { Crossing, Row, Segment, Timeline } from '@timeline/core/timeline/schemas';
import { matching } from '@/utils/matching';
import { namesakeClues } from './namesakes';

/** A row with all that is drawn on it. */
export interface Lane extends Row {
  own: boolean;
  /** What tells this friend from others whose name looks the same: in a narrow column, and in a roomy one. */
  clues: { narrow?: string; roomy?: string };
  places: PlacesById;
  /** Without the crossings of two homes. */
  crossings: Crossing[];
  /** The crossing of this friend's home with the viewer's, now or to come. */
  neighbour?: { level: Crossing['level']; since: Day };
  /** While searching by city: the places that match. */
  foundPlaceIds?: ReadonlySet<string>;
}

export const cityOf = ({ places }: Lane, { placeId }: Segment): string => places[placeId]?.name ?? '';

function neighbourOf(crossings: readonly Crossing[], today: Day): Lane['neighbour'] {
  const current = crossings.find(
    ({ bothHome, spans }) => bothHome && spans.some(({ endDate }) => endDate >= today),
  );
  return current && { level: current.level, since: current.spans[0]!.startDate };
}

/** The viewer's lane, then everyone else's in the grid's order. */
export function lanesOf(timeline: Timeline, today: Day): Lane[] {
  const crossingsWith = new Map<string, Crossing[]>(timeline.rows.map(({ user }) => [user.id, []]));
  for (const crossing of timeline.crossings) crossingsWith.get(crossing.friendId)?.push(crossing);
  const { narrow, roomy } = namesakeClues(timeline, today);
  return orderedRows(timeline, today).map((row, index) => {
    const crossings = index === 0 ? timeline.crossings : crossingsWith.get(row.user.id)!;
    return {
      ...row,
      own: index === 0,
      clues: { narrow: narrow.get(row.user.id), roomy: roomy.get(row.user.id) },
      places: timeline.places,
      crossings: crossings.filter(({ bothHome }) => !bothHome),
      neighbour: index === 0 ? undefined : neighbourOf(crossings, today),
    };
  });
}

/** The lanes whose person, or any of whose cities, matches what was typed. */
export function searchLanes(lanes: readonly Lane[], typed: string): readonly Lane[] {
  const named = matching(lanes, typed, ({ user }) => user.displayName);
  if (named === lanes || !lanes[0]) return lanes;
  const byName = new Set(named);
  const places = matching(Object.values(lanes[0].places), typed, ({ name, country }) => `${name} ${country}`);
  const foundPlaceIds = new Set(places.map(({ id }) => id));
  return lanes.flatMap((lane) => {
    if (byName.has(lane)) return lane;
    return lane.segments.some(({ placeId }) => foundPlaceIds.has(placeId)) ? { ...lane, foundPlaceIds } : [];
  });
}
