import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answerConfirm, openApp, press, type } from '@/testing/app';
import { befriend, person, savePlan } from '@/testing/people';
import { currentDay } from '@/utils/use-today';

const listOf = (someone) => someone.get('/friends');

test('asks by handle as typed, names a miss, and cancels the request', async () => {
  const [ana, ben] = [await person(), await person({ name: 'Ben' })];
  await openApp(ana, '/friends');
  await type('Your friend’s handle', 'nobody-has-this');
  await press('Add');
  expect(await screen.findByText(/Nobody has that handle/)).toBeOnTheScreen();

  await type('Your friend’s handle', ` @${ben.handle.toUpperCase()} `);
  await press('Add');
  await screen.findByText('Waiting for an answer');
  expect((await listOf(ben)).incoming).toMatchObject([{ id: ana.id }]);

  await press(`Cancel request to @${ben.handle}`);
  await screen.findByText('No friends yet');
  expect((await listOf(ben)).incoming).toEqual([]);
});

test('accepts one request and declines another', async () => {
  const [ana, ben, sam] = [await person(), await person({ name: 'Ben' }), await person({ name: 'Sam' })];
  for (const asker of [ben, sam]) await asker.post('/friends/requests', { handle: ana.handle });
  await openApp(ana, '/friends');
  await press('Accept Ben');
  await screen.findByText('1 friend');
  await press('Decline Sam');
  await waitFor(async () =>
    expect(await listOf(ana)).toMatchObject({ friends: [{ id: ben.id }], incoming: [] }),
  );
});

test('a profile shows only visible plans, and hides, blocks and unblocks', async () => {
  const [ana, ben] = [await person(), await person({ name: 'Ben', home: 'Oslo' })];
  await befriend(ana, ben);
  await savePlan(ben, {
    city: 'Porto',
    startDate: currentDay(),
    endDate: currentDay(),
    hiddenFrom: [ana.id],
  });
  await openApp(ana, `/friends/${ben.id}`);
  await screen.findByText('Oslo');
  expect(screen.queryByText('Porto')).toBeNull();
  expect(screen.queryByText('There now')).toBeNull();

  fireEvent(screen.getByLabelText('Hide my trips from this person'), 'valueChange', true);
  await waitFor(async () => expect((await listOf(ana)).hiddenIds).toEqual([ben.id]));

  await press('Block');
  await answerConfirm('Block');
  await waitFor(async () =>
    expect(await listOf(ana)).toMatchObject({ friends: [], blocked: [{ id: ben.id }] }),
  );

  screen.unmount();
  await openApp(ana, '/friends/blocked');
  await press('Unblock Ben');
  await answerConfirm('Unblock');
  await waitFor(async () => expect((await listOf(ana)).blocked).toEqual([]));
});
