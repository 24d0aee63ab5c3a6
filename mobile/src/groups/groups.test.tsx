import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { answerConfirm, openApp, press, type } from '@/testing/app';
import { network } from '@/testing/network';
import { person } from '@/testing/people';

async function groupAskedBy(...names) {
  const [ana, ...askers] = await Promise.all(['Ana', ...names].map((name) => person({ name })));
  const group = await ana.post('/groups', { name: 'Choir' });
  for (const asker of askers) await asker.post(`/groups/${group.inviteCode}/join`);
  return { ana, askers, group, path: `/groups/${group.id}` };
}

test('a group is created after saying what it shares, survives a failed save, and has a link to share and replace', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const ana = await person();
  await openApp(ana, '/groups');
  await press('New group');
  expect(await screen.findByText('What members will see')).toBeOnTheScreen();
  await press('Create group');
  expect(await screen.findByText('A name is needed.')).toBeOnTheScreen();
  await type('Name', 'Choir');
  network.offline = true;
  await press('Create group');
  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
  network.offline = false;
  await press('Create group');

  await press(/^Share the link/);
  const [{ inviteUrl }] = (await ana.get('/groups')).groups;
  expect(share.mock.lastCall[0].message).toContain(inviteUrl);
  await press('Replace the link');
  await answerConfirm('Replace');
  await screen.findByText('The group has a new link');
  await press(/^Share the link/);
  expect(share.mock.lastCall[0].message).toMatch(/\/join\/[\w-]{22}$/);
  expect(share.mock.lastCall[0].message).not.toContain(inviteUrl);
});

test('an admin approves, declines, hides from and removes people', async () => {
  const { ana, askers, path } = await groupAskedBy('Ben', 'Cal');
  await openApp(ana, path);
  await press('Decline Cal');
  await waitFor(() => expect(screen.queryByText('Cal')).toBeNull());
  await press('Approve Ben');
  await screen.findByText('Ben has joined');

  await press('Ben');
  fireEvent(await screen.findByLabelText('Hide my trips from this person'), 'valueChange', true);
  await waitFor(async () => expect((await ana.get('/friends')).hiddenIds).toEqual([askers[0].id]));
  await press('Remove from group');
  await answerConfirm('Remove from group');
  expect(await screen.findByText('1 member')).toBeOnTheScreen();
  expect((await askers[0].get('/groups')).groups).toEqual([]);
});

test('an admin makes another, and can then leave without naming a successor', async () => {
  const { ana, askers, path } = await groupAskedBy('Ben');
  await openApp(ana, path);
  await press('Approve Ben');
  await screen.findByText('2 members');
  await press('Ben');
  await press('Make admin');
  expect((await answerConfirm('Make admin')).title).toBe('Make Ben an admin?');
  fireEvent.press(await screen.findByText('Admin'));
  await screen.findByRole('button', { name: 'Remove from group' });
  expect(screen.queryByRole('button', { name: 'Make admin' })).toBeNull();
  expect(await askers[0].get(path)).toMatchObject({ admin: true });

  await press('Close');
  await press('Leave group');
  expect((await answerConfirm('Leave group')).message).toMatch(/^You lose its timeline/);
  await waitFor(async () => expect((await askers[0].get(path)).members).toHaveLength(1));
});

test('the last admin names a successor on leaving', async () => {
  const { ana, askers, path } = await groupAskedBy('Ben');
  await ana.post(`${path}/requests/${(await ana.get(`${path}/requests`)).requests[0].id}/approve`);
  await openApp(ana, path);
  await press('Leave group');
  await press('Ben', 'radio');
  expect((await answerConfirm('Leave group')).message).toMatch(/^Ben becomes its admin/);
  expect(await screen.findByText(/^A group gives a club/)).toBeOnTheScreen();
  expect(await askers[0].get(path)).toMatchObject({ admin: true, members: [{ displayName: 'Ben' }] });
});

test('a request is sent only on a tap, and can be withdrawn', async () => {
  const { ana, group, path } = await groupAskedBy();
  const waiting = async () => (await ana.get(`${path}/requests`)).requests.length;
  await openApp(await person(), `/join/${group.inviteCode}`);
  await screen.findByText('What members will see');
  expect(await waiting()).toBe(0);
  await press('Ask to join');
  await press('Open Groups');
  expect(await waiting()).toBe(1);
  await press('Withdraw your request to join Choir');
  await waitFor(async () => expect(await waiting()).toBe(0));
});

test.each([
  ['a'.repeat(22), /no longer works/],
  ['cut-short', /not complete/],
])('the link %s says what is wrong with it', async (code, words) => {
  await openApp(await person(), `/join/${code}`);
  expect(await screen.findByText(words)).toBeOnTheScreen();
});
