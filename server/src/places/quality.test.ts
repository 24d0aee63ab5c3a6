// The queries and locations in testing/ are model-written and model-labelled. Some are known misses.
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openGazetteer } from './gazetteer';

const gazetteer = openGazetteer();

const rowsOf = (name) =>
  readFileSync(new URL(`testing/${name}.tsv`, import.meta.url), 'utf8')
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'));

const queries = rowsOf('queries').map(([kind, query, id]) => ({
  kind,
  query,
  rank: gazetteer.search(query).findIndex((place) => place.id === id) + 1 || Infinity,
}));

function expectShare(cases, isRight, least) {
  const misses = cases.filter((item) => !isRight(item));
  expect(1 - misses.length / cases.length, JSON.stringify(misses)).toBeGreaterThanOrEqual(least);
}

test('the right city is first for 97% of queries and in the first five for 99%', () => {
  expectShare(queries, ({ rank }) => rank === 1, 0.97);
  expectShare(queries, ({ rank }) => rank <= 5, 0.99);
});

test.each([...new Set(queries.map(({ kind }) => kind))])('90%% of %s queries are right first', (kind) => {
  expectShare(
    queries.filter((query) => query.kind === kind),
    ({ rank }) => rank === 1,
    0.9,
  );
});

test('97% of locations give the right city, or rightly none', () => {
  const locations = rowsOf('locations').map(([text, id]) => ({
    text,
    id,
    found: gazetteer.match(text.replaceAll('\\n', '\n')),
  }));
  expectShare(
    locations.filter(({ id }) => id),
    ({ id, found }) => found?.id === id,
    0.97,
  );
  expectShare(
    locations.filter(({ id }) => !id),
    ({ found }) => found === null,
    0.97,
  );
});
