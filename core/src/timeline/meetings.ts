import { type Day, LAST_DAY } from '../days';
import type { Person } from '../people/schemas';
import type { Place } from '../places/schemas';
import { byStartDate, outerSpan, sharedSpan, type Span } from '../spans';
import type { Crossing, Timeline } from './schemas';
import { segmentOn } from './whereabouts';

/** A crossing with the friend and the two cities that it names, from its first day to its last. */
export interface Meeting extends Crossing, Span {
  friend: Person;
  friendPlace: Place;
  myPlace: Place;
  /** The friend is at home there, not visiting. */
  livesThere: boolean;
}

function meetings({ rows, places }: Timeline, crossings: readonly Crossing[]): Meeting[] {
  const rowOf = new Map(rows.map((row) => [row.user.id, row]));
  return crossings.flatMap((crossing) => {
    const span = outerSpan(crossing.spans);
    const row = rowOf.get(crossing.friendId);
    const theirs = row && segmentOn(row, span.startDate);
    const mine = rows[0] && segmentOn(rows[0], span.startDate);
    const friendPlace = theirs && places[theirs.placeId];
    const myPlace = mine && places[mine.placeId];
    if (!friendPlace || !myPlace) return [];
    return {
      ...crossing,
      ...span,
      friend: row.user,
      friendPlace,
      myPlace,
      livesThere: theirs.state === 'home',
    };
  });
}

const cityFirst = (a: Crossing, b: Crossing): number => +(a.level !== 'city') - +(b.level !== 'city');
const byFriend = (a: Meeting, b: Meeting): number => a.friend.displayName.localeCompare(b.friend.displayName);

/** The crossings of one plan, the viewer's or a friend's: same city first, then by date and name. */
export const meetingsOfPlan = (timeline: Timeline, planId: string): Meeting[] =>
  meetings(
    timeline,
    timeline.crossings.filter(({ myPlanId, friendPlanId }) => myPlanId === planId || friendPlanId === planId),
  ).sort((a, b) => cityFirst(a, b) || byStartDate(a, b) || byFriend(a, b));

/** Crossings that are not over, soonest first, each without its finished spans. Neighbours are left out. */
export function comingMeetings(timeline: Timeline, today: Day): Meeting[] {
  const ahead = { startDate: today, endDate: LAST_DAY };
  const coming = timeline.crossings.flatMap((crossing) => {
    const spans = crossing.bothHome ? [] : crossing.spans.filter((span) => sharedSpan(span, ahead));
    return spans.length > 0 ? { ...crossing, spans } : [];
  });
  return meetings(timeline, coming).sort((a, b) => byStartDate(a, b) || cityFirst(a, b) || byFriend(a, b));
}
