import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '@/theme/breakpoints';
import { space } from '@/theme/tokens';

/** Two inputs side by side, or one above the other where their text would be cut. */
export function InputPair({ children }: { children: ReactNode }): ReactElement {
  const beside = !useIsCramped();
  return (
    <View style={[styles.pair, beside && styles.beside]}>
      {Children.map(children, (input) => (
        <View style={beside && styles.half}>{input}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.m },
  beside: { flexDirection: 'row' },
  half: { flex: 1 },
});
