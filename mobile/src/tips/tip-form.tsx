import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { Place } from '@timeline/core/places/schemas';
import type { Tip, TipCategory } from '@timeline/core/tips/schemas';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { confirm } from '@/components/confirm';
import { FormInput } from '@/components/form-input';
import { FormPage } from '@/components/form-page';
import { toast } from '@/components/toast';
import { leaveForm } from '@/navigation/leave-form';
import { queueEdit, submitEdit } from '@/offline/edits';
import { PlaceInput } from '@/places/place-input';
import { newId } from '@/utils/new-id';
import { HiddenTripNote } from './hidden-trip-note';
import { TipDetails, type TipFields, tipFieldsSchema } from './tip-details';
import { confirmEdit } from './tip-edits';
import { useFormCity } from './use-city';
import { useTipMatch } from './use-tip-match';

export interface PlacedTip {
  tip: Tip;
  place: Place;
}

export function TipForm({ editing }: { editing?: PlacedTip }): ReactElement {
  const { t } = useTranslation();
  const [freshId] = useState(newId);
  const [place, pickPlace] = useFormCity(editing?.place);
  const [chosen, choose] = useState<TipCategory | undefined>(editing?.tip.category);
  const opening = { venueName: editing?.tip.venueName ?? '', note: editing?.tip.note ?? '' };
  const { control, handleSubmit, setValue, setFocus, formState } = useForm<TipFields>({
    resolver: zodResolver(tipFieldsSchema),
    defaultValues: { placeId: place?.id ?? '', ...opening },
  });
  const reworded = useWatch({
    control,
    compute: ({ venueName, note }) => venueName !== opening.venueName || note !== opening.note,
  });
  const placeId = place?.id;
  useEffect(() => {
    if (placeId) setValue('placeId', placeId, { shouldValidate: true });
  }, [placeId, setValue]);

  const { city, match } = useTipMatch(placeId, editing?.tip.id);
  const dirty = reworded || (!!editing && (chosen !== editing.tip.category || placeId !== editing.place.id));

  const save = useMutation({
    mutationFn(fields: TipFields) {
      const { earlier, category } = match(fields.venueName);
      return submitEdit({
        kind: 'saveTip',
        tipId: editing?.tip.id ?? earlier?.id ?? freshId,
        place: place!,
        merges: !!(editing && earlier),
        input: { ...fields, category: chosen ?? category, note: fields.note || earlier?.note },
      });
    },
    onSuccess() {
      confirmEdit(t('tips.form.saved'));
      leaveForm();
    },
  });

  async function remove({ tip, place: itsPlace }: PlacedTip): Promise<void> {
    const question = {
      title: t('tips.form.deleteTitle', { name: tip.venueName }),
      message: t('tips.form.deleteMessage'),
      action: t('common.delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await queueEdit({ kind: 'deleteTip', tipId: tip.id, venueName: tip.venueName, place: itsPlace });
    toast.done(t('tips.form.deleted'));
    leaveForm();
  }

  return (
    <FormPage
      title={t(editing ? 'tips.form.editTitle' : 'tips.form.newTitle')}
      dirty={dirty}
      error={save.error}
      footer={
        <Button
          label={t(save.error ? 'common.retry' : 'tips.form.save')}
          busy={save.isPending}
          onPress={() => void handleSubmit((fields) => save.mutate(fields))()}
        />
      }
    >
      <PlaceInput
        label={t('tips.form.city')}
        value={place}
        onChange={pickPlace}
        error={formState.errors.placeId?.message}
      />
      <FormInput
        control={control}
        name="venueName"
        label={t('tips.form.name')}
        placeholder={t('tips.form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('note')}
      />
      <TipDetails
        {...{ control, city, match, chosen }}
        edited={editing?.tip}
        saving={save.isPending || save.isSuccess}
        onChoose={choose}
        onName={(name) => setValue('venueName', name, { shouldValidate: true })}
      />
      {place && <HiddenTripNote place={place} />}
      {editing && (
        <Button
          kind="text"
          destructive
          label={t('tips.form.delete')}
          onPress={() => void remove(editing).catch(toast.error)}
        />
      )}
    </FormPage>
  );
}
