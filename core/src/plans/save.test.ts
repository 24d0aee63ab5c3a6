import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../days';
import { Refusal } from '../refusal';
import { withExclusions, withPlanDeleted, withPlanSaved } from './save';
import { planInputSchema } from './schemas';

const save = (plans, id, input, returnPlanId = `${id}-back`) =>
  withPlanSaved(
    plans,
    { audience: 'all', ...input },
    { id, ownerId: 'me', countryCode: 'XX', now: 'now', returnPlanId, cityName: (name) => name },
  );
const chapter = (plans, placeId, startDate, endDate?, more?) =>
  save(plans, placeId, { kind: 'chapter', placeId, startDate, endDate, ...more });
const trip = (plans, placeId, startDate, endDate, more?) =>
  save(plans, placeId, { kind: 'trip', placeId, startDate, endDate, ...more });
const outline = (plans) => plans.map((plan) => `${plan.placeId} ${plan.startDate} ${plan.endDate}`);
const refusal = (code, more = {}) =>
  expect.objectContaining({ body: expect.objectContaining({ code, ...more }) });

const home = chapter([], 'Köln', '2026-01-01', null, {
  audience: 'selected',
  selectedIds: ['ben'],
  hiddenFrom: ['eve'],
  note: 'Home',
});

describe('trips', () => {
  test('may last 90 days and no more', () => {
    expect(trip(home, 'Lima', '2027-01-01', '2027-03-31')).toHaveLength(2);
    expect(() => trip(home, 'Lima', '2027-01-01', '2027-04-01')).toThrow(refusal('trip_too_long'));
  });

  test('need an end on or after their start', () => {
    expect(() => trip(home, 'Lima', '2027-01-02', '2027-01-01')).toThrow(refusal('end_before_start'));
    expect(() => trip(home, 'Lima', '2027-01-02', null)).toThrow(refusal('end_date_needed'));
  });

  test('may not share a day, and the refusal names the other', () => {
    const plans = trip(home, 'Lisbon', '2027-03-10', '2027-03-14');
    const overlap = refusal('trip_overlap', {
      planId: 'Lisbon',
      message: expect.stringContaining('Lisbon, Wed 10 – Sun 14 Mar'),
    });
    expect(() => trip(plans, 'Porto', '2027-03-14', '2027-03-17', { kind: 'festival' })).toThrow(overlap);
    expect(trip(plans, 'Porto', '2027-03-15', '2027-03-17')).toHaveLength(3);
    expect(trip(plans, 'Lisbon', '2027-03-11', '2027-03-15')).toHaveLength(2);
  });
});

describe('chapters', () => {
  const abroad = chapter(home, 'Oslo', '2027-02-01', '2027-07-31');

  test('a new one cuts the one before, and deleting it extends that again', () => {
    const moved = chapter(home, 'Oslo', '2027-03-01');
    expect(outline(moved)).toEqual(['Köln 2026-01-01 2027-02-28', 'Oslo 2027-03-01 null']);
    expect(withPlanDeleted(moved, 'Oslo')).toEqual(home);
  });

  test('two cannot start together, and the only one cannot go', () => {
    expect(() => chapter(home, 'Oslo', '2026-01-01')).toThrow(refusal('chapter_same_start'));
    expect(() => withPlanDeleted(home, 'Köln')).toThrow(refusal('only_chapter'));
    expect(() => trip(home, 'Köln', '2026-01-01', '2026-01-05')).toThrow(refusal('only_chapter'));
  });

  test('an end date makes a return chapter with the old home’s audience', () => {
    expect(outline(abroad)).toEqual([
      'Köln 2026-01-01 2027-01-31',
      'Oslo 2027-02-01 2027-07-31',
      'Köln 2027-08-01 null',
    ]);
    expect(abroad[2]).toMatchObject({
      audience: 'selected',
      selectedIds: ['ben'],
      hiddenFrom: ['eve'],
      note: null,
      version: 1,
    });
  });

  test('a new end date moves the return, and no end date leaves it alone', () => {
    expect(chapter(abroad, 'Oslo', '2027-02-01', '2027-09-30')[2]).toMatchObject({
      id: 'Oslo-back',
      startDate: '2027-10-01',
      version: 2,
    });
    expect(chapter(abroad, 'Oslo', '2027-02-01', '2027-05-31')).toHaveLength(3);
    expect(chapter(abroad, 'Oslo', '2027-02-01', null, { note: 'Cold' })[2]).toBe(abroad[2]);
  });

  test('an end date is refused with no earlier home, or into a chapter that the user entered', () => {
    const later = chapter(abroad, 'Rome', '2027-10-01');
    expect(() => chapter(home, 'Oslo', '2025-01-01', '2025-06-01')).toThrow(refusal('no_previous_home'));
    expect(() => chapter(later, 'Oslo', '2027-02-01', '2027-10-01')).toThrow(
      refusal('chapter_overlap', { planId: 'Rome' }),
    );
    expect(chapter(later, 'Oslo', '2027-02-01', '2027-09-30').map((plan) => plan.id)).toEqual([
      'Köln',
      'Oslo',
      'Rome',
    ]);
  });

  test('moved past another home, a chapter returns to that home', () => {
    const later = chapter(abroad, 'Rome', '2027-10-01', null, { hiddenFrom: ['max'] });
    expect(chapter(later, 'Oslo', '2028-02-01', '2028-07-31').at(-1)).toMatchObject({
      id: 'Oslo-back',
      placeId: 'Rome',
      hiddenFrom: ['max'],
    });
  });
});

test('a stale edit is refused unless it changes nothing', () => {
  const plans = trip(home, 'Lisbon', '2027-03-10', '2027-03-14');
  expect(trip(plans, 'Lisbon', '2027-03-10', '2027-03-14', { baseVersion: 0 })).toEqual(plans);
  const hidden = [home[0], withExclusions(plans[1], { hiddenFrom: ['eve'] }, 'later')];
  expect(() => trip(hidden, 'Lisbon', '2027-03-10', '2027-03-15', { baseVersion: 1 })).toThrow(
    refusal('stale_edit'),
  );
});

test('after any saves, chapters tile time, trips stay apart, and saving again changes nothing', () => {
  const steps = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    kind: fc.constantFrom('trip', 'chapter', 'chapter'),
    placeId: fc.constantFrom('Oslo', 'Rome'),
    start: fc.nat(20),
    length: fc.option(fc.nat(6), { freq: 3 }),
  });
  fc.assert(
    fc.property(fc.array(steps, { minLength: 4, maxLength: 14 }), (edits) => {
      let plans = home;
      for (const [step, { id, start, length, ...rest }] of edits.entries()) {
        const startDate = addDays('2027-01-01', start);
        const input = { ...rest, startDate, endDate: length === null ? null : addDays(startDate, length) };
        const otherTrips = (all) => all.filter((plan) => plan.kind === 'trip' && plan.id !== id);
        const before = plans;
        try {
          plans = save(plans, id, input, `back${step}`);
        } catch (error) {
          if (error instanceof Refusal) continue;
          throw error;
        }
        expect(save(plans, id, input, 'unused')).toEqual(plans);
        expect(otherTrips(plans)).toEqual(otherTrips(before));
        if (input.endDate) expect(plans.find((plan) => plan.id === id).endDate).toBe(input.endDate);
        const chapters = plans.filter((plan) => plan.kind === 'chapter');
        expect(chapters.map((plan) => plan.endDate && addDays(plan.endDate, 1))).toEqual([
          ...chapters.slice(1).map((plan) => plan.startDate),
          null,
        ]);
        expect(chapters.filter((plan) => plan.endDate && plan.endDate < plan.startDate)).toEqual([]);
        const trips = plans.filter((plan) => plan.kind === 'trip');
        expect(trips.slice(1).filter((plan, at) => plan.startDate <= trips[at].endDate)).toEqual([]);
      }
    }),
    { seed: 20270106, numRuns: 500 },
  );
});

describe('typed details', () => {
  const parse = (field, typed) =>
    planInputSchema.safeParse({
      kind: 'trip',
      placeId: '1',
      startDate: '2027-01-01',
      audience: 'all',
      [field]: typed,
    }).data?.[field];

  test.each([
    ...['tp 541', 'TP541', ' tp-541 ', 'ＴＰ５４１'].map((typed) => ['flightNumber', typed, 'TP541']),
    ['flightNumber', 'u2 8711', 'U28711'],
    ['flightNumber', 'the early one', undefined],
    ...['14:05', '1405', '14.05', '14h05', '2:05 pm', '2.05P.M.', '14:05:00'].map((typed) => [
      'arrivalTime',
      typed,
      '14:05',
    ]),
    ['arrivalTime', '12 am', '00:00'],
    ['arrivalTime', '905', '09:05'],
    ['arrivalTime', '24:00', undefined],
    ['arrivalTime', '14:05 am', undefined],
    ['note', '👨‍👩‍👧‍👦'.repeat(200), '👨‍👩‍👧‍👦'.repeat(200)],
    ['note', 'x'.repeat(201), undefined],
    ['note', 'nul\0', undefined],
    ['startDate', '2027-02-29', undefined],
  ])('%s, case %#', (field, typed, stored) => {
    expect(parse(field, typed)).toBe(stored);
  });
});
