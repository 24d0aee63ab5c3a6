import { describe, expect, test } from 'vitest';
import { daysBetween, LAST_DAY } from '../days';
import { LIMITS } from '../limits';
import { timelineOf } from '../testing/circles';
import { focusOf } from './focus';
import { comingGetTogethers } from './get-togethers';
import { comingMeetings, meetingsOfPlan } from './meetings';
import { mergeTimelines } from './merge';
import { orderedRows } from './order';
import { openingRange, yearRange, yearsBeyond } from './ranges';
import { whoIsWhere } from './whereabouts';

const TODAY = '2027-03-09';
const span = (startDate, endDate) => ({ startDate, endDate });

const circle = timelineOf({
  Me: ['Köln', ['Lisbon', '01-05', '01-06'], ['Lisbon', '03-12', '03-16']],
  Abe: ['Oslo'],
  Ben: ['Oslo', ['Lisbon', '03-10', '03-14']],
  Cy: ['Oslo', ['Köln', '02-01', '02-03']],
  Émile: ['Oslo', ['Porto', '09-01', '09-03']],
  Inês: ['Lisbon', ['Oslo', '03-13', '03-13']],
  Jonas: ['Köln'],
  Luca: ['Oslo', ['Köln', '05-01', '05-03']],
  Mo: ['Oslo', ['Köln', '05-03', '05-06'], ['Köln', '07-01', '07-02']],
  Priya: ['Oslo', ['San Cristóbal de las Casas', '03-20']],
  Tomás: ['Porto'],
  Zoe: ['Oslo', ['Porto', '03-01', '03-10']],
});

test('rows go by next crossing, then by who is on the move, then by name', () => {
  expect(orderedRows(circle, TODAY).map(({ user }) => user.id)).toEqual([
    ...['Me', 'Ben', 'Inês', 'Tomás', 'Luca', 'Mo'],
    ...['Zoe', 'Priya'],
    ...['Abe', 'Cy', 'Émile', 'Jonas'],
  ]);
});

describe('crossings', () => {
  test('of a plan say who visits, who lives there and who is elsewhere in the country', () => {
    expect(meetingsOfPlan(circle, 'Me/2')).toMatchObject([
      { friend: { id: 'Ben' }, level: 'city', livesThere: false, ...span('2027-03-12', '2027-03-14') },
      {
        friend: { id: 'Inês' },
        livesThere: true,
        spans: [span('2027-03-12', '2027-03-12'), span('2027-03-14', '2027-03-16')],
      },
      {
        friend: { id: 'Tomás' },
        level: 'country',
        friendPlace: { name: 'Porto' },
        myPlace: { name: 'Lisbon' },
      },
    ]);
  });

  test('to come leave out neighbours and days that are over, and keep their last day', () => {
    const coming = comingMeetings(circle, '2027-03-14');
    expect(coming.map(({ friendId }) => friendId)).toEqual(['Ben', 'Tomás', 'Inês', 'Luca', 'Mo', 'Mo']);
    expect(coming[2].spans).toEqual([span('2027-03-14', '2027-03-16')]);
  });

  test('gather by the viewer’s trip, and at home by overlapping days', () => {
    expect(
      comingGetTogethers(circle, TODAY).map(({ level, startDate, endDate, meetings }) =>
        [level, startDate, endDate, ...meetings.map(({ friendId }) => friendId)].join(' '),
      ),
    ).toEqual([
      'city 2027-03-12 2027-03-16 Ben Inês',
      'country 2027-03-12 2027-03-16 Tomás',
      'city 2027-05-01 2027-05-06 Luca Mo',
      'city 2027-07-01 2027-07-02 Mo',
    ]);
  });
});

test('opening a trip looks at its days, and a home at its next crossing or at today', () => {
  expect(focusOf(circle, 'Me/2', TODAY)).toEqual({
    ...span('2027-03-12', '2027-03-16'),
    isTrip: true,
    crossing: true,
  });
  expect(focusOf(circle, 'Me/0', TODAY)).toMatchObject(span('2027-05-01', '2027-05-03'));
  expect(focusOf(circle, 'Abe/0', TODAY)).toMatchObject(span(TODAY, TODAY));
  expect(focusOf(circle, 'unseen', TODAY)).toBeUndefined();
});

test('a day sorts everyone into with you, away, home and unknown', () => {
  const timeline = timelineOf({
    Me: ['Köln'],
    Ben: ['Oslo', ['Köln', '03-09', '03-09']],
    Cy: ['Oslo', ['Porto', '03-09', '03-09']],
    Dee: ['Oslo'],
    Eve: ['Berlin'],
    New: [['Oslo', '03-10']],
  });
  const { own, ...groups } = whoIsWhere(timeline, TODAY);
  expect(own.place.name).toBe('Köln');
  expect(Object.values(groups).map((group) => group.map(({ user }) => user.id))).toEqual([
    ['Ben'],
    ['Cy'],
    ['Eve', 'Dee'],
    ['New'],
  ]);
});

describe('ranges', () => {
  test('the first request reaches two years ahead, within the limit, and holds all month', () => {
    const range = openingRange('2027-01-31');
    expect(range).toEqual(span('2026-10-01', '2029-01-31'));
    expect(openingRange('2027-01-01')).toEqual(range);
    expect(daysBetween(range.startDate, range.endDate)).toBeLessThan(LIMITS.timelineDays);
  });

  test('further years are asked for only when days fall outside it', () => {
    const loaded = openingRange('2027-01-31');
    expect(yearsBeyond(loaded, loaded)).toEqual([]);
    expect(yearsBeyond(loaded, span('2025-12-30', '2026-10-01'))).toEqual([2025, 2026]);
    expect(yearsBeyond(loaded, span('2030-05-01', LAST_DAY))).toEqual([2030]);
  });

  const people = {
    Me: ['Köln', ['Lisbon', '2026-09-28', '2026-10-04']],
    Ben: ['Oslo', ['Lisbon', '2026-09-29', '2026-10-02'], ['Köln', '2025-12-30', '2026-01-02']],
  };
  const main = span('2026-10-01', '2027-12-31');

  test('merged years equal one request for them all', () => {
    const merged = mergeTimelines(
      timelineOf(people, main),
      [2026, 2025].map((year) => timelineOf(people, yearRange(year))),
    );
    const whole = timelineOf(people, span('2025-01-01', '2027-12-31'));
    expect(merged.rows).toEqual(whole.rows);
    expect(new Set(merged.crossings)).toEqual(new Set(whole.crossings));
  });

  test('an older year cannot bring back a friend who has gone', () => {
    const merged = mergeTimelines(timelineOf({ Me: people.Me }, main), [timelineOf(people, yearRange(2026))]);
    expect(merged.rows.map(({ user }) => user.id)).toEqual(['Me']);
    expect(merged.crossings).toEqual([]);
  });
});
