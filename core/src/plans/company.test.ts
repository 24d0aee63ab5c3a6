import { describe, expect, test } from 'vitest';
import { nearMisses, whoIsThere } from './company';

const march = (first, last) => ({ startDate: `2027-03-${first}`, endDate: `2027-03-${last}` });
const places = {
  lisbon: { id: 'lisbon', countryCode: 'PT' },
  porto: { id: 'porto', countryCode: 'PT' },
  oslo: { id: 'oslo', countryCode: 'NO' },
};
const row = (id, ...stays) => ({
  user: { id, displayName: id },
  segments: stays.map(([placeId, first, last, state = 'away']) => ({
    planId: `${id} ${placeId}`,
    placeId,
    state,
    ...march(first, last),
  })),
});
const me = row('me', ['lisbon', 10, 20]);
const trip = { placeId: 'lisbon', ...march(12, 16) };
const anyone = () => true;

describe('who is there', () => {
  const rows = [
    me,
    row('Tomás', ['porto', 10, 31, 'home']),
    row('Inês', ['lisbon', 10, 13, 'home'], ['porto', 14, 14], ['lisbon', 15, 31, 'home']),
    row('Ben', ['lisbon', 10, 12], ['oslo', 13, 31, 'home']),
    row('Noor', ['lisbon', 17, 20]),
  ];
  const found = (canMeet) => whoIsThere({ rows, places }, places.lisbon, [trip], canMeet);

  test('names each friend once, the city before the country', () => {
    expect(found(anyone)).toMatchObject([
      { friend: { id: 'Ben' }, level: 'city', livesThere: false, spans: [march(12, 12)] },
      { friend: { id: 'Inês' }, level: 'city', livesThere: true, spans: [march(12, 13), march(15, 16)] },
      { friend: { id: 'Tomás' }, level: 'country', friendPlace: { id: 'porto' } },
    ]);
  });

  test('leaves out anyone the plan is hidden from', () => {
    expect(found((id) => id === 'Tomás')).toMatchObject([{ friend: { id: 'Tomás' } }]);
  });
});

describe('near misses', () => {
  const misses = (friends, { crossings = [], busy = [], canMeet = anyone, of = trip } = {}) =>
    nearMisses({ rows: [me, ...friends], crossings }, of, busy, canMeet).map(
      ({ friend, field, day }) => `${friend.id} ${field} ${day.slice(8)}`,
    );
  const noor = row('Noor', ['lisbon', 17, 20]);

  test('reach two days either way, in the city only, nearest first', () => {
    const friends = [
      row('Early', ['lisbon', 10, 10]),
      row('Far', ['lisbon', 19, 20]),
      row('Nearby', ['porto', 17, 20]),
      row('Met', ['lisbon', 12, 12], ['oslo', 13, 16], ['lisbon', 17, 20]),
      noor,
    ];
    expect(misses(friends)).toEqual(['Noor endDate 17', 'Early startDate 10']);
  });

  test('never use a plan that shows only where it crosses the user', () => {
    const crossing = (...spans) => ({ crossings: [{ friendId: 'Noor', spans }] });
    expect(misses([noor], crossing(march(17, 18), march(19, 20)))).toEqual([]);
    expect(misses([noor], crossing(march(17, 19)))).toEqual(['Noor endDate 17']);
  });

  test('are not offered where they could not happen', () => {
    expect(misses([noor], { busy: [march(17, 18)] })).toEqual([]);
    expect(misses([noor], { canMeet: () => false })).toEqual([]);
    expect(misses([noor], { of: { ...trip, startDate: '2026-12-17' } })).toEqual([]);
    expect(misses([noor], { of: { ...trip, startDate: '2026-12-18' } })).toEqual(['Noor endDate 17']);
  });
});
