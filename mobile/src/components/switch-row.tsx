import type { ReactElement } from 'react';
import { haptics } from '@/theme/motion';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import { Toggle } from './toggle';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const flip = (next: boolean): void => {
    haptics.choice();
    onChange(next);
  };
  return <ListRow {...row} trailing={<Toggle label={row.title} value={value} onChange={flip} />} />;
}
