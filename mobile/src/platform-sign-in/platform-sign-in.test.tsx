import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { useAccount } from '@/auth/session';
import { openApp, press, type } from '@/testing/app';
import { fromStandIn, person, server } from '@/testing/people';
import { redirectSystemPath } from './native-intent';

jest.mock('expo-constants', () => {
  const real = jest.requireActual('expo-constants');
  return {
    ...real,
    __esModule: true,
    default: { ...real.default, expoConfig: require('../../app.json').expo },
  };
});
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleButton',
  signInAsync: jest.fn(),
}));

/** Plays the browser: signs in to the stand-in provider as this address and follows it back to the app. */
function signsInToGoogleAs(email) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
    const answer = await fetch(`${url}&as=${encodeURIComponent(email)}`, { redirect: 'manual' });
    const back = answer.headers.get('location');
    expect(back).toMatch(/^app\.friendstimeline:\/oauthredirect\?/);
    expect(redirectSystemPath({ path: back })).toBeNull();
    return { type: 'success', url: back };
  });
}

test('Google signs a newcomer in, after backing out did nothing', async () => {
  await openApp(null);
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' });
  await press('Continue with Google');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Continue with Google' })).not.toBeBusy());
  expect(screen.queryByText(/did not finish/)).toBeNull();

  const email = `${randomUUID()}@gmail.com`;
  signsInToGoogleAs(email);
  await press('Continue with Google');
  await screen.findByLabelText('Handle');
  expect(useAccount.getState()).toMatchObject({ email, onboarded: false });
});

test('an address that Google does not run is proven by our code before it joins its account', async () => {
  const ana = await person();
  signsInToGoogleAs(ana.email);
  await openApp(null);
  await press('Continue with Google');
  await screen.findByLabelText('Sign-in code');
  await type('Sign-in code', await server.codeFor(ana.email));
  await waitFor(() => expect(useAccount.getState()?.id).toBe(ana.id));
  expect((await ana.get('/me/export')).signInProviders).toMatchObject([{ provider: 'google' }]);
});

if (Platform.OS === 'ios')
  test('Apple signs in, and a failure says what to do', async () => {
    await openApp(null);
    jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });
    fireEvent.press(await screen.findByTestId('apple-button'));
    await screen.findByText(/^That sign-in did not finish/);

    const claims = { iss: 'https://appleid.apple.com', aud: 'app.friendstimeline', sub: randomUUID() };
    jest.mocked(signInAsync).mockImplementation(async ({ nonce }) => ({
      identityToken: await fromStandIn('identityToken', { ...claims, nonce }),
    }));
    fireEvent.press(screen.getByTestId('apple-button'));
    expect(await screen.findByLabelText('Handle')).toBeOnTheScreen();
  });
else
  test("Apple's button is for iOS alone", async () => {
    await openApp(null);
    await screen.findByRole('button', { name: 'Continue with Google' });
    expect(screen.queryByTestId('apple-button')).toBeNull();
  });
