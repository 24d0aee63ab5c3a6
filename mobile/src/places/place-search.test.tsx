import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp, press, type } from '@/testing/app';
import { network } from '@/testing/network';
import { person } from '@/testing/people';

const BOX = 'Search for a city';
const searches = () => network.requests.flatMap((request) => request.split('/api/places?q=')[1] ?? []);
const result = (name) => ({ name: new RegExp(`^${name}`) });

async function openSearch() {
  await openApp(await person(), '/tips/new');
  await press(/^City/);
  return screen.findByLabelText(BOX);
}

afterEach(() => void jest.useRealTimers());

test('the server is asked once typing has paused for 250 ms, and never for one letter', async () => {
  const box = await openSearch();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const typeAndWait = async (text, ms) => {
    fireEvent.changeText(box, text);
    await act(() => jest.advanceTimersByTimeAsync(ms));
  };

  await typeAndWait('l', 1_000);
  for (const text of ['li', 'lis', 'lisb ']) await typeAndWait(text, 249);
  expect(searches()).toEqual([]);
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(searches()).toEqual(['lisb']);
});

test('a late answer to earlier text does not replace the newer one', async () => {
  await openSearch();
  let release;
  network.beforeAnswer = async (request) =>
    request.url.endsWith('q=par') && new Promise((resolve) => (release = resolve));

  await type(BOX, 'par');
  await waitFor(() => expect(release).toBeDefined());
  await type(BOX, 'parma');
  await screen.findAllByRole('button', result('Parma'));
  await act(async () => {
    release();
    // Long enough for the answer to be read and for observers to be told of it.
    for (let turn = 0; turn < 5; turn++) await new Promise((resolve) => setTimeout(resolve));
  });

  expect(searches()).toEqual(['par', 'parma']);
  expect(screen.queryAllByRole('button', result('Paris'))).toEqual([]);
  expect(screen.getAllByRole('button', result('Parma'))).not.toEqual([]);
});
