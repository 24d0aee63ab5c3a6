import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useProfile } from '@/auth/profile';
import { toast } from '@/components/toast';
import { showEditedAccount } from '@/settings/use-profile-edit';
import { PhotoChooser } from './photo-chooser';
import { uploadPhoto } from './upload-photo';

/** Changes or removes the signed-in person's photo, and saves at once. */
export function PhotoEditor(): ReactElement {
  const profile = useProfile();
  const save = useMutation({
    mutationFn: uploadPhoto,
    onSuccess: showEditedAccount,
    onError: toast.error,
  });
  return <PhotoChooser person={profile} busy={save.isPending} onChange={save.mutate} />;
}
