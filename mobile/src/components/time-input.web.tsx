import type { ReactElement } from 'react';
import { Input } from './input';
import type { TimeInputProps } from './time-input';

export function TimeInput({ onChange, ...input }: TimeInputProps): ReactElement {
  return <Input {...input} placeholder="14:05" autoComplete="off" onChangeText={onChange} />;
}
