import { LIMITS } from '@timeline/core/limits';
import type { Draft } from '@timeline/core/plans/draft';
import { type ReactElement, useState } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormInput } from '@/components/form-input';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { TimeInput } from '@/components/time-input';
import { space } from '@/theme/tokens';

const FIELDS = ['arrivalTime', 'flightNumber', 'note'] as const;

/** The typed fields, folded away until they are wanted. */
export function Extras(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<Draft>();
  const { errors } = useFormState({ control, name: FIELDS });
  const [open, setOpen] = useState(() => getValues(FIELDS).some(Boolean));
  if (!open && FIELDS.some((name) => errors[name])) setOpen(true);
  return (
    <>
      <ListRow
        icon="send"
        title={t('plans.editor.extras')}
        aria-expanded={open}
        mark={<Icon name={open ? 'chevron-up' : 'chevron-down'} tone="secondary" />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View style={styles.fields}>
          <View style={styles.pair}>
            <ArrivalTime />
            <FormInput
              control={control}
              name="flightNumber"
              label={t('plans.editor.flight')}
              placeholder={t('plans.editor.flightExample')}
              autoCapitalize="characters"
              autoCorrect={false}
              autoComplete="off"
              style={styles.half}
            />
          </View>
          <FormInput
            control={control}
            name="note"
            label={t('plans.editor.note')}
            hint={t('plans.editor.extrasHint')}
            limit={LIMITS.planNote}
            multiline
          />
        </View>
      )}
    </>
  );
}

function ArrivalTime(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Draft, 'arrivalTime'>({ name: 'arrivalTime' });
  return (
    <TimeInput
      label={t('plans.editor.arrival')}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      style={styles.half}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.l, padding: space.l, paddingTop: 0 },
  pair: { flexDirection: 'row', gap: space.m },
  half: { flex: 1 },
});
