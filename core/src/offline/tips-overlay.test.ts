import fc from 'fast-check';
import { expect, test } from 'vitest';
import { venueKey } from '../tips/venue-key';
import { groupVenues } from '../tips/venues';
import { changesInForce, withChangeQueued } from './queue';
import { cityWithChanges, tipListWithChanges } from './tips-overlay';

const place = { id: 'lisbon' };
const tip = (id, ownerId, venueName) => ({
  id,
  ownerId,
  placeId: place.id,
  venueName,
  venueKey: venueKey(venueName),
  category: 'eat',
  note: null,
});
const save = (tipId, venueName, placeId = place.id) => ({
  kind: 'saveTip',
  tipId,
  place: { id: placeId },
  input: { placeId, venueName, category: 'eat' },
});
const remove = (tipId) => ({ kind: 'deleteTip', tipId, place, venueName: '' });

const CITY = {
  place,
  people: [],
  shortlist: ['ramiro'],
  venues: groupVenues([tip('1', 'ben', 'Ramiro'), tip('2', 'ines', 'Ramiro'), tip('3', 'me', 'Zé')], 'me'),
};
const venuesAfter = (...changes) =>
  cityWithChanges(CITY, changes, 'me').venues.map((venue) => [
    venue.name,
    venue.friendCount,
    venue.tips.length,
  ]);

test('queued tips, deletions and blocks show in a city at once', () => {
  expect(venuesAfter(save('4', 'ramiro!'), remove('3'))).toEqual([['Ramiro', 2, 3]]);
  expect(venuesAfter(save('3', 'Zé', 'porto'), save('4', 'Majestic', 'porto'))).toEqual([['Ramiro', 2, 2]]);
  expect(venuesAfter({ kind: 'block', personId: 'ben', on: true })).toEqual([
    ['Ramiro', 1, 1],
    ['Zé', 0, 1],
  ]);
});

test('queued ticks show in their own city', () => {
  const tick = (venueName, shortlisted, placeId = place.id) => ({
    kind: 'shortlist',
    input: { placeId, venueName, shortlisted },
  });
  const changes = [tick('ZÉ', true), tick('Ramiro', false), tick('Majestic', true, 'porto')];
  expect(cityWithChanges(CITY, changes, 'me').shortlist).toEqual(['ze']);
});

test('whatever is edited offline, what the queue keeps leads to the tips that the user last saw', () => {
  const synced = { tips: [tip('a', 'me', 'X'), tip('b', 'me', 'Y')], places: {} };
  const names = ({ tips }) => tips.map(({ venueName }) => venueName).sort();
  const anyEdit = fc.tuple(fc.nat(3), fc.constantFrom('X', 'Y', 'Z', null));
  fc.assert(
    fc.property(fc.array(anyEdit, { maxLength: 8 }), (edits) => {
      let seen = synced;
      let queue = [];
      edits.forEach(([which, name], step) => {
        const tipId =
          seen.tips[which]?.id ?? seen.tips.find((one) => one.venueName === name)?.id ?? `new ${step}`;
        const merges = seen.tips.some((one) => one.venueName === name && one.id !== tipId);
        const change = name ? { ...save(tipId, name), merges } : remove(tipId);
        seen = tipListWithChanges(seen, [change], 'me');
        queue = withChangeQueued(queue, change, String(step), step);
      });
      expect(names(tipListWithChanges(synced, changesInForce(queue), 'me'))).toEqual(names(seen));
    }),
    { seed: 4, numRuns: 2_000 },
  );
});
