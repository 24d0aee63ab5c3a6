import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { GroupList } from '@timeline/core/groups/schemas';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';

/** The user's groups with their members, and the groups they have asked to join. */
export const useGroups = (): UseQueryResult<GroupList> =>
  useQuery({ queryKey: queryKeys.groups, queryFn: ({ signal }) => answer(api.GET('/groups', { signal })) });
