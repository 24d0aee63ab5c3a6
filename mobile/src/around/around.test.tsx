import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { thisWeekend } from '@timeline/core/around/weekend';
import { addDays, dayOnDevice } from '@timeline/core/days';
import { openApp } from '@/testing/app';
import { network } from '@/testing/network';
import { befriend, person, savePlan } from '@/testing/people';

const today = dayOnDevice(new Date());
const weekend = thisWeekend(today);
const pingable = () =>
  screen.getAllByRole('button', { name: /^Ping / }).map((button) => button.props.accessibilityLabel);

test('friends in town come first, then birthdays, and a hidden visit is not among them', async () => {
  const tomorrow = addDays(today, 1);
  const [ana, zoe, ben, shy, cal] = await Promise.all([
    person({ name: 'Ana' }),
    person({ name: 'Zoe' }),
    person({ name: 'Ben', home: 'Oslo' }),
    person({ name: 'Shy', home: 'Oslo' }),
    person({
      name: 'Cal',
      home: 'Oslo',
      birthdayDay: +tomorrow.slice(8),
      birthdayMonth: +tomorrow.slice(5, 7),
    }),
  ]);
  await befriend(ana, zoe, ben, shy, cal);
  await savePlan(ben, { city: 'Köln', startDate: weekend.endDate, endDate: weekend.endDate });
  await savePlan(shy, { city: 'Köln', ...weekend, hiddenFrom: [ana.id] });
  await openApp(ana, '/around');

  expect(await screen.findByText('This weekend in Köln')).toBeOnTheScreen();
  expect(pingable()).toEqual(['Ping Zoe', 'Ping Ben', 'Ping Cal']);
  for (const words of ['Lives here · both days', 'Visiting · Sunday only', 'Tomorrow'])
    expect(screen.getByText(words)).toBeOnTheScreen();
});

test('it says when the server is out of reach, and then what to do with no friends', async () => {
  network.beforeAnswer = async ({ url }) => {
    if (url.includes('/timeline')) throw new TypeError('Network request failed');
  };
  await openApp(await person(), '/around');
  // Native tabs are all mounted, so Timeline's button comes before Around's.
  const [, retry] = await waitFor(() => {
    const buttons = screen.getAllByRole('button', { name: 'Try again' });
    expect(buttons).toHaveLength(2);
    return buttons;
  });
  network.beforeAnswer = async () => undefined;
  fireEvent.press(retry);
  expect(await screen.findByText('Nobody around yet')).toBeOnTheScreen();
});
