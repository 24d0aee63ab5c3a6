import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { themed } from '@/theme/themed';
import { typeface, typeScale } from '@/theme/tokens';

export type Tone =
  'text' | 'secondary' | 'accent' | 'accentLabel' | 'amberText' | 'amberLabel' | 'red' | 'redLabel';

interface Props extends TextProps {
  size?: keyof typeof typeScale;
  tone?: Tone;
  weight?: keyof typeof typeface;
  /** Marks a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  centred?: boolean;
}

export function AppText({
  size = 'body',
  tone = 'text',
  weight,
  heading,
  centred,
  style,
  ...props
}: Props): ReactElement {
  const tones = useTones();
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[styles[size], weight && styles[weight], centred && styles.centred, tones[tone], style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  regular: { fontFamily: typeface.regular },
  medium: { fontFamily: typeface.medium },
  strong: { fontFamily: typeface.strong },
  centred: { textAlign: 'center' },
});

const useTones = themed((colours) => ({
  text: { color: colours.text },
  secondary: { color: colours.secondary },
  accent: { color: colours.accent },
  accentLabel: { color: colours.accentLabel },
  amberText: { color: colours.amberText },
  amberLabel: { color: colours.amberLabel },
  red: { color: colours.red },
  redLabel: { color: colours.redLabel },
}));
