import fc from 'fast-check';
import { expect, test } from 'vitest';
import { overlaps } from '../spans';
import { DAYS, SEEDED } from '../testing/worlds';
import { draftOfInput, draftSchema, inputOfDraft, rebased } from './draft';
import { overlapFix } from './making-room';
import { hiddenPeople, newExclusions, withHiddenPeople, without } from './sharing';

const people = fc.subarray(['a', 'b', 'c', 'd']);
const sharings = fc.record({
  audience: fc.constantFrom('all', 'selected', 'crossing'),
  selectedIds: people,
  groupIds: people,
  hiddenFrom: people,
  shownTo: people,
});
const draft = (fields = {}) =>
  draftOfInput(
    { kind: 'trip', startDate: DAYS[0], endDate: DAYS[3], audience: 'all', ...fields },
    { id: 'lisbon' },
  );

test('a plan ends up hidden from exactly the people ticked, whatever their hide switches', () => {
  fc.assert(
    fc.property(sharings, people, people, (sharing, switched, ticked) => {
      expect(hiddenPeople(withHiddenPeople(sharing, ticked, switched), switched).sort()).toEqual(ticked);
    }),
    SEEDED,
  );
});

test('merging a stale edit keeps every exclusion added on either side', () => {
  fc.assert(
    fc.property(sharings, sharings, sharings, (base, mine, theirs) => {
      const merged = rebased(draft(base), draft(mine), draft(theirs)).sharing;
      for (const side of [mine, theirs]) {
        const { hiddenFrom = [], noLongerShownTo = [] } = newExclusions([base], side) ?? {};
        expect(without(hiddenFrom, merged.hiddenFrom)).toEqual([]);
        expect(without(noLongerShownTo, merged.shownTo)).toEqual(noLongerShownTo);
      }
    }),
    SEEDED,
  );
});

test('merging keeps what the user changed and follows the rest', () => {
  const merged = rebased(draft(), draft({ endDate: DAYS[5] }), draft({ audience: 'crossing', note: 'New' }));
  expect(merged).toEqual(draft({ endDate: DAYS[5], audience: 'crossing', note: 'New' }));
});

test('the fix for an overlap always parts the trips and leaves each a day', () => {
  const day = fc.constantFrom(...DAYS.slice(0, 6));
  const spans = fc.tuple(day, day).map((two) => ({ startDate: two.sort()[0], endDate: two[1] }));
  fc.assert(
    fc.property(spans, spans, (trip, other) => {
      fc.pre(overlaps(trip, other));
      const fix = overlapFix(trip, other);
      if (!fix) return void expect(trip).toEqual(other);
      const [moved, kept] = fix.trip === 'this' ? [trip, other] : [other, trip];
      const after = { ...moved, [fix.field]: fix.day };
      expect(after.startDate <= after.endDate && !overlaps(after, kept)).toBe(true);
    }),
    SEEDED,
  );
});

test('the form tidies typed fields as the server does', () => {
  const typed = draft({ arrivalTime: '2.05 pm', flightNumber: 'tp 541', note: ' Hello ' });
  expect(inputOfDraft(draftSchema.parse(typed))).toMatchObject({
    arrivalTime: '14:05',
    flightNumber: 'TP541',
    note: 'Hello',
  });
});
