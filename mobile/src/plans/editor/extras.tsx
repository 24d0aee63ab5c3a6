import { LIMITS } from '@timeline/core/limits';
import { arrivalTimeSchema, flightNumberSchema } from '@timeline/core/plans/arrival';
import type { Draft } from '@timeline/core/plans/draft';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { type Control, useController, type UseFormTrigger, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FormInput } from '@/components/form-input';
import { InputPair } from '@/components/input-pair';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { TimeInput } from '@/components/time-input';
import { dotted } from '@/utils/dotted';
import { arrivalInWords } from '../words';

const FIELDS = ['arrivalTime', 'flightNumber', 'note'] as const;

interface Props {
  control: Control<Draft>;
  trigger: UseFormTrigger<Draft>;
}

/** The typed fields, in a sheet behind one row. */
export function Extras({ control, trigger }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  async function finish(): Promise<void> {
    if (await trigger(FIELDS)) setOpen(false);
  }
  return (
    <>
      <Summary control={control} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('plans.editor.extras')}>
        <InputPair>
          <ArrivalTime control={control} />
          <FormInput
            control={control}
            name="flightNumber"
            label={t('plans.editor.flight')}
            placeholder={t('plans.editor.flightExample')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
          />
        </InputPair>
        <FormInput
          control={control}
          name="note"
          label={t('plans.editor.note')}
          hint={t('plans.editor.extrasHint')}
          limit={LIMITS.planNote}
          multiline
        />
        <Button label={t('common.done')} onPress={() => void finish()} />
      </Sheet>
    </>
  );
}

function Summary({ control, onPress }: Pick<Props, 'control'> & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const [time, flight, note] = useDeferredValue(useWatch({ control, name: FIELDS }));
  const { errors } = useFormState({ control, name: FIELDS });
  const error = FIELDS.map((name) => errors[name]?.message).find(Boolean);
  const arrival = arrivalInWords({
    arrivalTime: arrivalTimeSchema.safeParse(time).data ?? null,
    flightNumber: flightNumberSchema.safeParse(flight).data ?? null,
  });
  return (
    <ListRow
      icon={error ? 'alert-circle' : 'send'}
      destructive={!!error}
      title={t('plans.editor.extras')}
      subtitle={error ?? dotted(arrival, note.trim())}
      onPress={onPress}
    />
  );
}

function ArrivalTime({ control }: Pick<Props, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'arrivalTime' });
  return (
    <TimeInput
      label={t('plans.editor.arrival')}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
