import { afterAll, beforeAll, expect, test } from 'vitest';
import { formGroup } from '../testing/groups';
import { CITY, startTestServer } from '../testing/server';
import { readFestivalFile } from './festival-file';
import { storeFestivals } from './import';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const listed = async (person, query = '') => (await person.ok('GET', `/festivals${query}`)).festivals;
const one = async (person, id) => (await listed(person)).find((festival) => festival.id === id);
const mark = (person, id, state) => person.call('PUT', `/festivals/${id}/mark`, { state });
const read = (entries) => readFestivalFile(server.services.gazetteer, JSON.stringify(entries));
const LANTERNS = {
  name: 'Lantern week',
  city: 'Porto, Portugal',
  startDate: '2029-05-01',
  endDate: '2029-05-03',
};

test('the list runs by date for a year, from a festival still under way', async () => {
  const festivals = await listed(await server.member('Ada'), '?from=2027-10-03');
  expect(festivals[0]).toMatchObject({
    id: 'oktoberfest-2027',
    place: { name: 'Munich' },
    usualDates: true,
    mark: null,
    friends: [],
  });
  expect(festivals.at(-1).id).toBe('oktoberfest-2028');
  const starts = festivals.map(({ startDate }) => startDate);
  expect(starts).toEqual(starts.toSorted());
});

test('only friends who might go and do not hide from the viewer are named', async () => {
  const people = await Promise.all(['Ada', 'Ben', 'Shy', 'Bored', 'Mate'].map((name) => server.member(name)));
  const [ada, ben, shy, bored, mate] = people;
  await server.befriend(ada, ben, shy, bored);
  await formGroup(ada, mate);
  const id = 'songkran-2027';
  const timeline = await ben.timeline();
  for (const person of people) await mark(person, id, 'going');
  expect(await ben.timeline()).toEqual(timeline);
  await mark(bored, id, 'hidden');
  await shy.ok('PUT', `/friends/${ada.id}/hide-trips`, { hidden: true });
  expect(await one(ada, id)).toMatchObject({ mark: 'going', friends: [{ id: ben.id }] });
  expect(await one(bored, id)).toMatchObject({ mark: 'hidden', friends: [{ id: ada.id }] });

  const before = await listed(ada);
  await ben.trip(CITY.bangkok, '2027-04-13', '2027-04-15', {
    kind: 'festival',
    festivalId: id,
    hiddenFrom: [ada.id],
  });
  expect(await listed(ada)).toEqual(before);
  await ben.ok('DELETE', `/festivals/${id}/mark`);
  expect((await one(ada, id)).friends).toEqual([]);
  expect([(await mark(ada, 'nothing-2027', 'going')).status, (await mark(ada, id, 'maybe')).status]).toEqual([
    404, 400,
  ]);
});

test('an import adds a festival, corrects one and keeps its marks, or replaces usual dates', async () => {
  const ada = await server.member('Ada');
  const importing = (...entries) => storeFestivals(server.services.db, read(entries));
  const [{ id }] = read([LANTERNS]);
  await importing(LANTERNS);
  await mark(ada, id, 'going');
  await importing(
    { ...LANTERNS, name: 'Lantern  Week', endDate: '2029-05-04' },
    {
      id: 'hogmanay-2027',
      name: 'Hogmanay',
      placeId: 2650225,
      startDate: '2027-12-29',
      endDate: '2028-01-01',
    },
  );
  expect((await listed(ada)).filter(({ name }) => /Hogmanay|Lantern/.test(name))).toMatchObject([
    { id: 'hogmanay-2027', startDate: '2027-12-29', usualDates: false },
    {
      id,
      name: 'Lantern Week',
      place: { id: CITY.porto },
      endDate: '2029-05-04',
      mark: 'going',
      usualDates: false,
    },
  ]);
});

test.each([
  [{ city: 'Portland' }, /Festival 2: city: "Portland" is not.*Oregon.*Maine/],
  [{ city: 'Lisbn' }, /2267057 \(Lisbon/],
  [{ city: null }, /Give "city"/],
  [{ placeId: '0' }, /no city has the id 0/],
  [{ startDate: '01/05/2029' }, /startDate "01\/05\/2029": It could be 2029-05-01 or 2029-01-05/],
  [{ endDate: '2029-04-30' }, /before startDate/],
  [{ endDate: '2029-12-01' }, /can last 90 days/],
  [{ name: '' }, /A name is needed/],
  [{ end: '2029-05-03' }, /"end"/],
  [{}, /repeats an earlier Lantern week/],
])('a file with %j is refused whole, with the entry and the cause', (change, message) => {
  expect(() => read([LANTERNS, { ...LANTERNS, ...change }])).toThrow(message);
});

test('a file that is no list of festivals is refused', () => {
  expect(() => read({ festivals: [] })).toThrow('must hold a list');
  expect(() => readFestivalFile(server.services.gazetteer, '[{')).toThrow('not JSON');
});
