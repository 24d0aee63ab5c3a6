import { screen, waitFor } from '@testing-library/react-native';
import { openApp, press } from '@/testing/app';
import { network } from '@/testing/network';
import { befriend, person } from '@/testing/people';

// The second, since the first may end today in one time zone and not in another.
const soon = async (viewer) => (await viewer.get('/festivals')).festivals[1];
const hasMark = (viewer, mark) => waitFor(async () => expect((await soon(viewer)).mark).toBe(mark));

test('a festival can be picked, hidden and brought back, and names the friends who picked it', async () => {
  const [ana, ben] = [await person(), await person({ name: 'Ben' })];
  await befriend(ana, ben);
  const { id, name } = await soon(ana);
  await ben.put(`/festivals/${id}/mark`, { state: 'going' });
  await openApp(ana, '/festivals');

  await press(`Might go to ${name}`, 'checkbox');
  await hasMark(ana, 'going');
  expect(screen.getAllByText(/usual dates$/).length).toBeGreaterThan(1);
  await press('Might go', 'radio');
  await press(`Hide ${name}`);
  expect(await screen.findByText('None picked yet')).toBeOnTheScreen();
  await hasMark(ana, 'hidden');
  await press('Hidden', 'radio');
  await press(`Show ${name} again`);
  await hasMark(ana, null);

  await press('All', 'radio');
  await press('1 friend might go');
  expect(await screen.findByText('Ben')).toBeOnTheScreen();
});

test('a mark that cannot be sent is taken back, with the reason', async () => {
  const ana = await person();
  const chip = { name: `Might go to ${(await soon(ana)).name}` };
  await openApp(ana, '/festivals');
  await screen.findByRole('checkbox', chip);
  network.offline = true;
  await press(chip.name, 'checkbox');
  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('checkbox', chip)).not.toBeChecked());
});
