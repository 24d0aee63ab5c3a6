import { zodResolver } from '@hookform/resolvers/zod';
import { profileEditSchema } from '@timeline/core/people/profile-edit';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BirthdayInput } from '@/auth/birthday-input';
import { useProfile } from '@/auth/profile';
import { Button } from '@/components/button';
import { FormInput } from '@/components/form-input';
import { FormPage } from '@/components/form-page';
import { toast } from '@/components/toast';
import { leaveForm } from '@/navigation/leave-form';
import { PhotoEditor } from '@/photos/photo-editor';
import { useProfileEdit } from './use-profile-edit';

export function ProfileForm(): ReactElement {
  const { t } = useTranslation();
  const { displayName, birthdayDay, birthdayMonth } = useProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileEditSchema),
    defaultValues: { displayName, birthdayDay, birthdayMonth },
  });
  const save = useProfileEdit();
  const onSuccess = (): void => {
    toast.done(t('settings.profile.saved'));
    leaveForm('/settings');
  };

  return (
    <FormPage
      title={t('settings.profile.title')}
      dirty={formState.isDirty}
      error={save.error}
      footer={
        <Button
          label={t(save.isError ? 'common.retry' : 'common.save')}
          busy={save.isPending}
          onPress={() => void handleSubmit((edit) => save.mutate(edit, { onSuccess }))()}
        />
      }
    >
      <PhotoEditor />
      <FormInput
        control={control}
        name="displayName"
        label={t('auth.onboarding.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <BirthdayInput control={control} />
    </FormPage>
  );
}
