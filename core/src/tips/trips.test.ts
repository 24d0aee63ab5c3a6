import { expect, test } from 'vitest';
import { tiesToCity } from './city-ties';
import { comingPlans, hasHiddenPlanIn, tripToAskAbout } from './own-trips';

const day = (date) => `2027-03-${String(date).padStart(2, '0')}`;
const stay = (kind, placeId, from, to) => ({
  id: placeId,
  kind,
  placeId,
  startDate: day(from),
  endDate: day(to),
});
const row = (id, ...segments) => ({ user: { id }, segments });
const TODAY = day(10);

const ROWS = [
  row('me', stay('trip', 'lisbon', 20, 22)),
  row('visited', stay('trip', 'lisbon', 1, 3)),
  row('visiting', stay('trip', 'lisbon', 22, 25)),
  row('later', stay('trip', 'lisbon', 23, 25)),
  row('local', stay('chapter', 'lisbon', 1, 31)),
  row(
    'local away',
    stay('chapter', 'lisbon', 1, 17),
    stay('trip', 'oslo', 18, 19),
    stay('trip', 'rome', 20, 25),
  ),
  row('unknown since', stay('chapter', 'lisbon', 1, 5), stay('trip', 'oslo', 18, 25)),
  row('elsewhere', stay('chapter', 'porto', 1, 31)),
];
const ties = (days?) =>
  tiesToCity(ROWS, 'lisbon', TODAY, days).map(({ friend, ...marks }) => [
    friend.id,
    ...Object.keys(marks).filter((mark) => marks[mark]),
  ]);

test('ties to a city come from visible days and the viewer’s next trip there', () => {
  expect(ties()).toEqual([
    ['local', 'livesThere', 'thereWithYou', 'hasBeen'],
    ['local away', 'livesThere', 'hasBeen'],
    ['visited', 'hasBeen'],
    ['unknown since', 'hasBeen'],
    ['visiting', 'thereWithYou'],
  ]);
  expect(ties({ startDate: day(25), endDate: day(26) })).toContainEqual(['later', 'thereWithYou']);
  expect(ties({ startDate: day(1), endDate: day(2) })).toContainEqual(['visited', 'hasBeen']);
});

const PLANS = [
  stay('chapter', 'home', 1, 24),
  stay('chapter', 'move', 25, 31),
  stay('trip', 'now', 9, 10),
  stay('trip', 'last', 5, 8),
  stay('trip', 'old', 2, 3),
];

test('coming plans are trips not yet over and moves not yet made', () =>
  expect(comingPlans(PLANS, TODAY).map(({ id }) => id)).toEqual(['now', 'move']));

test('only the last trip to end is asked about, for thirty days, unless its city is tipped', () => {
  expect(tripToAskAbout(PLANS, TODAY, new Set()).id).toBe('last');
  expect(tripToAskAbout(PLANS, TODAY, new Set(['last']))).toBeUndefined();
  expect(tripToAskAbout(PLANS, '2027-04-09', new Set()).id).toBe('now');
  expect(tripToAskAbout(PLANS, '2027-04-10', new Set())).toBeUndefined();
});

test.each([
  [false, {}, []],
  [true, { audience: 'crossing' }, []],
  [true, { hiddenFrom: ['ben'] }, []],
  [true, {}, ['ben']],
  [false, { shownTo: ['ben'] }, ['ben']],
  [false, { placeId: 'porto', audience: 'selected' }, []],
])('a hidden plan in the city: %s for %j and %j', (hidden, fields, switches) => {
  const plan = { placeId: 'lisbon', audience: 'all', hiddenFrom: [], shownTo: [], ...fields };
  expect(hasHiddenPlanIn([plan], 'lisbon', switches)).toBe(hidden);
});
