import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { ownSegments, sightOf } from '../visibility/sight';
import { staysOf } from '../visibility/stays';
import { RANGE, SEEDED, worlds } from '../testing/worlds';
import { friendsWithChanges } from './overlay';
import { packRows, unpackRows } from './packed-rows';
import { changesInForce, nextToSend, withAnswers, withChangeQueued } from './queue';
import { timelineWithChanges } from './timeline-overlay';

const save = (planId, note = '') => ({ kind: 'savePlan', planId, input: { kind: 'trip', note } });
const shield = (kind, on) => ({ kind, personId: 'ben', name: 'Ben', on });
let made = 0;
const queued = (changes, start = []) =>
  changes.reduce((queue, change) => withChangeQueued(queue, change, String(made++), 0), start);
const answered = (queue, edits, refusal = null) =>
  withAnswers(queue, new Map(edits.map(({ id }) => [id, refusal])));

function sendingOrder(queue) {
  const edits = nextToSend(queue);
  return edits.length > 0 ? [edits.map(({ change }) => change), ...sendingOrder(answered(queue, edits))] : [];
}

test('a later edit of a plan replaces its queued one', () => {
  expect(changesInForce(queued([save('a', 'open'), save('a', 'hidden')]))).toEqual([save('a', 'hidden')]);
});

test('hides and blocks go before any plan, and are lifted only after', () => {
  const queue = queued([shield('hide', false), save('a'), shield('block', true), save('b')]);
  expect(sendingOrder(queue)).toEqual([
    [shield('block', true)],
    [save('a'), save('b')],
    [shield('hide', false)],
  ]);
});

test('a refused plan leaves one draft, which blocks nothing and goes at its next edit', () => {
  const queue = queued([save('a', 'first'), save('b'), save('a', 'last')]);
  const refusal = { code: 'trip_overlap', message: 'No.' };
  const after = answered(queue, [queue[0], queue[2]], refusal);
  expect(after).toMatchObject([
    { state: 'waiting' },
    { state: 'refused', refusal, change: save('a', 'last') },
  ]);
  expect(sendingOrder(after)).toEqual([[save('b')]]);
  expect(queued([save('a')], after).map(({ state }) => state)).toEqual(['waiting', 'waiting']);
});

test('the answer to an edit that was replaced while on its way does not settle its successor', () => {
  const first = queued([save('a', 'first')]);
  expect(sendingOrder(answered(queued([save('a', 'last')], first), first))).toEqual([[save('a', 'last')]]);
});

test('a full queue says so', () => {
  const full = queued(Array.from({ length: LIMITS.planBatch }, (_, at) => save(String(at))));
  expect(() => queued([save('more')], full)).toThrow('Go online');
  expect(nextToSend(queued([shield('hide', true)], full))).toHaveLength(1);
});

test('a queued block takes the friend off the list', () => {
  const list = { friends: [{ id: 'ben' }], incoming: [], blocked: [], hiddenIds: [] };
  expect(friendsWithChanges(list, [shield('block', true), shield('hide', true)])).toMatchObject({
    friends: [],
    blocked: [{ id: 'ben' }],
    hiddenIds: ['ben'],
  });
});

const places = { lisbon: { countryCode: 'PT' }, porto: { countryCode: 'PT' }, oslo: { countryCode: 'NO' } };

function timelineOf({ viewerPlans, ownerPlans, bond }) {
  const mine = staysOf(viewerPlans, RANGE);
  const { segments, crossings } = sightOf(mine, staysOf(ownerPlans, RANGE), bond);
  const rows = [
    { user: { id: 'viewer' }, segments: ownSegments(mine) },
    { user: { id: 'owner' }, segments },
  ];
  return { rows, crossings, places, range: RANGE };
}

test('redrawing a timeline from unchanged plans gives the server’s own answer', () => {
  fc.assert(
    fc.property(worlds, (world) => {
      const { bond, viewerPlans } = world;
      const timeline = timelineOf(world);
      const people = {
        friends: bond.friends ? [{ id: 'owner' }] : [],
        blocked: [],
        hiddenIds: bond.viewerHides ? ['owner'] : [],
      };
      const own = { plans: viewerPlans, places };
      expect(timelineWithChanges(timeline, { own, people, pendingIds: new Set() })).toEqual(timeline);
    }),
    SEEDED,
  );
});

test('packed rows come back as they were', () => {
  fc.assert(
    fc.property(worlds, (world) => {
      const { rows } = timelineOf(world);
      expect(unpackRows(JSON.parse(JSON.stringify(packRows(rows))))).toEqual(rows);
    }),
    { ...SEEDED, numRuns: 200 },
  );
});
