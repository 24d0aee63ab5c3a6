// The timeline with 0, 5 and 60 made-up friends, long names included: `npm run screenshot:timeline`.
import { addDays, dayOnDevice } from '@timeline/core/days';
import { type Character, FRIENDS, YOU } from '../server/src/demo/cast';
import { befriend, createPerson, savePlan } from '../server/src/testing/remote-people';
import { spawnTestServer } from '../server/src/testing/spawn-test-server';
import { photograph } from './support/photograph';

const LONG: Character = {
  name: 'Maximiliane-Alexandra von Hohenzollern-Sigmaringen',
  home: 'San Cristóbal de las Casas',
  trips: [
    ['Lisbon', 4, 2],
    ['Santa Cruz de Tenerife', 9, 9],
    ['Villingen-Schwenningen', 20, 1],
  ],
};
const CAST = [
  LONG,
  ...FRIENDS,
  ...FRIENDS.slice(-19).map((friend) => ({ ...friend, name: `${friend.name}-Lee` })),
];

const server = await spawnTestServer();
const dayIn = (days: number) => addDays(dayOnDevice(new Date()), days);

async function join({ name, home, trips, move }: Character) {
  const person = await createPerson(server, { name, home });
  for (const [city, startsIn, days] of trips)
    await savePlan(person, { city, startDate: dayIn(startsIn), endDate: dayIn(startsIn + days - 1) });
  if (move) await savePlan(person, { kind: 'chapter', city: move[0], startDate: dayIn(move[1]) });
  return person;
}

try {
  const viewer = await join(YOU);
  let friends = 0;
  for (const count of [0, 5, 60]) {
    for (; friends < count; friends++) await befriend(viewer, await join(CAST[friends]));
    await photograph(server, viewer, ['/'], {
      folder: `test-results/screens/${count}-friends`,
      async prepare(page) {
        await page.getByTestId('own-row').waitFor();
        // The circle's alerts arrive as a toast over the header.
        await page.waitForTimeout(1_000);
        await page.reload();
        await page.getByTestId('own-row').waitFor();
      },
    });
  }
} finally {
  await server.stop();
}
