import { addDays } from '@timeline/core/days';
import { timelineOf } from '@timeline/core/testing/circles';
import { laneInWords, noteOn } from '../words';
import { oneDay } from './calendar';
import { lanesOf, searchLanes } from './lanes';
import { marksOf } from './marks';
import { piecesOf } from './pieces';
import { createScale, dayAt, rightOf, stretchOf, ZOOMS } from './scale';
import { plansAt } from './taps';

const TODAY = '2027-03-09';
const YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };

function layOut(people, { zoom = 'month', row = 0, textScale = 1 } = {}) {
  const scale = createScale(zoom, YEAR, 390, textScale);
  const lane = lanesOf(timelineOf(people), TODAY)[row];
  const pieces = piecesOf(lane, scale);
  const marks = marksOf(lane, pieces, scale);
  const middleOf = (day) => stretchOf(scale, oneDay(day)).left + scale.dayWidth / 2;
  const tap = (day, nudge = 0) => plansAt(pieces, marks.badges, middleOf(day) + nudge);
  return { scale, pieces, trips: pieces.filter(({ solid }) => solid), ...marks, tap };
}

test('every day of the year is found again at its own place', () => {
  const scale = createScale('month', YEAR, 390);
  for (let day = YEAR.startDate; day <= YEAR.endDate; day = addDays(day, 1))
    expect(dayAt(scale, stretchOf(scale, oneDay(day)).left + 2)).toBe(day);
});

describe('labels', () => {
  test('go inside a bar that holds them, and beside one that does not', () => {
    const { trips } = layOut({ Me: ['Köln', ['Lisbon', '03-12', '03-16'], ['Porto', '04-01', '04-01']] });
    expect(trips[0].label.beside).toBe(false);
    expect(trips[1].label.beside).toBe(true);
    expect(trips[1].label.left).toBeGreaterThan(rightOf(trips[1]));
  });

  test('go before a bar when the next trip is in the way', () => {
    const { trips } = layOut({ Me: ['Köln', ['Porto', '04-01', '04-01'], ['Lisbon', '04-02', '04-09']] });
    expect(rightOf(trips[0].label)).toBeLessThanOrEqual(trips[0].left);
  });

  test.each(ZOOMS)('never cover each other or another trip in the %s zoom, in any text size', (zoom) => {
    const cities = ['Porto', 'San Cristóbal de las Casas', 'Oslo', 'Lisbon'];
    const trips = Array.from({ length: 17 }, (_, at) => {
      const start = addDays('2027-01-02', at * at + 3 * at);
      return [cities[at % 4], start, addDays(start, (at * 5) % (at + 2))];
    });
    for (const textScale of [1, 2]) {
      const { pieces } = layOut({ Me: ['Köln', ['Berlin', '06-20'], ...trips] }, { zoom, textScale });
      const taken = pieces.flatMap((piece) =>
        piece.solid && !piece.label?.beside ? piece : (piece.label ?? []),
      );
      const labels = pieces.flatMap(({ label, solid }) => (label && (label.beside || !solid) ? label : []));
      expect(labels.length).toBeGreaterThan(0);
      for (const label of labels)
        expect(taken.filter((other) => other.left < rightOf(label) && label.left < rightOf(other))).toEqual([
          label,
        ]);
    }
  });

  test('mark a move, but not the way back from a trip', () => {
    const { pieces } = layOut({ Me: ['Köln', ['Porto', '02-01', '02-03'], ['Berlin', '06-20']] });
    expect(pieces.map(({ text }) => text)).toEqual(['Köln', 'Porto', 'Köln', '→ Berlin']);
  });
});

describe('taps', () => {
  const { tap } = layOut({
    Me: ['Köln', ['Porto', '04-01', '04-01'], ['Oslo', '05-01', '05-01'], ['Lisbon', '05-03', '05-03']],
  });

  test('reach a one-day trip from 44 points around it, and home from farther', () => {
    expect(tap('2027-04-01', -21)).toEqual(['Me/1']);
    expect(tap('2027-04-01', -26)).toEqual(['Me/0']);
  });

  test('between two short trips mean either', () => expect(tap('2027-05-02')).toEqual(['Me/2', 'Me/3']));

  test('on unknown days mean nothing', () =>
    expect(layOut({ Me: [['Köln', '06-01']] }).tap(TODAY)).toEqual([]));
});

const CIRCLE = {
  Me: ['Köln', ['Lisbon', '03-12', '03-16']],
  'Ben Okafor': ['Oslo', ['Lisbon', '03-10', '03-14']],
  Inês: ['Lisbon'],
  Tomás: ['Porto'],
  'Ben Weber': ['Köln'],
};

test('badges count friends by level on the viewer’s trip, mark each friend’s row, and skip neighbours', () => {
  const summary = (row) =>
    layOut(CIRCLE, { row }).badges.map(({ level, friendIds }) => `${level} ${friendIds.size}`);
  expect([0, 1, 2, 3, 4].map(summary)).toEqual([
    ['city 2', 'country 1'],
    ['city 1'],
    ['city 1'],
    ['country 1'],
    [],
  ]);
  const [city, country] = layOut(CIRCLE).badges;
  expect(country.left).toBeGreaterThanOrEqual(rightOf(city));
});

describe('rows', () => {
  const lanes = lanesOf(timelineOf(CIRCLE), TODAY);
  const found = (typed) => searchLanes(lanes.slice(1), typed).map(({ user }) => user.displayName);

  test('are found by name, city or country, however it is typed', () => {
    expect(found(' INES')).toEqual(['Inês']);
    expect(found('lisb')).toEqual(['Ben Okafor', 'Inês']);
    expect(found('portugal')).toEqual(['Ben Okafor', 'Inês', 'Tomás']);
    expect(found('koln')).toEqual(['Ben Weber']);
    expect(found('atlantis')).toEqual([]);
  });

  test('whose names would look the same are told apart by surname, its last part, home or number', () => {
    const timeline = timelineOf({
      'Ben Viewer': ['Köln'],
      'Ben Okafor': ['Oslo'],
      'Niran Chaiyasithichok': ['Oslo'],
      'Niran Chaiyasithichok-Lee': ['Oslo'],
      'Maximiliane Abel': ['Oslo'],
      'Maximilian Zorn': ['Oslo'],
      a: ['Oslo'],
      b: ['Porto'],
      c: ['Porto'],
    });
    for (const { user } of timeline.rows) if (user.id.length === 1) user.displayName = 'Sam Lee';
    const clues = lanesOf(timeline, TODAY).map(({ user, clues }) => [user.id, [clues.narrow, clues.roomy]]);
    expect(Object.fromEntries(clues)).toEqual({
      'Ben Viewer': [undefined, undefined],
      'Ben Okafor': [undefined, undefined],
      'Niran Chaiyasithichok': ['Chaiyasithichok', 'Chaiyasithichok'],
      'Niran Chaiyasithichok-Lee': ['Lee', 'Lee'],
      'Maximiliane Abel': ['Abel', undefined],
      'Maximilian Zorn': ['Zorn', undefined],
      a: ['Oslo', 'Oslo'],
      b: ['#1', '#1'],
      c: ['#2', '#2'],
    });
  });

  test('note a neighbour, or when someone is in the city searched for', () => {
    expect(lanes.map((lane) => noteOn(lane, TODAY))).toEqual([
      undefined,
      undefined,
      undefined,
      undefined,
      'same city',
    ]);
    expect(searchLanes(lanes.slice(1), 'lisbon').map((lane) => noteOn(lane, TODAY))).toEqual([
      '10 Mar',
      'there now',
    ]);
  });

  test('are read as sentences', () => {
    expect(laneInWords(lanes[0], TODAY, new Set(['Me/1']))).toBe(
      'You. Today at home in Köln. You cross 3 friends. Away in Lisbon, Fri 12 – Tue 16 Mar. Pending.',
    );
    expect(laneInWords(lanes[1], TODAY)).toBe(
      'Ben Okafor. Today at home in Oslo. In the same city as you, Fri 12 – Sun 14 Mar. Away in Lisbon, Wed 10 – Sun 14 Mar.',
    );
  });
});
