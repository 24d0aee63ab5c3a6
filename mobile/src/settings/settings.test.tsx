import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { getItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { answerConfirm, openApp, press, type } from '@/testing/app';
import { network } from '@/testing/network';
import { person } from '@/testing/people';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(async () => {}),
}));

test('a failed profile save keeps the form and can be retried', async () => {
  const ana = await person({ birthdayDay: 3, birthdayMonth: 5 });
  await openApp(ana, '/settings');
  await press(/^Edit your profile/);
  await type('Your name', 'Ana Ribeiro');
  network.offline = true;
  await press('Save');
  await screen.findByText(/^The server cannot be reached/);
  network.offline = false;
  await press('Try again');
  await screen.findByRole('button', { name: /^Edit your profile: Ana Ribeiro/ });
  expect(await ana.get('/me')).toMatchObject({
    displayName: 'Ana Ribeiro',
    birthdayDay: 3,
    birthdayMonth: 5,
  });
});

test('a switch is saved, and moves back when it cannot be', async () => {
  const ana = await person();
  await openApp(ana, '/settings/notifications');
  fireEvent(await screen.findByLabelText('Pings'), 'valueChange', false);
  await waitFor(async () =>
    expect((await ana.get('/me')).alertSwitches).toMatchObject({ pings: false, requests: true }),
  );
  network.offline = true;
  fireEvent(screen.getByLabelText('Requests'), 'valueChange', false);
  await screen.findByText(/^The server cannot be reached/);
  await waitFor(() =>
    expect(screen.getByLabelText('Requests').props.value ?? screen.getByLabelText('Requests').props.on).toBe(
      true,
    ),
  );
});

test('help opens our own page, the export is shared as a file, and deleting leaves nothing on the device', async () => {
  const ana = await person();
  await openApp(ana, '/settings');
  await press('Help', 'link');
  expect(await (await fetch(jest.mocked(openBrowserAsync).mock.lastCall[0])).text()).toContain('<h1>Help');

  await press(/^Export your data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(JSON.parse(await new File(uri).text())).toMatchObject({
    profile: { email: ana.email },
    plans: [{ kind: 'chapter' }],
  });

  await press('Delete account');
  await answerConfirm('Cancel');
  expect((await ana.call('GET', '/me')).status).toBe(200);
  await press('Delete account');
  await answerConfirm('Delete for good');
  await screen.findByLabelText('E-mail address');
  expect([(await ana.call('GET', '/me')).status, await getItemAsync('session-token')]).toEqual([401, null]);
  await waitFor(() => expect(new File(uri).exists).toBe(false));
  await waitFor(async () =>
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
      ana.id,
    ),
  );
});
