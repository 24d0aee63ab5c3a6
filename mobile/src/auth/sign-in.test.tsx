import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { openApp, pickCity, press, type } from '@/testing/app';
import { network } from '@/testing/network';
import { clientOf, fromStandIn, person, server } from '@/testing/people';
import { useAccount } from './session';

const newHandle = () => `n${randomUUID().slice(0, 8)}`;

async function askForCode(email) {
  await type('E-mail address', ` ${email.toUpperCase()} `);
  await press('Send code');
  return server.codeFor(email);
}

test('a newcomer signs in, finds Köln as "Koeln" and is onboarded', async () => {
  const taken = await person();
  const handle = newHandle();
  await openApp(null);
  const code = await askForCode(`${handle}@example.com`);
  await type('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);

  await type('Your name', 'Inês Faria');
  await type('Handle', taken.handle);
  await press('Open my timeline');
  expect(await screen.findByText('Choose a city.')).toBeOnTheScreen();

  await pickCity('Home city', 'Köln', 'Koeln');
  await press('Open my timeline');
  expect(await screen.findByText('Someone has that handle. Try another.')).toBeOnTheScreen();

  await type('Handle', `@${handle}`);
  await type('Birthday (optional)', '29');
  await press('Month');
  await press('February', 'radio');
  await press('Open my timeline');
  await waitFor(() =>
    expect(useAccount.getState()).toMatchObject({
      handle,
      displayName: 'Inês Faria',
      birthdayDay: 29,
      birthdayMonth: 2,
    }),
  );
  expect(await getItemAsync('session-token')).toEqual(expect.any(String));
});

test('a refused code shows inline, and the right one still works', async () => {
  const email = `${newHandle()}@example.com`;
  await openApp(null);
  const code = await askForCode(email);
  await type('Sign-in code', code === '000000' ? '111111' : '000000');
  expect(await screen.findByText(/not the code we sent/)).toBeOnTheScreen();

  await type('Sign-in code', code);
  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

test('once a stranger has used up the e-mails of an address, its spare code signs in', async () => {
  const email = `${newHandle()}@example.com`;
  while ((await clientOf(server).call('POST', '/auth/code', { email })).ok) await server.codeFor(email);
  await openApp(null);
  await type('E-mail address', email);
  await press('Send code');
  await type('Spare code', 'AAAA-AAAA-AAAA-AAAA');
  await press('Sign in');
  expect(await screen.findByText(/mistyped, used or over an hour old/)).toBeOnTheScreen();

  await type('Spare code', await fromStandIn('spareCodeFor', email));
  await press('Sign in');
  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

test('with no connection the address is kept and the cause is named', async () => {
  await openApp(null);
  await type('E-mail address', 'ana@example.com');
  network.offline = true;
  await press('Send code');
  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ana@example.com');
});

test('a session that the server has ended signs out', async () => {
  const ana = await person();
  const app = await openApp(ana);
  await waitFor(() => expect(useAccount.getState()?.id).toBe(ana.id));
  app.unmount();
  await ana.post('/auth/sign-out');

  await openApp(null, '/friends');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(await getItemAsync('session-token')).toBeNull();
});
