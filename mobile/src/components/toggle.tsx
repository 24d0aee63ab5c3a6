import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useColours } from '@/theme/themed';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The platform's own switch. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const colours = useColours();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: colours.accent, false: colours.inputEdge }}
      {...(Platform.OS === 'android' && { thumbColor: value ? colours.accent : '#FFFFFF' })}
    />
  );
}
