import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CITY } from '../testing/server';
import { readCorrections } from './curated';
import { openGazetteer } from './gazetteer';

const { find, search, match } = openGazetteer();
const BROOKLYN = '5110302';

test('a city comes with its region and country', () => {
  expect(find(CITY.koeln)).toEqual({
    id: CITY.koeln,
    name: 'Köln',
    region: 'North Rhine-Westphalia',
    country: 'Germany',
    countryCode: 'DE',
    lat: 50.93333,
    lng: 6.95,
  });
});

test.each(['', '0', '1', '02886242', '2886242.0', ' 2886242', '4297853538', '__proto__'])(
  '%j is no id',
  (id) => {
    expect(find(id)).toBeUndefined();
  },
);

test.each(['Köln', 'Koeln', 'koln', ' KÖLN ', 'Ko\u0308ln', 'Cologne', 'Кёльн', '50667 Köln'])(
  '%j finds Köln',
  (query) => {
    expect(search(query)[0].id).toBe(CITY.koeln);
  },
);

test.each([
  ['barcle', 'Barcelona'],
  ['Xurich', 'Zürich'],
  ['ondon', 'London'],
  ['W Palm Beach', 'West Palm Beach'],
  ['Madeira island', 'Funchal'],
  ['とうきょう', 'Tokyo'],
  ['Abisko', 'Kiruna'],
])('%j finds %s', (query, name) => {
  expect(search(query)[0].name).toBe(name);
});

test('a district answers with its city, by id and by name, and search says which district it was', () => {
  expect(find(BROOKLYN).id).toBe(CITY.newYork);
  expect(search('Brooklyn')[0]).toMatchObject({ id: CITY.newYork, matched: 'Brooklyn' });
  expect(search('Shibuya')[0]).toMatchObject({ id: CITY.tokyo, matched: 'Shibuya' });
  expect(search('New York')[0]).not.toHaveProperty('matched');
});

test.each([
  ['Köln', 'Bonn'],
  ['Portland, Maine', 'Portland, Oregon'],
  ['Mumbai', 'Navi Mumbai'],
  ['New York', 'Jersey City'],
  ['Tokyo', 'Yokohama'],
])('%s and %s are different cities', (one, other) => {
  expect(search(one)[0].id).not.toBe(search(other)[0].id);
});

test.each([
  'Zoom',
  'Microsoft Teams Meeting',
  'Conference Room Paris',
  'LON-2-Berlin (8)',
  'Office',
  'Georgia',
  '',
])('%j names no city', (text) => expect(match(text)).toBeNull());

test.each([
  ['Palermo', 'IT'],
  ['Belém', 'BR'],
  ['Waterloo', 'CA'],
  ['Tunis', 'TN'],
])('%s is the city of that name, not a district, an old name or a country', (name, countryCode) => {
  expect(search(name)[0]).toMatchObject({ name, countryCode });
  expect(match(name)).toMatchObject({ name, countryCode });
});

test('every curated row is a place in the table, listed once', () => {
  const corrections = readCorrections();
  expect(corrections.filter(({ id, cityId }) => !find(String(cityId ?? id)))).toEqual([]);
  expect(new Set(corrections.map(({ id }) => id)).size).toBe(corrections.length);
});

test('whatever is typed, each answer is a different city that its id finds again', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.stringMatching(/^[a-z]{1,5}$/),
    fc.constantFrom('san', 'St.', ', ', '\t', '\n', '10117', '東京', 'constructor', '(', 'NY'),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 4 }), (parts) => {
      const results = search(parts.join(' '));
      expect(new Set(results.map(({ id }) => id)).size).toBe(results.length);
      for (const place of [...results, match(parts.join(' '))].filter(Boolean)) {
        expect(place).toMatchObject(find(place.id));
      }
    }),
    { seed: 7, numRuns: 500 },
  );
});
