import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { useColours } from '@/theme/themed';
import type { Tone } from './app-text';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  colour?: string;
}

/** Decoration only: whatever holds the icon carries the label. */
export function Icon({ name, size = 20, tone = 'text', colour }: Props): ReactElement {
  const colours = useColours();
  return <Feather aria-hidden name={name} size={size} color={colour ?? colours[tone]} />;
}
