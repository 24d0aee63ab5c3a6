import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { themed } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { InlineError } from './inline-error';
import { Tappable } from './tappable';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldProps {
  /** Shown at the end of the label's line. */
  aside?: ReactNode;
  focused?: boolean;
  onClear?: () => void;
  children: ReactNode;
}

/** The label, box, hint and error that every kind of input shares. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  aside,
  focused,
  onClear,
  style,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <View style={styles.top}>
          <AppText size="secondary" weight="strong" style={styles.label}>
            {label}
          </AppText>
          {aside}
        </View>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.refused]}>
        {children}
        {onClear && (
          <Tappable aria-label={t('common.clear', { label })} onPress={onClear} style={styles.clear}>
            <Icon name="x" size={18} tone="secondary" />
          </Tappable>
        )}
      </View>
      <InlineError message={error} />
      {!!hint && !error && (
        <AppText size="secondary" tone="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

interface ChoiceProps extends FieldProps {
  value?: string;
  /** Quieter words after the value. */
  detail?: string;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function ChoiceInput({
  value,
  detail,
  placeholder,
  icon,
  onPress,
  onClear,
  ...field
}: ChoiceProps): ReactElement {
  const styles = useLook();
  return (
    <Field {...field} onClear={value ? onClear : undefined}>
      <Tappable
        aria-label={[field.label, value, detail].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.choice}
      >
        {icon && <Icon name={icon} size={18} />}
        <AppText tone={value ? 'text' : 'secondary'} numberOfLines={2} style={styles.label}>
          {value ?? placeholder}
          {!!detail && <AppText size="secondary" tone="secondary">{`  ${detail}`}</AppText>}
        </AppText>
      </Tappable>
    </Field>
  );
}

const useLook = themed((colours) => ({
  field: { gap: 6 },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: space.s },
  label: { flex: 1 },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colours.inputEdge,
    borderRadius: corner.input,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.accent, boxShadow: `0 0 0 1px ${colours.accent}` },
  refused: { borderColor: colours.red, boxShadow: `0 0 0 1px ${colours.red}` },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.l },
  clear: { width: size.tap, alignItems: 'center', justifyContent: 'center' },
}));
