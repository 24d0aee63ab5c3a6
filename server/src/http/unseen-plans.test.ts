import { randomUUID } from 'node:crypto';
import { addDays } from '@timeline/core/days';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dice } from '../testing/dice';
import { admit } from '../testing/groups';
import { FEW_CITIES, randomDetails } from '../testing/random-life';
import { personWithEverything, startWalkableServer } from '../testing/route-walk';

// hidden-plans.test.ts changes one unseen plan among seen ones. Here the viewer sees none of the owner's plans, so
// not even making, moving or deleting one may show, on any route that exists now or is added later.

let server;
beforeAll(async () => (server = await startWalkableServer()));
afterAll(() => server.close());

const NOBODY = { hiddenFrom: [], shownTo: [] };

/** Each gives a viewer, and what keeps a plan from them. */
const VIEWERS = {
  'a friend behind the hide switch': async ({ owner, friend }) => {
    await owner.put(`/friends/${friend.id}/hide-trips`, { hidden: true });
    return { viewer: friend, closed: NOBODY };
  },
  'a friend hidden from each plan': async ({ friend }) => ({
    viewer: friend,
    closed: { hiddenFrom: [friend.id], shownTo: [friend.id] },
  }),
  'a friend who is in no audience': async ({ friend }) => ({
    viewer: friend,
    closed: { ...NOBODY, audience: 'selected', selectedIds: [], groupIds: [] },
  }),
  'a friend who hides from crossing-only plans': async ({ owner, friend }) => {
    await friend.put(`/friends/${owner.id}/hide-trips`, { hidden: true });
    return { viewer: friend, closed: { ...NOBODY, audience: 'crossing' } };
  },
  'a group member who is no friend': async () => ({
    viewer: await server.member('Walker', FEW_CITIES[0]),
    closed: { ...NOBODY, audience: 'selected' },
  }),
};

test.each(Object.keys(VIEWERS))('nothing done with plans changes a byte for %s', async (who) => {
  const roll = dice(5);
  const scene = await personWithEverything(server);
  const { owner, sharedGroup, callsTo } = scene;
  const { viewer, closed } = await VIEWERS[who](scene);
  await admit(owner, sharedGroup, viewer);
  const ownPlans = async () => (await owner.get('/plans')).plans;
  for (const plan of await ownPlans()) await owner.savePlan({ ...plan, ...closed });
  await viewer.trip(FEW_CITIES[0], '2027-03-01', '2027-03-20');
  await viewer.trip(FEW_CITIES[2], '2027-03-21', '2027-06-10', { audience: 'crossing' });

  const reads = server.routes
    .filter(({ method }) => method === 'GET')
    .flatMap((route) => {
      const { paths, query } = callsTo(route);
      return paths.map((path) => `${path}?${new URLSearchParams(query)}`);
    });
  async function received() {
    const answers = {};
    for (const path of reads) {
      const { status, headers, text } = await viewer.call('GET', path);
      answers[path] = `${status} ${headers.get('etag')} ${text}`;
    }
    return answers;
  }
  const before = await received();

  const hidden = () => ({ ...randomDetails(roll, [viewer.id], [sharedGroup.id]), ...closed });
  for (const { id } of (await owner.get('/proposals')).proposals)
    await owner.call('POST', `/proposals/${id}/accept`, hidden());
  let changes = 0;
  for (let step = 1; step <= 30; step++) {
    const { id } = roll.pick(await ownPlans());
    const startDate = addDays('2027-03-01', roll.below(60));
    const kind = roll.pick(['trip', 'festival', 'chapter']);
    const plan = {
      kind,
      startDate,
      endDate: addDays(startDate, 3),
      festivalId: 'sao-joao-2027',
      ...hidden(),
    };
    const [method, path, body] = roll.pick([
      ['PUT', `/plans/${randomUUID()}`, plan],
      ['PUT', `/plans/${id}`, plan],
      ['POST', '/plans/batch', { edits: [{ planId: randomUUID(), input: plan }] }],
      ['DELETE', `/plans/${id}`],
    ]);
    if ((await owner.call(method, path, body)).ok) changes++;
    if (step % 6 === 0) expect(await received()).toEqual(before);
  }
  expect(changes).toBeGreaterThan(10);

  await owner.put(`/friends/${viewer.id}/hide-trips`, { hidden: false });
  await owner.trip(FEW_CITIES[0], '2027-11-01', '2027-11-02');
  expect(await received(), 'an open plan does show').not.toEqual(before);
});
