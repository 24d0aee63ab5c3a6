import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Input, type InputProps } from './input';

interface Props<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An `Input` bound to a react-hook-form field. A keystroke renders only this input. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...input}
    />
  );
}
