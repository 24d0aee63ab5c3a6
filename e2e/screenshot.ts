// Pictures of routes, seen by someone with three made-up friends: `npm run screenshot -- / /friends`.
import { parseArgs } from 'node:util';
import { addDays, dayOnDevice } from '@timeline/core/days';
import { befriend, createPerson, savePlan } from '../server/src/testing/remote-people';
import { spawnTestServer } from '../server/src/testing/spawn-test-server';
import { photograph } from './support/photograph';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'signed-out': { type: 'boolean' }, out: { type: 'string' } },
});

const CIRCLE = [
  { name: 'Ana Ribeiro', home: 'Köln', city: 'Lisbon', startsIn: 9 },
  { name: 'Ben Okafor', home: 'Copenhagen', city: 'Lisbon', startsIn: 7 },
  { name: 'Chloé Martin', home: 'Köln', city: 'Bangkok', startsIn: 3 },
  { name: 'Daisuke Yamamoto-Richardson', home: 'Oslo', city: 'Porto', startsIn: 11 },
];

const server = await spawnTestServer();
try {
  const people = [];
  for (const { name, home, city, startsIn } of CIRCLE) {
    const person = await createPerson(server, { name, home });
    const startDate = addDays(dayOnDevice(new Date()), startsIn);
    await savePlan(person, { city, startDate, endDate: addDays(startDate, 5) });
    people.push(person);
  }
  const [viewer, ...friends] = people;
  await befriend(viewer, ...friends);
  const routes = positionals.length > 0 ? positionals : ['/'];
  await photograph(server, values['signed-out'] ? null : viewer, routes, { folder: values.out });
} finally {
  await server.stop();
}
