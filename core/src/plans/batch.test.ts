import { expect, test, vi } from 'vitest';
import { LIMITS } from '../limits';
import { conflict } from '../refusal';
import { withEditsApplied } from './batch';

test('a run full of late refusals is tried a bounded number of times, and no earlier version lands alone', () => {
  const ids = Array.from({ length: LIMITS.planBatch / 2 - 1 }, (_, at) => `plan ${at}`);
  const edit = (note) => (planId) => ({ planId, input: { note } });
  const edits = [...ids.map(edit('fine')), ...ids.map(edit('refused')), edit('fine')('bystander')];
  const save = vi.fn((plans, { note }, { planId }) => {
    if (note === 'refused') throw conflict('trip_overlap', 'It overlaps.');
    return [...plans, { id: planId }];
  });

  const { plans, refusals } = withEditsApplied([], edits, save, '2027-01-04T12:00:00Z');
  expect(plans).toEqual([{ id: 'bystander' }]);
  expect(refusals.size).toBe(edits.length - 1);
  expect(save.mock.calls.length).toBeLessThanOrEqual(4 * LIMITS.planBatch);
});
