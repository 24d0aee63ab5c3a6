import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@timeline/core/limits';
import type { Place } from '@timeline/core/places/schemas';
import { type ProposalInput, proposalInputSchema } from '@timeline/core/proposals/schemas';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { errorMessage } from '@/api/errors';
import { Button } from '@/components/button';
import { DayInput } from '@/components/day-input';
import { ChoiceInput } from '@/components/field';
import { FormInput } from '@/components/form-input';
import { FormPage } from '@/components/form-page';
import { Input } from '@/components/input';
import { InputPair } from '@/components/input-pair';
import { PeoplePicker } from '@/components/people-picker';
import { useFriends } from '@/friends/use-friends';
import { leaveForm } from '@/navigation/leave-form';
import { PlaceInput } from '@/places/place-input';
import { useToday } from '@/utils/use-today';
import { useProposalChange } from './use-proposals';

const USUAL_LENGTH = 3;

export function NewProposalScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const friends = useFriends();
  const [place, setPlace] = useState<Place | null>(null);
  const [typedLength, setTypedLength] = useState(String(USUAL_LENGTH));
  const [choosing, setChoosing] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(proposalInputSchema),
    defaultValues: { title: '', windowStart: '', windowEnd: '', lengthDays: USUAL_LENGTH, inviteeIds: [] },
  });
  const start = useController({ control, name: 'windowStart', rules: { deps: ['windowEnd', 'lengthDays'] } });
  const end = useController({ control, name: 'windowEnd', rules: { deps: ['lengthDays'] } });
  const length = useController({ control, name: 'lengthDays' });
  const invitees = useController({ control, name: 'inviteeIds' });
  const people = friends.data?.friends ?? [];
  const invited = people.filter(({ id }) => invitees.field.value.includes(id));

  const propose = useProposalChange((body: ProposalInput) => answer(api.POST('/proposals', { body })), {
    inForm: true,
  });
  const submit = handleSubmit((input) =>
    propose.mutate(
      { ...input, placeId: place?.id, inviteeIds: invited.map(({ id }) => id) },
      { onSuccess: ({ id }) => leaveForm(`/group-trips/${id}`) },
    ),
  );

  return (
    <FormPage
      title={t('groupTrips.propose')}
      dirty={formState.isDirty || !!place}
      error={propose.error}
      footer={
        <Button label={t('groupTrips.form.send')} busy={propose.isPending} onPress={() => void submit()} />
      }
    >
      <FormInput
        control={control}
        name="title"
        label={t('groupTrips.form.title')}
        placeholder={t('groupTrips.form.titlePlaceholder')}
        limit={LIMITS.proposalTitle}
      />
      <PlaceInput
        label={t('groupTrips.form.city')}
        value={place}
        onChange={setPlace}
        onClear={() => setPlace(null)}
      />
      <InputPair>
        <DayInput
          label={t('groupTrips.form.earliest')}
          value={start.field.value || null}
          onChange={start.field.onChange}
          error={start.fieldState.error && t('groupTrips.form.earliestNeeded')}
        />
        <DayInput
          label={t('groupTrips.form.latest')}
          value={end.field.value || null}
          min={start.field.value || today}
          onChange={end.field.onChange}
          error={
            end.fieldState.error &&
            (end.field.value ? end.fieldState.error.message : t('groupTrips.form.latestNeeded'))
          }
        />
      </InputPair>
      <Input
        label={t('groupTrips.form.length')}
        inputMode="numeric"
        value={typedLength}
        onChangeText={(text) => {
          setTypedLength(text);
          length.field.onChange(Number(text.normalize('NFKC')));
        }}
        error={length.fieldState.error?.message}
      />
      <ChoiceInput
        icon="users"
        label={t('groupTrips.form.friends')}
        value={invited.map(({ displayName }) => displayName).join(', ') || undefined}
        placeholder={t('groupTrips.form.chooseFriends')}
        hint={t('groupTrips.form.friendsHint')}
        error={
          !friends.data && friends.error ? errorMessage(friends.error) : invitees.fieldState.error?.message
        }
        onPress={() => setChoosing(true)}
      />
      <PeoplePicker
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('groupTrips.form.friends')}
        people={people}
        chosenIds={invitees.field.value}
        onChange={invitees.field.onChange}
      />
    </FormPage>
  );
}
