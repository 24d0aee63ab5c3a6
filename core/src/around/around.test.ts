import { expect, test } from 'vitest';
import { comingBirthdays } from './birthdays';
import { friendsAround, thisWeekend } from './weekend';

const WEEKEND = { startDate: '2027-03-13', endDate: '2027-03-14' };

test('the weekend is the coming one from Monday to Saturday, and yesterday and today on Sunday', () => {
  for (const day of ['08', '12', '13', '14']) expect(thisWeekend(`2027-03-${day}`)).toEqual(WEEKEND);
  expect(thisWeekend('2027-03-15').startDate).toBe('2027-03-20');
  expect(thisWeekend('2023-01-01')).toEqual({ startDate: '2022-12-31', endDate: '2023-01-01' });
});

test('friends there on both days come first, and unknown days count as absent', () => {
  const row = (displayName, ...stays) => ({
    user: { displayName },
    segments: stays.map(([placeId, first, last, state = 'home']) => ({
      placeId,
      state,
      startDate: `2027-03-${first}`,
      endDate: `2027-03-${last}`,
    })),
  });
  const rows = [
    row('Zoe', ['here', 10, 13], ['here', 14, 20]),
    row('Ben', ['there', 10, 13], ['here', 14, 20, 'away']),
    row('Ada', ['here', 10, 13]),
    row('Cal', ['here', 10, 12], ['here', 15, 20]),
    row('Dee', ['there', 10, 20]),
    row('Émile', ['here', 10, 20]),
  ];
  expect(
    friendsAround(rows, 'here', WEEKEND).map(
      ({ user, days, state }) => `${user.displayName} ${days} ${state}`,
    ),
  ).toEqual(['Émile both home', 'Zoe both home', 'Ada saturday home', 'Ben sunday away']);
});

const born = (birthdayDay, birthdayMonth) => ({ displayName: 'Ada', birthdayDay, birthdayMonth });
const days = (today, ...friends) => comingBirthdays(friends, today).map(({ day }) => day);

test('birthdays cover today and the 29 days after, across a new year', () => {
  const friends = [born(19, 1), born(18, 1), born(20, 12), born(19, 12), born(null, null)];
  expect(days('2027-12-20', ...friends)).toEqual(['2027-12-20', '2028-01-18']);
});

test.each([
  ['2027-02-10', ['2027-02-28']],
  ['2028-02-10', ['2028-02-29']],
  ['2100-02-10', ['2100-02-28']],
  ['2027-01-30', ['2027-02-28']],
  ['2028-01-30', []],
  ['2027-03-01', []],
])('on %s a birthday on 29 February is listed as %j', (today, expected) => {
  expect(days(today, born(29, 2))).toEqual(expected);
});
