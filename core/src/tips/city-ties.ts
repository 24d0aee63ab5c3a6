import { type Day, daysBetween } from '../days';
import type { Person } from '../people/schemas';
import { covers, overlaps, type Span } from '../spans';
import type { Row, Segment } from '../timeline/schemas';

/** What a friend has to do with a city. It is read from rows, so only from days that the viewer can see. */
export interface CityTie {
  friend: Person;
  livesThere: boolean;
  thereWithYou: boolean;
  hasBeen: boolean;
}

/** The chapter that a day belongs to, looking back through trips but never across unknown days. */
function chapterAround(segments: readonly Segment[], day: Day): Segment | undefined {
  for (let index = segments.findIndex((segment) => covers(segment, day)); index >= 0; index--) {
    const segment = segments[index]!;
    if (segment.kind === 'chapter') return segment;
    const before = segments[index - 1];
    if (!before || daysBetween(before.endDate, segment.startDate) > 1) return undefined;
  }
}

/** The friends tied to a city, locals first. `days` are the viewer's there, by default their next trip. */
export function tiesToCity(rows: readonly Row[], placeId: string, today: Day, days?: Span): CityTie[] {
  const [own, ...others] = rows;
  const stay =
    days ??
    own?.segments.find(
      (segment) => segment.placeId === placeId && segment.kind !== 'chapter' && segment.endDate >= today,
    );
  return others
    .flatMap(({ user, segments }) => {
      const there = segments.filter((segment) => segment.placeId === placeId);
      if (there.length === 0) return [];
      const together = stay ? there.filter((segment) => overlaps(segment, stay)) : [];
      const tie = {
        friend: user,
        livesThere:
          chapterAround(segments, stay?.startDate ?? today)?.placeId === placeId ||
          together.some((segment) => segment.kind === 'chapter'),
        thereWithYou: together.length > 0 && stay!.endDate >= today,
        hasBeen: there.some((segment) => segment.startDate <= today),
      };
      return tie.livesThere || tie.thereWithYou || tie.hasBeen ? [tie] : [];
    })
    .sort((a, b) => +b.livesThere - +a.livesThere || +b.hasBeen - +a.hasBeen);
}
