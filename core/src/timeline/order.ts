import { addDays, type Day, LAST_DAY } from '../days';
import { comingMeetings } from './meetings';
import type { Row, Segment, Timeline } from './schemas';

/** Someone is on the move from this many days before a trip or a change of home. */
const SOON_DAYS = 30;

/** The segments on which a row first shows a new home. */
export function movesOf({ segments }: Row): Set<Segment> {
  const homes = segments.filter(({ kind }) => kind === 'chapter');
  return new Set(homes.filter((home, index) => index > 0 && homes[index - 1]!.placeId !== home.placeId));
}

function onTheMoveFrom(row: Row, today: Day): Day {
  const moves = movesOf(row);
  const next = row.segments.find((segment) =>
    moves.has(segment) ? segment.startDate >= today : segment.state === 'away' && segment.endDate >= today,
  );
  if (!next || next.startDate > addDays(today, SOON_DAYS)) return LAST_DAY;
  return next.startDate < today ? today : next.startDate;
}

/** The viewer's row, then the others by their next crossing, then by who is on the move soonest, then by name. */
export function orderedRows(timeline: Timeline, today: Day): Row[] {
  const [own, ...others] = timeline.rows;
  const crossesAt = new Map<string, string>();
  for (const { friendId, startDate, level } of comingMeetings(timeline, today))
    if (!crossesAt.has(friendId)) crossesAt.set(friendId, `${startDate} ${level}`);

  const names = new Intl.Collator('en', { numeric: true });
  const ranked = others
    .map((row) => ({ row, rank: `${crossesAt.get(row.user.id) ?? LAST_DAY} ${onTheMoveFrom(row, today)}` }))
    .sort((a, b) =>
      a.rank === b.rank
        ? names.compare(a.row.user.displayName, b.row.user.displayName)
        : a.rank < b.rank
          ? -1
          : 1,
    );
  return own ? [own, ...ranked.map(({ row }) => row)] : [];
}
