import { colourPair, type PairShades } from '@timeline/core/people/colour-pairs';
import { StyleSheet } from 'react-native';
import { useScheme } from './appearance';
import { COLOURS, type Colours } from './tokens';

export const useColours = (): Colours => COLOURS[useScheme()];

export const usePairShades = (colourPairId: string): PairShades => colourPair(colourPairId)[useScheme()];

/** Declares a file's styles once for both schemes, and returns the hook that picks the current set. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colours: Colours) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(describe(COLOURS.light)),
    dark: StyleSheet.create(describe(COLOURS.dark)),
  };
  return function useLook() {
    return sheets[useScheme()];
  };
}
