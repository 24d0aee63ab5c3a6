import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ALL_TIME, covers, mergeSpans } from '../spans';
import { sightOn, truePlanOn } from '../testing/day-by-day';
import { DAYS, planDetails, RANGE, SEEDED, worlds } from '../testing/worlds';
import { seenPlan } from './seen-plan';
import { ownSegments, reversed, sightOf } from './sight';
import { staysOf, staysWithin } from './stays';

const see = ({ viewerPlans, ownerPlans, bond }, range = RANGE, tab?) =>
  sightOf(staysOf(viewerPlans, range), staysOf(ownerPlans, range), bond, tab);

function onDay({ segments, crossings }, day) {
  const covering = segments.filter((segment) => covers(segment, day));
  const crossed = crossings.filter(({ spans }) => spans.some((span) => covers(span, day)));
  if (covering.length > 1 || crossed.length > 1) throw new Error(`Two answers for ${day}`);
  const { startDate, endDate, ...seen } = covering[0] ?? {};
  const { id, spans, ...crossing } = crossed[0] ?? {};
  return { seen: covering[0] && seen, crossing: crossed[0] && crossing };
}

test('intervals give the same sight and crossings as the rules read day by day', () => {
  const met = new Set();
  fc.assert(
    fc.property(worlds, fc.nat(), (world, pick) => {
      const tab = pick % 3 === 0 ? world.bond.sharedGroupIds[0] : undefined;
      const sight = see(world, RANGE, tab);
      expect(DAYS.map((day) => onDay(sight, day))).toEqual(DAYS.map((day) => sightOn(world, day, tab)));
      for (const { level, spans, bothHome } of sight.crossings)
        met.add(`${level} ${bothHome} ${spans.length > 1}`);
    }),
    SEEDED,
  );
  expect(met.size, 'the worlds hold every sort of crossing').toBe(8);
});

test('a person’s own row is their true location', () => {
  fc.assert(
    fc.property(worlds, ({ ownerPlans }) => {
      const segments = ownSegments(staysOf(ownerPlans, RANGE));
      expect(DAYS.map((day) => segments.find((segment) => covers(segment, day))?.planId)).toEqual(
        DAYS.map((day) => truePlanOn(ownerPlans, day)?.id),
      );
    }),
    SEEDED,
  );
});

test('both friends get the same crossings, in the fewest spans', () => {
  fc.assert(
    fc.property(worlds, (world) => {
      const spansById = ({ crossings }) => Object.fromEntries(crossings.map(({ id, spans }) => [id, spans]));
      const mine = spansById(see(world));
      const back = {
        viewerPlans: world.ownerPlans,
        ownerPlans: world.viewerPlans,
        bond: reversed(world.bond),
      };
      expect(spansById(see(back))).toEqual(mine);
      for (const spans of Object.values(mine)) expect(spans).toEqual(mergeSpans(spans));
    }),
    SEEDED,
  );
});

test('changing a plan that the viewer cannot see, other than its kind and dates, changes nothing they get', () => {
  const received = (world) => {
    const sight = see(world, ALL_TIME);
    const tabs = world.bond.sharedGroupIds.map((tab) => see(world, ALL_TIME, tab));
    return { sight, tabs, plans: world.ownerPlans.map((plan) => seenPlan(plan, sight.segments, world.bond)) };
  };
  let compared = 0;
  fc.assert(
    fc.property(worlds, planDetails('viewer'), (world, details) => {
      const before = received(world);
      world.ownerPlans.forEach((plan, at) => {
        // A chapter wholly under trips has no day to show, yet is open: it still makes a trip there read as home.
        const isShut = (candidate) =>
          !sightOn({ ...world, viewerPlans: [], ownerPlans: [candidate] }, plan.startDate).seen;
        const changed = { ...plan, ...details };
        const after = received({ ...world, ownerPlans: world.ownerPlans.with(at, changed) });
        if (before.plans[at] || after.plans[at] || !isShut(plan) || !isShut(changed)) return;
        compared++;
        expect(JSON.stringify(after)).toBe(JSON.stringify(before));
      });
    }),
    SEEDED,
  );
  expect(compared).toBeGreaterThan(500);
});

test('stays cut from all time are the stays of that range', () => {
  const day = fc.constantFrom(...DAYS);
  fc.assert(
    fc.property(worlds, day, day, ({ ownerPlans }, one, other) => {
      const [startDate, endDate] = [one, other].sort();
      const range = { startDate, endDate };
      expect(staysWithin(staysOf(ownerPlans, ALL_TIME), range)).toEqual(staysOf(ownerPlans, range));
    }),
    SEEDED,
  );
});
