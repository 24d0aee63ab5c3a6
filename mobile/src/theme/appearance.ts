import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Platform } from 'react-native';
import { create } from 'zustand';
import type { Scheme } from './tokens';

export type AppearanceChoice = 'system' | Scheme;

const STORAGE_KEY = 'appearance';

const systemScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

const useAppearance = create<{ choice: AppearanceChoice; system: Scheme }>(() => ({
  choice: 'system',
  system: systemScheme(),
}));

// One listener for the app, where useColorScheme would add one for every piece of text.
Appearance.addChangeListener(() => useAppearance.setState({ system: systemScheme() }));

function apply(choice: AppearanceChoice): void {
  // Native pickers, alerts and tab bars follow the choice too.
  if (Platform.OS !== 'web') Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  useAppearance.setState({ choice });
}

export async function restoreAppearance(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  if (stored === 'light' || stored === 'dark') apply(stored);
}

export function chooseAppearance(choice: AppearanceChoice): void {
  apply(choice);
  void AsyncStorage.setItem(STORAGE_KEY, choice);
}

export const useAppearanceChoice = (): AppearanceChoice => useAppearance((state) => state.choice);

export const useScheme = (): Scheme =>
  useAppearance(({ choice, system }) => (choice === 'system' ? system : choice));
