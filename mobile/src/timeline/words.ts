import { dayInWords, spanInWords, spansInWords } from '@timeline/core/day-words';
import { type Day, daysBetween } from '@timeline/core/days';
import { type Span, spanLength } from '@timeline/core/spans';
import type { GetTogether } from '@timeline/core/timeline/get-togethers';
import type { Meeting } from '@timeline/core/timeline/meetings';
import { movesOf } from '@timeline/core/timeline/order';
import type { Segment } from '@timeline/core/timeline/schemas';
import { segmentOn } from '@timeline/core/timeline/whereabouts';
import { i18n } from '@/i18n/i18n';
import { cityOf, type Lane } from './grid/lanes';
import { firstName } from './grid/namesakes';

const { t } = i18n;

/** A row reads out this many plans; pressing it lists them all. */
const SPOKEN_PLANS = 3;
/** Longer names would push the city off the lead card. */
const MOST_NAME_LETTERS = 22;

/** Each friend once, though they may cross with two of their plans. */
export const friendsAt = ({ meetings }: GetTogether): Meeting['friend'][] => [
  ...new Map(meetings.map(({ friend }) => [friend.id, friend])).values(),
];

/** "Ben and Inês in Lisbon", or "Mei in Thailand". */
export function getTogetherTitle(together: GetTogether): string {
  const all = friendsAt(together).map(({ displayName }) => firstName(displayName));
  const [first = '', second, third = ''] = all;
  const inFull = all.length === 2 ? 'two' : all.length === 3 ? 'three' : 'many';
  const form = all.slice(0, inFull === 'many' ? 2 : 3).join('').length > MOST_NAME_LETTERS ? 'brief' : inFull;
  const count = all.length - (form === 'brief' ? 1 : 2);
  const names = second ? t(`timeline.names.${form}`, { first, second, third, count }) : first;
  const { name, country } = together.place;
  return t('timeline.crossings.inPlace', { names, place: together.level === 'city' ? name : country });
}

export function howSoon(day: Day, today: Day): string {
  const count = daysBetween(today, day);
  if (count < 0) return t('timeline.crossings.now');
  const key = count === 0 ? 'today' : count === 1 ? 'tomorrow' : 'inDays';
  return t('timeline.crossings.next', { when: t(`timeline.crossings.${key}`, { count }) });
}

export function meetingInWords(
  { level, livesThere, friendPlace, spans }: Meeting,
  within: Span,
  today: Day,
): string {
  const key = level === 'country' ? 'elsewhere' : livesThere ? 'livesThere' : 'visiting';
  const count = spanLength(within);
  const days =
    spanLength(spans[0]!) === count
      ? t('timeline.crossings.throughout', { count })
      : spansInWords(spans, today);
  return t(`timeline.crossings.${key}`, { city: friendPlace.name, days });
}

/** The small line under a name: when they are in the city searched for, or else that they live near. */
export function noteOn({ neighbour, foundPlaceIds, segments }: Lane, today: Day): string | undefined {
  const found = foundPlaceIds && segments.filter(({ placeId }) => foundPlaceIds.has(placeId));
  if (found) {
    const { startDate, endDate } =
      found.find((segment) => segment.endDate >= today) ?? found[found.length - 1]!;
    if (startDate <= today && today <= endDate) return t('timeline.note.thereNow');
    const [, date, month, year] = dayInWords(startDate, today).split(' ');
    return year ? `${month} ${year}` : `${date} ${month}`;
  }
  return neighbour && t(`timeline.note.${neighbour.since > today ? 'soon' : neighbour.level}`);
}

function planInWords(lane: Lane, segment: Segment, today: Day): string {
  const city = cityOf(lane, segment);
  if (segment.kind === 'chapter')
    return t('timeline.row.move', { city, day: dayInWords(segment.startDate, today) });
  return t(`timeline.row.${segment.state === 'away' ? 'trip' : 'localTrip'}`, {
    city,
    days: spanInWords(segment, today),
  });
}

function crossingsInWords({ own, crossings, neighbour }: Lane, today: Day): string[] {
  const coming = crossings.flatMap((crossing) => {
    const spans = crossing.spans.filter(({ endDate }) => endDate >= today);
    return spans.length > 0 ? { ...crossing, spans } : [];
  });
  const count = new Set(coming.map(({ friendId }) => friendId)).size;
  if (own) return count > 0 ? [t('timeline.row.crosses', { count })] : [];
  const sentences = coming
    .slice(0, SPOKEN_PLANS)
    .map(({ level, spans }) => t(`timeline.row.${level}`, { days: spansInWords(spans, today) }));
  if (!neighbour) return sentences;
  const { level, since } = neighbour;
  return [
    ...sentences,
    t(`timeline.row.${since > today ? 'soon' : level}Neighbour`, { day: dayInWords(since, today) }),
  ];
}

/** A row as a screen reader gets it. */
export function laneInWords(lane: Lane, today: Day, pendingIds?: ReadonlySet<string>): string {
  const now = segmentOn(lane, today);
  const moves = movesOf(lane);
  const coming = lane.segments.filter((segment) =>
    moves.has(segment) ? segment.startDate > today : segment.kind !== 'chapter' && segment.endDate >= today,
  );
  const more = coming.length - SPOKEN_PLANS;
  return [
    `${lane.own ? t('common.you') : lane.user.displayName}.`,
    now ? t(`timeline.row.${now.state}`, { city: cityOf(lane, now) }) : t('timeline.row.unknown'),
    ...crossingsInWords(lane, today),
    ...coming
      .slice(0, SPOKEN_PLANS)
      .flatMap((segment) => [
        planInWords(lane, segment, today),
        ...(pendingIds?.has(segment.planId) ? [t('timeline.row.pending')] : []),
      ]),
    ...(more > 0 ? [t('timeline.row.more', { count: more })] : []),
  ].join(' ');
}
