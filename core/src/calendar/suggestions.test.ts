import { afterEach, expect, test, vi } from 'vitest';
import { dayInUtc, eventDays } from './events';
import { isUndecided, newlyAccepted, suggestionsFrom } from './suggestions';

const TODAY = '2027-03-01';

const event = (start, end, more = {}) => ({
  eventId: 'e1',
  title: 'Away',
  location: 'Oslo',
  ...eventDays(new Date(`${start}Z`), new Date(`${end}Z`), dayInUtc),
  ...more,
});

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Kiritimati', 'America/Los_Angeles', 'Europe/Oslo'])(
  'all-day events keep their days in %s, across a clock change',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const days = { startDate: '2027-03-13', endDate: '2027-03-29' };
    expect(eventDays(new Date('2027-03-13T00:00'), new Date('2027-03-29T23:59:59'))).toMatchObject(days);
    expect(eventDays(new Date('2027-03-13T00:00Z'), new Date('2027-03-30T00:00Z'), dayInUtc)).toMatchObject(
      days,
    );
  },
);

test.each([
  ['two whole days', event('2027-03-10T00:00', '2027-03-12T00:00'), true],
  ['a hotel night', event('2027-03-10T15:00', '2027-03-11T11:00'), true],
  ['a stay that ends today', event('2027-02-20T00:00', '2027-03-02T00:00'), true],
  ['one whole day', event('2027-03-10T00:00', '2027-03-11T00:00'), false],
  ['a party past midnight', event('2027-03-10T21:00', '2027-03-11T03:00'), false],
  ['a stay that is over', event('2027-02-20T00:00', '2027-03-01T00:00'), false],
  ['a stay with a blank location', event('2027-03-10T00:00', '2027-03-13T00:00', { location: ' \n' }), false],
  ['an end before its start', event('2027-03-13T00:00', '2027-03-10T00:00'), false],
])('%s', (_, candidate, isSuggested) => {
  expect(suggestionsFrom([candidate], TODAY)).toHaveLength(isSuggested ? 1 : 0);
});

test('each occurrence is its own suggestion, and a copy in another calendar is not', () => {
  const march = event('2027-03-10T00:00', '2027-03-13T00:00');
  const events = [event('2027-04-10T00:00', '2027-04-13T00:00'), march, { ...march, eventId: 'e2' }];
  const keys = (list) => suggestionsFrom(list, TODAY).map(({ key }) => key);
  expect(keys(events)).toEqual(['2027-03-10 e1', '2027-04-10 e1']);
  expect(keys(events.toReversed())).toEqual(keys(events));
});

test('"yes" counts only once its plan exists', () => {
  const decisions = { opened: { planId: 'a' }, saved: { planId: 'b' }, refused: 'no' };
  const planIds = new Set(['b']);
  expect(Object.keys(decisions).filter((key) => isUndecided(decisions[key], planIds))).toEqual(['opened']);
  expect(newlyAccepted(decisions, planIds)).toEqual(['saved']);
});
