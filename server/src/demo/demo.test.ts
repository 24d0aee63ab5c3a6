import { comingGetTogethers } from '@timeline/core/timeline/get-togethers';
import { expect, onTestFinished, test } from 'vitest';
import { CITY, startTestServer } from '../testing/server';
import { YOU } from './cast';
import { addressOf, seedDemo } from './seed';

test('the demo opens on crossings of both levels, agreed tips and a group', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await seedDemo(server.app, server.services, '2027-01-04');

  const you = await server.signIn(addressOf(YOU));
  const timeline = await you.ok('GET', '/timeline?from=2027-01-01&to=2027-12-31');
  expect(timeline.rows).toHaveLength(41);
  expect(comingGetTogethers(timeline, '2027-01-04').slice(0, 2)).toMatchObject([
    { level: 'city', startDate: '2027-01-07', place: { name: 'Lisbon' } },
    { level: 'country', place: { countryCode: 'PT' } },
  ]);
  const { venues } = await you.ok('GET', `/tips?placeId=${CITY.lisbon}`);
  expect(venues.filter(({ agreed }) => agreed)).toHaveLength(3);
  expect((await you.ok('GET', '/groups')).groups[0].members).toHaveLength(6);
});
