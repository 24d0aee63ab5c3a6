import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { answer, api } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { toast } from '@/components/toast';

const about = (userId: string) => ({ params: { path: { userId } } }) as const;

export const acceptRequest = (userId: string): Promise<unknown> =>
  answer(api.POST('/friends/{userId}/accept', about(userId)));

/** Removes a friend, or declines their request. */
export const partFrom = (userId: string): Promise<unknown> =>
  answer(api.DELETE('/friends/{userId}', about(userId)));

export const withdrawRequest = (handle: string): Promise<unknown> =>
  answer(api.DELETE('/friends/requests/{handle}', { params: { path: { handle } } }));

/** Who is a friend decides nearly every answer, so all are fetched again. Waits for the friend list only. */
function refreshAfterChange(): Promise<void> {
  void queryClient.invalidateQueries();
  return queryClient.invalidateQueries({ queryKey: queryKeys.friends }, { cancelRefetch: false });
}

/** A change of friendship, which needs a connection. A failure shows as a toast unless `onError` shows it. */
export function useFriendChange<Input, Result>(
  change: (input: Input) => Promise<Result>,
  {
    onSuccess,
    onError = toast.error,
  }: { onSuccess?: (result: Result, input: Input) => void; onError?: (error: Error) => void } = {},
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: change,
    onSuccess(result, input) {
      onSuccess?.(result, input);
      return refreshAfterChange();
    },
    onError(error) {
      onError(error);
      // The other person may have withdrawn or answered meanwhile.
      void queryClient.invalidateQueries({ queryKey: queryKeys.friends });
    },
  });
}
