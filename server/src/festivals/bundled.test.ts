import { daySchema } from '@timeline/core/days';
import { expect, test } from 'vitest';
import { openGazetteer } from '../places/gazetteer';
import { bundledIn, isBundled } from './bundled';

test.each([
  ['oktoberfest-2004', '09-18', '10-03'],
  ['oktoberfest-2017', '09-16', '10-03'],
  ['oktoberfest-2018', '09-22', '10-07'],
  ['cologne-carnival-2026', '02-12', '02-18'],
  ['basler-fasnacht-2026', '02-23', '02-25'],
  ['basler-fasnacht-2028', '03-06', '03-08'],
  ['rio-carnival-2025', '02-28', '03-05'],
  ['mardi-gras-2025', '03-04', '03-04'],
  ['semana-santa-2027', '03-21', '03-28'],
  ['kings-day-2025', '04-26', '04-26'],
  ['kings-day-2027', '04-27', '04-27'],
  ['tomatina-2022', '08-31', '08-31'],
  ['tomatina-2027', '08-25', '08-25'],
  ['notting-hill-2026', '08-29', '08-31'],
  ['up-helly-aa-2023', '01-31', '01-31'],
])('%s runs from %s to %s', (id, first, last) => {
  const year = id.slice(-4);
  expect(bundledIn(+year).find((edition) => edition.id === id)).toMatchObject({
    startDate: `${year}-${first}`,
    endDate: `${year}-${last}`,
  });
});

test('every festival has a known city, and real days in every year', () => {
  expect(bundledIn(2027).length).toBeGreaterThanOrEqual(20);
  for (const { placeId } of bundledIn(2027)) expect(openGazetteer().find(placeId)?.id).toBe(placeId);
  const years = Array.from({ length: 300 }, (_, index) => 1900 + index);
  const isSound = ({ id, startDate, endDate }) =>
    startDate <= endDate &&
    [startDate, endDate].every((day) => daySchema.safeParse(day).success && day.startsWith(id.slice(-4)));
  expect(years.flatMap(bundledIn).filter((edition) => !isSound(edition))).toEqual([]);
});

test('an id names one year of a bundled festival', () => {
  expect(['naadam-2199', 'naadam-2200', 'naadam', 'nothing-2027', 'naadam-02027'].filter(isBundled)).toEqual([
    'naadam-2199',
  ]);
});
