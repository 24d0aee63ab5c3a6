import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp, press } from '@/testing/app';
import { network } from '@/testing/network';
import { person } from '@/testing/people';

const searches = () => network.requests.flatMap((request) => /places\?q=(.*)/.exec(request)?.[1] ?? []);

test('fast typing asks once, and a late answer to earlier text is dropped', async () => {
  await openApp(await person(), '/plans/new');
  await press('City');
  const input = await screen.findByLabelText('Search for a city');
  let release;
  network.beforeAnswer = async ({ url }) =>
    url.endsWith('q=Lisb') && new Promise((resolve) => (release = resolve));

  for (const text of ['L', 'Li', 'Lis', 'Lisb']) fireEvent.changeText(input, text);
  await waitFor(() => expect(release).toBeDefined());
  fireEvent.changeText(input, 'Oslo');
  await screen.findAllByRole('button', { name: /^Oslo/ });
  await act(async () => release());

  expect(searches()).toEqual(['Lisb', 'Oslo']);
  expect(screen.queryByRole('button', { name: /^Lisbon/ })).toBeNull();
  expect(screen.getAllByRole('button', { name: /^Oslo/ })).not.toHaveLength(0);
});
