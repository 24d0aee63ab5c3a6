// The timeline with 0, 5 and 60 made-up friends, long names included, and the README's: `npm run screenshot:timeline`.
import { addDays, dayOnDevice } from '@timeline/core/days';
import { FREE_COLOUR_PAIR_IDS } from '@timeline/core/people/colour-pairs';
import { type Character, FRIENDS, YOU } from '../server/src/demo/cast';
import { befriend, createPerson, type RemotePerson, savePlan } from '../server/src/testing/remote-people';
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
/** Further friends, each with one character's first name and another's surname and plans. */
const NAMESAKES = FRIENDS.slice(0, 19).map(({ name }, at) => {
  const other = FRIENDS.at(-1 - at)!;
  return { ...other, name: other.name.replace(/\S+/, name.split(' ')[0]) };
});
const CAST = [LONG, ...FRIENDS, ...NAMESAKES];
const UNREAD_ALERTS = 2;

const server = await spawnTestServer();
const dayIn = (days: number) => addDays(dayOnDevice(new Date()), days);

async function join({ name, home, trips, move }: Character, colour = 0) {
  const person = await createPerson(server, { name, home });
  await person.ok('PATCH', '/me', {
    colourPairId: FREE_COLOUR_PAIR_IDS[colour % FREE_COLOUR_PAIR_IDS.length],
  });
  for (const [city, startsIn, days] of trips)
    await savePlan(person, { city, startDate: dayIn(startsIn), endDate: dayIn(startsIn + days - 1) });
  if (move) await savePlan(person, { kind: 'chapter', city: move[0], startDate: dayIn(move[1]) });
  return person;
}

async function photographCircle(viewer: RemotePerson, name: string) {
  // Alerts that are still to be announced would arrive as a toast.
  await viewer.post('/notifications/announcements', {});
  const { notifications: alerts } = await viewer.get('/notifications');
  if (alerts.length > UNREAD_ALERTS)
    await viewer.post('/notifications/read', { upTo: alerts[UNREAD_ALERTS].createdAt });
  await photograph(server, viewer, ['/'], {
    folder: `test-results/screens/${name}`,
    deviceScaleFactor: 2,
    prepare: (page) => page.getByTestId('own-row').waitFor(),
  });
}

try {
  const viewer = await join(YOU);
  const friends: RemotePerson[] = [];
  for (const count of [0, 5, 60]) {
    for (const character of CAST.slice(friends.length, count)) {
      friends.push(await join(character, friends.length));
      await befriend(viewer, friends.at(-1)!);
    }
    await photographCircle(viewer, `${count}-friends`);
  }
  const another = await join(YOU);
  await befriend(another, ...friends.slice(1, 10));
  await photographCircle(another, 'readme');
} finally {
  await server.stop();
}
