import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { haptics } from '@/theme/motion';
import { useColours } from '@/theme/themed';
import type { IconName } from './icon';
import { ListRow } from './list-row';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: Props): ReactElement {
  const colours = useColours();
  const thumb = value ? colours.accentLabel : '#FFFFFF';
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          disabled={disabled}
          onValueChange={(next) => {
            haptics.choice();
            onChange(next);
          }}
          trackColor={{ true: colours.accent, false: colours.inputEdge }}
          {...Platform.select({
            android: { thumbColor: value ? colours.accent : thumb },
            web: { thumbColor: thumb, activeThumbColor: thumb, style: { height: 28, width: 48 } },
          })}
        />
      }
    />
  );
}
