import { MONTH_NAMES } from '@timeline/core/day-words';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/chip';
import { ChoiceInput } from '@/components/field';
import { InlineError } from '@/components/inline-error';
import { Input } from '@/components/input';
import { Sheet } from '@/components/sheet';
import { space } from '@/theme/tokens';

interface Props {
  day: number | null | undefined;
  month: number | null | undefined;
  onChangeDay: (day: number | null) => void;
  onChangeMonth: (month: number | null) => void;
  error?: string;
}

/** A day and a month, with no year. */
export function BirthdayInput({ day, month, onChangeDay, onChangeMonth, error }: Props): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.birthday}>
      <View style={styles.pair}>
        <Input
          label={t('auth.birthday.day')}
          placeholder={t('auth.birthday.dayHint')}
          inputMode="numeric"
          maxLength={2}
          value={day ? String(day) : ''}
          onChangeText={(text) => onChangeDay(Number(text.normalize('NFKC').replace(/\D/g, '')) || null)}
          style={styles.half}
        />
        <ChoiceInput
          label={t('auth.birthday.month')}
          placeholder={t('auth.birthday.choose')}
          value={month ? MONTH_NAMES[month - 1] : undefined}
          onPress={() => setChoosing(true)}
          onClear={() => onChangeMonth(null)}
          style={styles.half}
        />
      </View>
      <InlineError message={error} />
      <Sheet open={choosing} onClose={() => setChoosing(false)} title={t('auth.birthday.title')}>
        <ChipRow>
          {MONTH_NAMES.map((name, index) => (
            <Chip
              key={name}
              label={name}
              selected={month === index + 1}
              onPress={() => {
                onChangeMonth(index + 1);
                setChoosing(false);
              }}
            />
          ))}
        </ChipRow>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  birthday: { gap: 6 },
  pair: { flexDirection: 'row', alignItems: 'flex-end', gap: space.m },
  half: { flex: 1 },
});
