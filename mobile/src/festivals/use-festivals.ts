import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Festival, FestivalList, FestivalMark } from '@timeline/core/festivals/schemas';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { toast } from '@/components/toast';
import { currentDay } from '@/utils/use-today';

interface Marking {
  id: string;
  mark: FestivalMark | null;
}

const withMarks = (festivals: Festival[], markings: Marking[]): Festival[] =>
  festivals.map((festival) =>
    markings.reduce<Festival>(
      (marked, { id, mark }) => (id === festival.id ? { ...marked, mark } : marked),
      festival,
    ),
  );

/** Coming festivals by date. A mark shows at once, and goes again if the server does not take it. */
export function useFestivals(): UseQueryResult<Festival[]> {
  const sending = useMutationState({
    filters: { mutationKey: queryKeys.festivals, status: 'pending' },
    select: ({ state }) => state.variables as Marking,
  });
  return useQuery({
    queryKey: queryKeys.festivals,
    queryFn: ({ signal }) =>
      answer(api.GET('/festivals', { params: { query: { from: currentDay() } }, signal })),
    select: ({ festivals }) => withMarks(festivals, sending),
  });
}

/** Sets a mark, or with `null` takes it away. It needs a connection, and says so when it fails. */
export function useMarkFestival(): (marking: Marking) => void {
  const client = useQueryClient();
  return useMutation({
    mutationKey: queryKeys.festivals,
    // One at a time, so that quick taps arrive in order.
    scope: { id: 'festival-marks' },
    mutationFn({ id, mark }: Marking) {
      const params = { path: { id } };
      return answer(
        mark
          ? api.PUT('/festivals/{id}/mark', { params, body: { state: mark } })
          : api.DELETE('/festivals/{id}/mark', { params }),
      );
    },
    onSuccess(_, marking) {
      client.setQueryData<FestivalList>(
        queryKeys.festivals,
        (list) => list && { festivals: withMarks(list.festivals, [marking]) },
      );
      void client.invalidateQueries({ queryKey: queryKeys.festivals });
    },
    onError: toast.error,
  }).mutate;
}
