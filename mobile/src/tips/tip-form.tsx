import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { LIMITS } from '@timeline/core/limits';
import type { Place } from '@timeline/core/places/schemas';
import { categoryOfName } from '@timeline/core/tips/category-words';
import { isSameVenue } from '@timeline/core/tips/save';
import { type Tip, type TipCategory, tipInputSchema } from '@timeline/core/tips/schemas';
import { venueKey } from '@timeline/core/tips/venue-key';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/button';
import { confirm } from '@/components/confirm';
import { FormInput } from '@/components/form-input';
import { FormPage } from '@/components/form-page';
import { toast } from '@/components/toast';
import { leaveForm } from '@/navigation/leave-form';
import { queueEdit, submitEdit } from '@/offline/edits';
import { PlaceInput } from '@/places/place-input';
import { newId } from '@/utils/new-id';
import { Aside } from '@/components/aside';
import { CategoryChips } from './category-chips';
import { HiddenTripNote } from './hidden-trip-note';
import { NameSuggestions } from './name-suggestions';
import { confirmEdit } from './tip-edits';
import { useFormCity } from './use-form-city';
import { useCityTips, useOwnTips } from './use-tips';

export interface PlacedTip {
  tip: Tip;
  place: Place;
}

const fieldsSchema = tipInputSchema.omit({ category: true });
type Fields = z.infer<typeof fieldsSchema>;

export function TipForm({ editing }: { editing?: PlacedTip }): ReactElement {
  const { t } = useTranslation();
  const [freshId] = useState(newId);
  const [place, pickPlace] = useFormCity(editing?.place);
  const [chosen, choose] = useState<TipCategory | undefined>(editing?.tip.category);
  const { control, handleSubmit, setValue, setFocus, formState } = useForm<Fields>({
    resolver: zodResolver(fieldsSchema),
    defaultValues: {
      placeId: place?.id ?? '',
      venueName: editing?.tip.venueName ?? '',
      note: editing?.tip.note ?? '',
    },
  });
  const [typed, note] = useWatch({ control, name: ['venueName', 'note'] });
  const placeId = place?.id;
  useEffect(() => {
    if (placeId) setValue('placeId', placeId, { shouldValidate: true });
  }, [placeId, setValue]);

  const city = useCityTips(placeId).data;
  const named = { placeId: placeId ?? '', venueKey: venueKey(typed) };
  const venue = city?.venues.find((other) => other.venueKey === named.venueKey);
  const earlier = useOwnTips().data?.tips.find(
    (tip) => tip.id !== editing?.tip.id && isSameVenue(tip, named),
  );
  const category = chosen ?? earlier?.category ?? venue?.category ?? categoryOfName(typed) ?? 'eat';
  const dirty = editing
    ? typed !== editing.tip.venueName ||
      note !== (editing.tip.note ?? '') ||
      category !== editing.tip.category ||
      placeId !== editing.place.id
    : !!(typed || note);

  const save = useMutation({
    mutationFn: (fields: Fields) =>
      submitEdit({
        kind: 'saveTip',
        tipId: editing?.tip.id ?? earlier?.id ?? freshId,
        place: place!,
        merges: !!(editing && earlier),
        input: { ...fields, category, note: fields.note || earlier?.note },
      }),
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
      {venue && venue.friendCount > 0 ? (
        <Aside
          icon="star"
          tone={venue.agreed ? 'amberText' : 'secondary'}
          text={t('tips.form.joins', { count: venue.friendCount })}
        />
      ) : (
        city &&
        typed !== editing?.tip.venueName && (
          <NameSuggestions
            city={city}
            typed={typed}
            onPick={({ name }) => setValue('venueName', name, { shouldValidate: true })}
          />
        )
      )}
      {earlier && !save.isPending && !save.isSuccess && (
        <Aside icon="edit-2" text={t(editing ? 'tips.form.replaces' : 'tips.form.again')} />
      )}
      <CategoryChips value={category} onChange={choose} />
      <FormInput
        control={control}
        name="note"
        label={t('tips.form.note')}
        placeholder={earlier?.note ?? t('tips.form.notePlaceholder')}
        limit={LIMITS.tipNote}
        multiline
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
