import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { useProfile } from '@/auth/profile';
import { setAccount } from '@/auth/session';
import { toast } from '@/components/toast';
import { PhotoChooser } from './photo-chooser';
import { uploadPhoto } from './upload-photo';

/** Changes or removes the signed-in person's photo, and saves at once. */
export function PhotoEditor(): ReactElement {
  const profile = useProfile();
  const save = useMutation({
    mutationFn: uploadPhoto,
    async onSuccess(account) {
      await setAccount(account);
      void queryClient.invalidateQueries({ queryKey: queryKeys.timelines });
    },
    onError: toast.error,
  });
  return <PhotoChooser person={profile} busy={save.isPending} onChange={save.mutate} />;
}
