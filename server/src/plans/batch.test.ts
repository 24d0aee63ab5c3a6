import { randomUUID } from 'node:crypto';
import { addDays } from '@timeline/core/days';
import { plansWithChanges } from '@timeline/core/offline/overlay';
import { basisOf, changeOf } from '@timeline/core/offline/plan-basis';
import { changesInForce, withChangeQueued } from '@timeline/core/offline/queue';
import { draftOfInput } from '@timeline/core/plans/draft';
import { outlookOf } from '@timeline/core/plans/outlook';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { CITY, startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const march = (first, last?) => ({
  startDate: addDays('2027-02-28', first),
  endDate: last === undefined ? null : addDays('2027-02-28', last),
});
const save = (planId, placeId, days, more = {}) => ({
  planId,
  input: { kind: 'trip', audience: 'all', placeId, ...days, ...more },
});
const send = async (member, ...edits) =>
  (await member.ok('POST', '/plans/batch', { edits })).refusals.map((refusal) => refusal?.code ?? null);
const plansOf = async (member) => (await member.ok('GET', '/plans')).plans;

async function friends(bensHome = CITY.oslo) {
  const [ana, ben] = [await server.member('Ana'), await server.member('Ben', bensHome)];
  await server.befriend(ana, ben);
  return { ana, ben };
}

test('two trips swap their dates', async () => {
  const { ana } = await friends();
  const lisbon = await ana.savePlan({ placeId: CITY.lisbon, ...march(1, 3) });
  const porto = await ana.savePlan({ placeId: CITY.porto, ...march(5, 7) });
  await send(
    ana,
    save(lisbon.id, CITY.lisbon, march(20, 22)),
    save(porto.id, CITY.porto, march(1, 3)),
    save(lisbon.id, CITY.lisbon, march(5, 7)),
  );
  expect((await plansOf(ana)).slice(1)).toMatchObject([{ id: porto.id }, { id: lisbon.id, ...march(5, 7) }]);
});

test('home days that are bare only between two edits alert nobody', async () => {
  const { ana, ben } = await friends();
  const lisbon = await ana.savePlan({ placeId: CITY.lisbon, ...march(1, 9) });
  await ben.savePlan({ placeId: CITY.koeln, ...march(5, 6), audience: 'crossing' });
  await send(
    ana,
    save(lisbon.id, CITY.lisbon, march(1, 3)),
    save(randomUUID(), CITY.porto, march(4, 9), { hiddenFrom: [ben.id] }),
  );
  expect(await ben.alerts()).toEqual([]);
});

test('when a plan’s last save is refused, its earlier open one does not land', async () => {
  const { ana, ben } = await friends(CITY.lisbon);
  await ana.savePlan({ placeId: CITY.london, ...march(10, 12) });
  const id = randomUUID();
  const refusals = await send(
    ana,
    save(id, CITY.lisbon, march(1, 3)),
    save(randomUUID(), CITY.tokyo, march(20, 22)),
    save(id, CITY.lisbon, march(9, 11), { hiddenFrom: [ben.id] }),
  );
  expect(refusals).toEqual(['trip_overlap', null, 'trip_overlap']);
  expect((await plansOf(ana)).map(({ placeId }) => placeId)).toEqual([CITY.koeln, CITY.london, CITY.tokyo]);
  expect(await ben.alerts()).toEqual([]);
});

test('a stale save adds its exclusions, undoes none and brings nothing back', async () => {
  const { ana, ben } = await friends();
  const cleo = randomUUID();
  const trip = await ana.savePlan({ placeId: CITY.lisbon, ...march(1, 3) });
  await ana.savePlan({ ...trip, hiddenFrom: [cleo] });
  const gone = await ana.savePlan({ placeId: CITY.porto, ...march(5, 7) });
  await ana.ok('DELETE', `/plans/${gone.id}`);
  const refusals = await send(
    ana,
    { ...save(trip.id, CITY.lisbon, march(1, 4), { baseVersion: 1 }), exclusions: { hiddenFrom: [ben.id] } },
    save(gone.id, CITY.porto, march(5, 8), { baseVersion: 0 }),
  );
  expect(refusals).toEqual(['stale_edit', 'not_found']);
  expect((await plansOf(ana)).slice(1)).toMatchObject([{ ...march(1, 3), hiddenFrom: [cleo, ben.id] }]);
});

test('someone else’s plan cannot be saved, hidden, deleted or taken for a return', async () => {
  const { ana, ben } = await friends();
  const { id } = await ben.savePlan({ placeId: CITY.lisbon, ...march(1, 3) });
  const before = await plansOf(ben);
  const refusals = await send(
    ana,
    { ...save(id, CITY.porto, march(1, 3)), exclusions: { hiddenFrom: [ana.id] } },
    { planId: id, input: null },
    save(randomUUID(), CITY.tokyo, march(5, 9), { kind: 'chapter', returnPlanId: id }),
  );
  expect(refusals).toEqual(['not_found', null, null]);
  expect(await plansOf(ben)).toEqual(before);
});

const steps = fc.record({
  target: fc.nat(5),
  deletes: fc.nat(5).map((n) => n === 0),
  kind: fc.constantFrom('trip', 'trip', 'chapter'),
  placeId: fc.constantFrom(CITY.lisbon, CITY.oslo),
  start: fc.nat(20),
  length: fc.option(fc.nat(5), { freq: 3 }),
  audience: fc.constantFrom('all', 'crossing'),
  /** The queue so far reaches the server here, but its answer is lost. */
  lostAnswer: fc.nat(3).map((n) => n === 0),
});
const content = (plans) =>
  plans.map(({ version, updatedAt, ...plan }) => plan).sort((a, b) => a.id.localeCompare(b.id));

test('whatever the editor accepts offline syncs to just what it showed, through lost answers and repeats', async () => {
  const places = Object.fromEntries(
    await Promise.all(
      [CITY.lisbon, CITY.oslo].map(async (id) => [
        id,
        await (await server.member('Any')).ok('GET', `/places/${id}`),
      ]),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { minLength: 6, maxLength: 16 }), async (run) => {
      const ana = await server.member('Ana');
      const synced = await ana.ok('GET', '/plans');
      let queue = [];
      const shown = () => plansWithChanges(synced, changesInForce(queue), ana.id);
      const sync = () => send(ana, ...changesInForce(queue).map((change) => ({ input: null, ...change })));

      for (const { target, deletes, placeId, start, length, lostAnswer, ...fields } of run) {
        const own = shown();
        const planId = own.plans[target]?.id ?? randomUUID();
        const days = march(start, length === null ? undefined : start + length);
        const edit = changeOf(
          basisOf(own, queue, planId, randomUUID),
          draftOfInput({ ...fields, ...days }, places[placeId]),
        );
        const isLastHome = !own.plans.some((plan) => plan.kind === 'chapter' && plan.id !== planId);
        if (deletes ? isLastHome : outlookOf(own, edit, ana.id).refusal) continue;
        const change = deletes ? { kind: 'deletePlan', planId, place: places[placeId] } : edit;
        queue = withChangeQueued(queue, change, randomUUID(), 0);
        if (lostAnswer) await sync();
      }
      fc.pre(queue.length > 0);
      await sync();
      await sync();
      expect(content(await plansOf(ana))).toEqual(content(shown().plans));
    }),
    { seed: 20270106, numRuns: 100, endOnFailure: true },
  );
});
