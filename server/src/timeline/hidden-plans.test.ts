import { afterAll, beforeAll, expect, test } from 'vitest';
import { formGroup } from '../testing/groups';
import { dice } from '../testing/dice';
import { FEW_CITIES, randomDetails, randomStep } from '../testing/random-life';
import { startTestServer } from '../testing/server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const RANGE = 'from=2027-01-01&to=2027-12-31';

/** Every response about other people that the viewer can ask for. Around and profiles are drawn from these. */
async function everythingReceived(viewer, owner, planIds, { group, proposal }) {
  const paths = [
    `/timeline?${RANGE}`,
    '/timeline?from=2027-03-13&to=2027-03-14',
    `/friends/${owner.id}/view-of-me?${RANGE}`,
    '/friends',
    '/notifications',
    '/plans',
    '/groups',
    `/groups/${group.id}`,
    `/groups/${group.id}/timeline?${RANGE}`,
    '/proposals',
    `/proposals/${proposal.id}`,
    '/festivals',
    ...planIds.map((id) => `/plans/${id}`),
  ];
  const answers = await Promise.all(paths.map((path) => viewer.call('GET', path)));
  return Object.fromEntries(
    answers.map(({ status, text, headers }, at) => [paths[at], `${status} ${headers.get('etag')} ${text}`]),
  );
}

/** Gives the owner a plan from a group trip and one for a festival, both of which the viewer knows about. */
async function planTogether(owner, viewer) {
  const days = { windowStart: '2027-06-01', windowEnd: '2027-06-10', lengthDays: 2 };
  const proposal = await owner.ok('POST', '/proposals', { title: 'Surf', ...days, inviteeIds: [viewer.id] });
  await owner.ok('POST', `/proposals/${proposal.id}/confirm`, {
    startDate: '2027-06-04',
    placeId: FEW_CITIES[0],
  });
  await owner.ok('POST', `/proposals/${proposal.id}/accept`, { audience: 'all' });
  await owner.ok('PUT', '/festivals/sao-joao-2027/mark', { state: 'going' });
  await owner.trip(FEW_CITIES[1], '2027-06-23', '2027-06-24', {
    kind: 'festival',
    festivalId: 'sao-joao-2027',
  });
  return proposal;
}

test.each([1, 2, 3])(
  'changing a plan that someone cannot see changes no byte that they receive (seed %i)',
  async (seed) => {
    const roll = dice(seed);
    const people = [];
    for (const name of ['Viewer', 'Owner', 'Third'])
      people.push(await server.member(name, roll.pick(FEW_CITIES)));
    const [viewer, owner, third] = people;
    await server.befriend(owner, viewer, third);
    const group = await formGroup(owner, viewer, third);
    for (const day of [10, 18, 26])
      await owner.trip(roll.pick(FEW_CITIES), `2027-03-${day}`, `2027-03-${day + 3}`);
    for (let step = 0; step < 50; step++) await randomStep(roll, people, [group.id]);
    await owner.call('DELETE', `/friends/${viewer.id}/block`);
    await viewer.call('DELETE', `/friends/${owner.id}/block`);
    await server.befriend(owner, viewer);
    await owner.ok('PUT', `/friends/${viewer.id}/hide-trips`, { hidden: false });
    const shared = { group, proposal: await planTogether(owner, viewer) };

    const unseenDetails = () => {
      const details = randomDetails(roll, [viewer.id, third.id], [group.id]);
      return roll.pick([
        { ...details, hiddenFrom: [viewer.id] },
        { ...details, audience: 'selected', selectedIds: [third.id], groupIds: [] },
        // The viewer never goes to Japan.
        { ...details, audience: 'crossing', placeId: '1850147' },
      ]);
    };

    const { plans } = await owner.ok('GET', '/plans');
    const planIds = plans.map(({ id }) => id);
    expect(plans.length).toBeGreaterThan(2);
    for (const plan of plans) {
      await owner.savePlan({ ...plan, ...unseenDetails() });
      const before = await everythingReceived(viewer, owner, planIds, shared);
      expect(before[`/plans/${plan.id}`]).toMatch(/^404/);
      for (const [path, received] of Object.entries(before))
        if (!path.startsWith('/plans/')) expect(received).toMatch(/^200/);
      for (let change = 0; change < 3; change++) {
        await owner.savePlan({ ...plan, ...unseenDetails() });
        expect(await everythingReceived(viewer, owner, planIds, shared)).toEqual(before);
      }
      await owner.savePlan(plan);
    }
  },
);
