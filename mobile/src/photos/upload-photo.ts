import type { Account } from '@timeline/core/people/schemas';
import { answer, api } from '@/api/client';
import type { PickedPhoto } from './pick-photo';

/** Sets the profile photo, or removes it for null. */
export const uploadPhoto = (photo: PickedPhoto | null): Promise<Account> =>
  answer(
    photo
      ? api.PUT('/me/photo', { body: { base64: photo.base64 }, timeOutMs: 60_000 })
      : api.DELETE('/me/photo'),
  );
