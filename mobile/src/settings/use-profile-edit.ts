import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ProfileEdit } from '@timeline/core/people/profile-edit';
import type { Account } from '@timeline/core/people/schemas';
import { answer, api } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { setAccount, useAccount } from '@/auth/session';

/** Takes in the account that a write answered with, unless its owner has signed out meanwhile. */
export async function showEditedAccount(account: Account): Promise<void> {
  if (account.id !== useAccount.getState()?.id) return;
  await setAccount(account);
  void queryClient.invalidateQueries({ queryKey: queryKeys.timelines });
}

/** Edits go one at a time, so that the last one made is the one that holds. */
export const useProfileEdit = (
  onError?: (error: Error) => void,
): UseMutationResult<void, Error, ProfileEdit> =>
  useMutation({
    scope: { id: 'profile' },
    mutationFn: async (body) => showEditedAccount(await answer(api.PATCH('/me', { body }))),
    onError,
  });
