import { addDays, type Day, weekday } from '../days';
import type { Person } from '../people/schemas';
import type { Span } from '../spans';
import type { Row, Segment } from '../timeline/schemas';
import { segmentOn } from '../timeline/whereabouts';

const SATURDAY = 6;

/** The coming Saturday and Sunday; on a Sunday, yesterday and today. */
export function thisWeekend(today: Day): Span {
  const startDate = addDays(today, weekday(today) === 0 ? -1 : SATURDAY - weekday(today));
  return { startDate, endDate: addDays(startDate, 1) };
}

export interface FriendAround {
  user: Person;
  days: 'both' | 'saturday' | 'sunday';
  state: Segment['state'];
}

/** Those whom the rows show in a city at the weekend: first the ones there on both days, then by name. */
export function friendsAround(friendRows: readonly Row[], placeId: string, weekend: Span): FriendAround[] {
  return friendRows
    .flatMap((row): FriendAround[] => {
      const [saturday, sunday] = [weekend.startDate, weekend.endDate]
        .map((day) => segmentOn(row, day))
        .map((segment) => (segment?.placeId === placeId ? segment : undefined));
      const there = saturday ?? sunday;
      if (!there) return [];
      return [
        { user: row.user, state: there.state, days: saturday ? (sunday ? 'both' : 'saturday') : 'sunday' },
      ];
    })
    .sort(
      (a, b) =>
        Number(b.days === 'both') - Number(a.days === 'both') ||
        a.user.displayName.localeCompare(b.user.displayName),
    );
}
