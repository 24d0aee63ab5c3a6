import { join } from 'node:path';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Alert, Platform } from 'react-native';
import { storeToken } from '@/auth/credentials';

/** Renders the whole app at `path`, on real timers, signed in as this person. Null leaves the device as it is. */
export async function openApp(person: { token: string } | null, path = '/') {
  if (person) await storeToken(person.token);
  const routes = getMockContext(join(__dirname, '../app'));
  // Compiles every route now, so that waiting for the screen does not have to.
  routes.keys().forEach(routes);
  return render(<ExpoRoot context={routes} location={path} />);
}

/** Does not wait for the handler, which may itself be waiting for `answerConfirm`. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const type = async (label: string | RegExp, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Presses a button of the platform's alert that `confirm` opened, and returns the alert's words. */
export async function answerConfirm(label: string) {
  const alert = jest.mocked(Alert.alert);
  await waitFor(() => expect(alert).toHaveBeenCalled());
  const [title, message, buttons] = alert.mock.lastCall!;
  alert.mockClear();
  await act(async () => buttons!.find(({ text }) => text === label)!.onPress!());
  return { title, message };
}

/** Opens a `DayInput` or `TimeInput` and picks a moment in the platform's picker. */
export async function pickMoment(input: string | RegExp, moment: Date) {
  await press(input);
  fireEvent(await screen.findByTestId('moment-picker'), 'valueChange', {}, moment);
  if (Platform.OS === 'ios') fireEvent.press(screen.getAllByRole('button', { name: 'Done' }).at(-1)!);
}

/** Opens a `PlaceInput`, searches, and takes the first result that starts with `city`. */
export async function pickCity(input: string | RegExp, city: string, typed = city) {
  await press(input);
  await type('Search for a city', typed);
  fireEvent.press((await screen.findAllByRole('button', { name: new RegExp(`^${city}`) }))[0]);
}
