import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { GroupList } from '@timeline/core/groups/schemas';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { toast } from '@/components/toast';

/** The user's groups with their members, and the groups they have asked to join. */
export const useGroups = (): UseQueryResult<GroupList> =>
  useQuery({ queryKey: queryKeys.groups, queryFn: ({ signal }) => answer(api.GET('/groups', { signal })) });

export const aboutGroup = (id: string): { params: { path: { id: string } } } => ({
  params: { path: { id } },
});

/** A change to a group, which needs a connection. Even after a failure the lists are fetched again: another admin may have acted. */
export function useGroupChange<Input = void, Result = unknown>(
  change: (input: Input) => Promise<Result>,
  {
    onDone,
    quiet,
  }: { onDone?: (result: Result) => void; /** The form shows the error itself. */ quiet?: boolean } = {},
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  function refresh(): Promise<void> {
    void client.invalidateQueries({ queryKey: queryKeys.timelines });
    return client.invalidateQueries({ queryKey: queryKeys.groups });
  }
  return useMutation({
    mutationFn: change,
    async onSuccess(result) {
      await refresh();
      onDone?.(result);
    },
    onError(error) {
      if (!quiet) toast.error(error);
      void refresh();
    },
  });
}
