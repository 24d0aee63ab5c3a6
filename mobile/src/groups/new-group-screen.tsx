import { zodResolver } from '@hookform/resolvers/zod';
import { type GroupInput, groupInputSchema } from '@timeline/core/groups/schemas';
import { LIMITS } from '@timeline/core/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { Button } from '@/components/button';
import { FormInput } from '@/components/form-input';
import { FormPage } from '@/components/form-page';
import { leaveForm } from '@/navigation/leave-form';
import { SharingNote } from './sharing-note';
import { useGroupChange } from './use-groups';

export function NewGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(groupInputSchema),
    defaultValues: { name: '' },
  });
  const create = useGroupChange((body: GroupInput) => answer(api.POST('/groups', { body })), {
    quiet: true,
    onDone: ({ id }) => leaveForm(`/groups/${id}`),
  });
  const submit = handleSubmit((input) => create.mutate(input));

  return (
    <FormPage
      title={t('groups.new')}
      dirty={formState.isDirty}
      error={create.error}
      footer={<Button label={t('groups.create')} busy={create.isPending} onPress={() => void submit()} />}
    >
      <FormInput
        control={control}
        name="name"
        label={t('groups.name')}
        placeholder={t('groups.namePlaceholder')}
        limit={LIMITS.groupName}
        returnKeyType="done"
      />
      <SharingNote />
    </FormPage>
  );
}
