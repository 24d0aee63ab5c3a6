import { dayInWords } from '@timeline/core/day-words';
import { daySchema, FIRST_DAY, LAST_DAY } from '@timeline/core/days';
import { type CSSProperties, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColours } from '@/theme/themed';
import { space, typeScale } from '@/theme/tokens';
import { useToday } from '@/utils/use-today';
import { AppText } from './app-text';
import type { DayInputProps } from './day-input';
import { Field } from './field';

/** The browser's date input, which shows the day in words until it has the focus. */
export function DayInput({
  value,
  onChange,
  onClear,
  min,
  placeholder,
  ...field
}: DayInputProps): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  const today = useToday();
  const [focused, setFocused] = useState(false);
  // A year being typed passes through 0002 and 0020, which must not reach the form.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <Field {...field} focused={focused} onClear={value ? onClear : undefined}>
      <View style={styles.box}>
        {!focused && (
          <AppText aria-hidden tone={value ? 'text' : 'secondary'} numberOfLines={1}>
            {value ? dayInWords(value, today) : (placeholder ?? t('common.chooseDay'))}
          </AppText>
        )}
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={!!field.error}
          value={unfinished ?? value ?? ''}
          min={min ?? FIRST_DAY}
          max={LAST_DAY}
          onClick={(event) => event.currentTarget.showPicker()}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            if (unfinished === '') onClear?.();
            setUnfinished(null);
            setFocused(false);
          }}
          onChange={({ target }) => {
            const day = daySchema.safeParse(target.value);
            setUnfinished(day.success ? null : target.value);
            if (day.success) onChange(day.data);
          }}
          style={{ ...INPUT, color: colours.text, opacity: focused ? 1 : 0 }}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { flex: 1, justifyContent: 'center', paddingHorizontal: space.l } });

const INPUT: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${space.s}px 0 ${space.l}px`,
  border: 0,
  outline: 0,
  background: 'none',
  cursor: 'pointer',
  fontFamily: typeScale.body.fontFamily,
  fontSize: typeScale.body.fontSize,
};
