import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { formGroup } from './groups';
import { CITY, startTestServer, type TestServer } from './server';

export interface Route {
  name: string;
  method: string;
  path: string;
  access: string | undefined;
  hasBody: boolean;
}

/** The real server, with every route that it registered. */
export async function startWalkableServer() {
  const routes: Route[] = [];
  const server = await startTestServer({
    async beforeRoutes(app) {
      app.addHook('onRoute', ({ method, url, config, schema }) => {
        const path = url.replace(/^\/api/, '');
        if (method !== 'HEAD' && url.startsWith('/api/'))
          routes.push({
            name: `${method} ${path}`,
            method: String(method),
            path,
            access: config?.access,
            hasBody: !!schema?.body,
          });
      });
    },
  });
  return { ...server, routes };
}

const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();
const TRIP = {
  kind: 'trip',
  placeId: CITY.lisbon,
  startDate: '2027-03-10',
  endDate: '2027-03-14',
  audience: 'all',
};
const WINDOW = { windowStart: '2027-06-01', windowEnd: '2027-06-10', lengthDays: 2 };

/** Someone with one of everything. All that only friends or only they may read holds the word "secret". */
export async function personWithEverything(server: TestServer) {
  const owner = await server.member('Olga', CITY.koeln, { birthdayDay: 9, birthdayMonth: 1 });
  const friend = await server.member('Secret friend', CITY.oslo);
  const asker = await server.member('Secret asker', CITY.oslo);
  await server.befriend(owner, friend);
  await owner.ok('PUT', '/me/photo', { base64: picture.toString('base64') });

  const open = await owner.savePlan({ ...TRIP, note: 'secret note', flightNumber: 'ZZ987' });
  const chosen = await owner.trip(CITY.tokyo, '2027-04-01', '2027-04-05', {
    audience: 'selected',
    selectedIds: [friend.id],
  });
  const crossingOnly = await owner.trip(CITY.bangkok, '2027-05-01', '2027-05-05', { audience: 'crossing' });
  const tip = await owner.ok('PUT', `/tips/${randomUUID()}`, {
    placeId: CITY.lisbon,
    venueName: 'Secret café',
    category: 'eat',
  });
  await owner.ok('PUT', '/festivals/sao-joao-2027/mark', { state: 'going' });
  const group = await owner.ok('POST', '/groups', { name: 'Secret group' });
  const sharedGroup = await formGroup(owner);
  const requestIds = [];
  for (const { id, inviteCode } of [group, sharedGroup]) {
    await asker.ok('POST', `/groups/${inviteCode}/join`);
    requestIds.push((await owner.ok('GET', `/groups/${id}/requests`)).requests[0].id);
  }
  const propose = () =>
    owner.ok('POST', '/proposals', { title: 'Secret trip', ...WINDOW, inviteeIds: [friend.id] });
  const proposals = [await propose(), await propose()];
  await owner.ok('POST', `/proposals/${proposals[1].id}/confirm`, {
    startDate: '2027-06-02',
    placeId: CITY.porto,
  });
  const ids = (things) => things.map(({ id }) => id);

  /** What to put in each `:parameter`, by the path's first word and its own name. */
  const parameters = {
    'plans:id': ids([open, chosen, crossingOnly]),
    'tips:id': [tip.id],
    'groups:id': ids([group, sharedGroup]),
    'proposals:id': ids(proposals),
    'festivals:id': ['sao-joao-2027'],
    'places:id': [CITY.lisbon],
    'pages:name': ['help'],
    userId: [owner.id],
    requestId: requestIds,
    handle: [owner.handle],
    code: [group.id.slice(0, 22)],
  };

  const bodies = {
    'POST /auth/code': { email: 'walker@example.test' },
    'POST /auth/verify': { email: owner.email, code: '000000' },
    'POST /auth/platform': { provider: 'apple', identityToken: 'a.b.c', nonce: 'n'.repeat(32) },
    'POST /me/onboarding': {
      displayName: 'Olga',
      handle: owner.handle,
      homePlaceId: CITY.koeln,
      homeSince: '2027-01-01',
      birthdayDay: 1,
      birthdayMonth: 1,
    },
    'PATCH /me': {
      displayName: 'Walker',
      colourPairId: 'navy',
      birthdayDay: 1,
      birthdayMonth: 2,
      alertSwitches: { pings: false },
    },
    'PUT /me/photo': { base64: picture.toString('base64') },
    'POST /purchases': { store: 'local', token: 'receipt' },
    'POST /notifications/read': {
      ids: ids(await owner.alerts('joinRequest')),
      upTo: '2100-01-01T00:00:00.000Z',
    },
    'POST /friends/requests': { handle: owner.handle },
    'PUT /friends/:userId/hide-trips': { hidden: true },
    'POST /pings': { toId: owner.id, presetId: 'meet' },
    'POST /places/match': { text: 'Oslo' },
    'PUT /plans/:id': {
      ...TRIP,
      hiddenFrom: [owner.id],
      note: 'A note',
      flightNumber: 'TP1',
      arrivalTime: '10:00',
      festivalId: 'x',
      baseVersion: 1,
      edit: { chain: tip.id, step: 1 },
      returnPlanId: chosen.id,
    },
    'POST /plans/:id/exclusions': { hiddenFrom: [friend.id], noLongerShownTo: [] },
    'POST /plans/batch': {
      edits: [
        { planId: open.id, input: TRIP, exclusions: { hiddenFrom: [friend.id] } },
        { planId: chosen.id, input: null },
      ],
    },
    'PUT /tips/:id': { placeId: CITY.lisbon, venueName: 'Walker’s', category: 'eat', note: 'Fine' },
    'PUT /shortlist': { placeId: CITY.lisbon, venueName: 'Walker’s', shortlisted: true },
    'PUT /festivals/:id/mark': { state: 'hidden' },
    'POST /groups': { name: 'Walkers' },
    'POST /groups/:id/leave': { successorId: owner.id },
    'POST /proposals': { title: 'Walk', placeId: CITY.porto, ...WINDOW, inviteeIds: [owner.id] },
    'PUT /proposals/:id/unavailability': { dates: ['2027-06-03'] },
    'POST /proposals/:id/confirm': { startDate: '2027-06-02', placeId: CITY.porto },
    'POST /proposals/:id/accept': { audience: 'all', hiddenFrom: [], planId: open.id },
  };

  /** Every address of a route that names this person's things, and a body that passes its schema. */
  function callsTo({ name, path, hasBody }: Route) {
    let paths = [path];
    for (const [token, key] of path.matchAll(/:(\w+)/g)) {
      const values = parameters[`${path.split('/')[1]}:${key}`] ?? parameters[key];
      if (!values) throw new Error(`Give route-walk.ts values for :${key} in ${name}.`);
      paths = paths.flatMap((partial) => values.map((value) => partial.replace(token, value)));
    }
    if (hasBody && !bodies[name]) throw new Error(`Give route-walk.ts a body for ${name}.`);
    return {
      paths,
      body: bodies[name],
      query: { from: '2027-01-01', to: '2027-12-31', placeId: CITY.lisbon, q: 'Oslo' },
    };
  }

  const secrets = ['secret', open.flightNumber, chosen.id, crossingOnly.id, '"birthdayDay":9'];
  return { owner, friend, sharedGroup, openPlanId: open.id, secrets, callsTo };
}
