import { MONTH_NAMES } from '@timeline/core/day-words';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/chip';
import { ChoiceInput } from '@/components/field';
import { InlineError } from '@/components/inline-error';
import { Input } from '@/components/input';
import { InputPair } from '@/components/input-pair';
import { Sheet } from '@/components/sheet';
import { useIsNarrow } from '@/theme/breakpoints';
import { space } from '@/theme/tokens';

interface Birthday {
  birthdayDay?: number | null;
  birthdayMonth?: number | null;
}

/** A day and a month, with no year. */
export function BirthdayInput<Values extends Birthday, Parsed>(props: {
  control: Control<Values, unknown, Parsed>;
}): ReactElement {
  const { t } = useTranslation();
  const control = props.control as unknown as Control<Birthday>;
  const day = useController({ control, name: 'birthdayDay' });
  const month = useController({ control, name: 'birthdayMonth' });
  const [choosing, setChoosing] = useState(false);
  const width = useIsNarrow() ? '50%' : '33.3%';
  return (
    <View style={styles.birthday}>
      <InputPair>
        <Input
          label={t('auth.birthday.day')}
          placeholder={t('auth.birthday.dayHint')}
          inputMode="numeric"
          maxLength={2}
          value={day.field.value ? String(day.field.value) : ''}
          onChangeText={(text) =>
            day.field.onChange(Number(text.normalize('NFKC').replace(/\D/g, '')) || null)
          }
        />
        <ChoiceInput
          label={t('auth.birthday.month')}
          placeholder={t('auth.birthday.choose')}
          value={month.field.value ? MONTH_NAMES[month.field.value - 1] : undefined}
          onPress={() => setChoosing(true)}
          onClear={() => month.field.onChange(null)}
        />
      </InputPair>
      <InlineError message={(day.fieldState.error ?? month.fieldState.error)?.message} />
      <Sheet open={choosing} onClose={() => setChoosing(false)} title={t('auth.birthday.title')}>
        <View style={styles.months}>
          {MONTH_NAMES.map((name, index) => (
            <View key={name} style={[styles.month, { width }]}>
              <Chip
                label={name}
                selected={month.field.value === index + 1}
                onPress={() => {
                  month.field.onChange(index + 1);
                  setChoosing(false);
                }}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  birthday: { gap: 6 },
  months: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  month: { paddingHorizontal: space.xs },
});
