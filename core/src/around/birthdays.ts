import { isLeapYear } from 'date-fns/isLeapYear';
import { addDays, type Day, noonOn } from '../days';
import type { Friend } from '../people/schemas';

export const BIRTHDAY_DAYS_SHOWN = 30;

type Born = Pick<Friend, 'displayName' | 'birthdayDay' | 'birthdayMonth'>;

function isBirthday({ birthdayDay, birthdayMonth }: Born, day: Day): boolean {
  if (birthdayMonth !== +day.slice(5, 7)) return false;
  const missesLeapDay = birthdayMonth === 2 && birthdayDay === 29 && !isLeapYear(noonOn(day));
  return +day.slice(8) === (missesLeapDay ? 28 : birthdayDay);
}

/** Birthdays today and in the 29 days after, soonest first. In other years 29 February falls on the 28th. */
export function comingBirthdays<F extends Born>(
  friends: readonly F[],
  today: Day,
): { friend: F; day: Day; daysAway: number }[] {
  return Array.from({ length: BIRTHDAY_DAYS_SHOWN }, (_, daysAway) => {
    const day = addDays(today, daysAway);
    return friends
      .filter((friend) => isBirthday(friend, day))
      .sort((a, b) => a.displayName.localeCompare(b.displayName))
      .map((friend) => ({ friend, day, daysAway }));
  }).flat();
}
