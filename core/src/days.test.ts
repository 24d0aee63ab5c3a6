import { afterEach, expect, test, vi } from 'vitest';
import { spanInWords } from './day-words';
import { addDays, dayAtLongitude, dayOnDevice, daysBetween, noonOn, weekday } from './days';
import { mergeSpans, withoutSpan } from './spans';

afterEach(() => vi.unstubAllEnvs());

const span = (startDate, endDate) => ({ startDate, endDate });

test.each(['Pacific/Auckland', 'Pacific/Honolulu', 'Europe/Berlin', 'America/Santiago'])(
  'days read the same in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const year = Array.from({ length: 365 }, (_, index) => addDays('2027-01-01', index));
    expect(year.at(-1)).toBe('2027-12-31');
    expect(year.map((day) => dayOnDevice(noonOn(day)))).toEqual(year);
    expect(year.map(weekday)).toEqual(year.map((day) => noonOn(day).getDay()));
    expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
  },
);

test('the day at a place follows its longitude', () => {
  const instant = new Date('2027-03-12T20:00:00Z');
  expect([175, -9, -158].map((longitude) => dayAtLongitude(instant, longitude))).toEqual([
    '2027-03-13',
    '2027-03-12',
    '2027-03-12',
  ]);
});

test('spans merge when they touch and split around removed days', () => {
  const whole = span('2028-02-27', '2028-03-02');
  const parts = withoutSpan([whole], span('2028-02-29', '2028-02-29'));
  expect(parts).toEqual([span('2028-02-27', '2028-02-28'), span('2028-03-01', '2028-03-02')]);
  expect(mergeSpans(parts)).toEqual(parts);
  expect(mergeSpans([...parts, span('2028-02-29', '2028-02-29')])).toEqual([whole]);
});

test.each([
  ['2027-03-12', '2027-03-12', 'Fri 12 Mar'],
  ['2027-03-12', '2027-03-16', 'Fri 12 – Tue 16 Mar'],
  ['2027-03-30', '2027-04-02', 'Tue 30 Mar – Fri 2 Apr'],
  ['2027-12-30', '2028-01-02', 'Thu 30 Dec 2027 – Sun 2 Jan 2028'],
])('%s to %s reads “%s”', (startDate, endDate, words) => {
  expect(spanInWords(span(startDate, endDate), '2027-01-06')).toBe(words);
});
