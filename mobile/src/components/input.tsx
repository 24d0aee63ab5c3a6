import { characterCount } from '@timeline/core/text';
import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { themed, useColours } from '@/theme/themed';
import { space, typeScale } from '@/theme/tokens';
import { AppText } from './app-text';
import { Field, type FieldProps } from './field';
import { Icon, type IconName } from './icon';

export interface InputProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Shows a counter that counts as the server does. It never cuts what is typed. */
  limit?: number;
  onClear?: () => void;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hideLabel,
  hint,
  error,
  style,
  icon,
  limit,
  onClear,
  onFocus,
  onBlur,
  ...input
}: InputProps): ReactElement {
  const styles = useLook();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  return (
    <Field
      {...{ label, hideLabel, hint, error, style, focused }}
      onClear={input.value ? onClear : undefined}
      aside={limit !== undefined && <Counter text={input.value ?? ''} limit={limit} />}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} tone="secondary" />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colours.secondary}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, icon && styles.afterIcon, input.multiline && styles.multiline]}
      />
    </Field>
  );
}

export function SearchInput(props: InputProps & { onChangeText: (text: string) => void }): ReactElement {
  return (
    <Input
      hideLabel
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="search"
      onClear={() => props.onChangeText('')}
      {...props}
    />
  );
}

function Counter({ text, limit }: { text: string; limit: number }): ReactElement {
  const count = characterCount(text.trim());
  return <AppText size="grid" tone={count > limit ? 'red' : 'secondary'}>{`${count} / ${limit}`}</AppText>;
}

const useLook = themed((colours) => ({
  icon: { justifyContent: 'center', paddingLeft: space.l },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterIcon: { paddingLeft: space.s },
  multiline: { minHeight: 104, lineHeight: typeScale.body.lineHeight, textAlignVertical: 'top' },
}));
