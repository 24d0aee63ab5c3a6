import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { dayInWords, spanInWords } from '@timeline/core/day-words';
import { addDays } from '@timeline/core/days';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openApp, press, type } from '@/testing/app';
import { layOutGrid } from '@/testing/grid';
import { befriend, person, savePlan } from '@/testing/people';
import { currentDay } from '@/utils/use-today';

const DRAWN = { includeHiddenElements: true };
const today = currentDay();
const days = (from, to) => ({ startDate: addDays(today, from), endDate: addDays(today, to) });
const frameOf = (element) => StyleSheet.flatten(element.props.style);
const xIn = (count) =>
  frameOf(screen.getAllByTestId('today-line', DRAWN)[0]).left + (count * (390 - 104)) / 28;
const tapAt = (strip, locationX) =>
  fireEvent.press(screen.getAllByTestId(`${strip}-days`, DRAWN)[0], { nativeEvent: { locationX } });

async function openTimeline(viewer) {
  await openApp(viewer);
  await layOutGrid();
}

async function circle() {
  const [ana, ben, tomas] = await Promise.all([
    person(),
    person({ name: 'Ben', home: 'Oslo' }),
    person({ name: 'Tomás', home: 'Porto' }),
  ]);
  await befriend(ana, ben, tomas);
  await savePlan(ben, { city: 'Lisbon', ...days(1, 5) });
  await savePlan(ana, { city: 'Lisbon', ...days(3, 7) });
  return ana;
}

afterEach(() => jest.restoreAllMocks());

test('a newcomer sees their own home band and is asked to add friends', async () => {
  await openTimeline(await person());
  expect(screen.getByRole('button', { name: 'You. Today at home in Köln.' })).toBeOnTheScreen();
  expect(screen.getByText('Köln', DRAWN)).toBeOnTheScreen();
  expect(screen.queryAllByTestId('row')).toEqual([]);
  // Native tabs are all mounted, and others offer the same.
  expect(
    within(screen.getByTestId('grid-frame')).getByRole('button', { name: 'Add friends' }),
  ).toBeOnTheScreen();
});

test('crossings lead the screen, badge both rows, and can be searched and listed', async () => {
  await openTimeline(await circle());
  await waitFor(() => expect(screen.getAllByTestId('row')).toHaveLength(2));
  expect(screen.getByText('Ben in Lisbon')).toBeOnTheScreen();
  expect(screen.getByText(spanInWords(days(3, 5), today))).toBeOnTheScreen();
  const badges = (row) =>
    within(row)
      .queryAllByTestId(/-badge$/, DRAWN)
      .map(({ props }) => props.testID);
  expect([screen.getByTestId('own-row'), ...screen.getAllByTestId('row')].map(badges)).toEqual([
    ['city-badge', 'country-badge'],
    ['city-badge'],
    ['country-badge'],
  ]);

  await press('Search');
  await type('Search by person or city', 'tomas');
  await waitFor(() => expect(screen.getAllByTestId('row')).toHaveLength(1));
  expect(screen.getByRole('button', { name: /^Tomás\. Today at home in Porto\./ })).toBeOnTheScreen();
  await press('Close search');

  await press(/Next crossing/);
  expect(await screen.findByText('Elsewhere in Portugal')).toBeOnTheScreen();
});

test('tapping a date says who is where, and tapping a trip opens it', async () => {
  await openTimeline(await circle());
  tapAt('ruler', xIn(4));
  expect(await screen.findByText(dayInWords(addDays(today, 4), today))).toBeOnTheScreen();
  expect(await screen.findByText('In Lisbon with you · 1')).toBeOnTheScreen();
  expect(screen.getByText('At home in Porto')).toBeOnTheScreen();
  await press('Close');

  tapAt('row', xIn(2));
  expect(await screen.findByText(/^Ben’s trip/)).toBeOnTheScreen();
});

test('dragging across the own row starts a trip on those days', async () => {
  await openTimeline(await person());
  const push = jest.spyOn(router, 'push').mockImplementation(() => {});
  act(() =>
    fireGestureHandler(getByGestureTestId('drag-trip'), [
      { state: State.BEGAN, x: xIn(9) },
      { state: State.ACTIVE, x: xIn(9) },
      { x: xIn(4) },
      { state: State.END, x: xIn(4) },
    ]),
  );
  expect(push).toHaveBeenCalledWith({ pathname: '/plans/new', params: { kind: 'trip', ...days(4, 9) } });
});
