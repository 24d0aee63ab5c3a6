import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Proposal, ProposalList } from '@timeline/core/proposals/schemas';
import { Refusal } from '@timeline/core/refusal';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { toast } from '@/components/toast';

/** Other people's answers raise no alert, so an open page asks again now and then. */
const ASK_AGAIN_MS = 20_000;

export const useProposals = (): UseQueryResult<ProposalList> =>
  useQuery({
    queryKey: queryKeys.proposals,
    queryFn: ({ signal }) => answer(api.GET('/proposals', { signal })),
  });

export const useProposal = (id: string): UseQueryResult<Proposal> =>
  useQuery({
    queryKey: queryKeys.proposal(id),
    queryFn: ({ signal }) => answer(api.GET('/proposals/{id}', { params: { path: { id } }, signal })),
    staleTime: 0,
    refetchInterval: ({ state }) => !state.error && state.data?.status === 'open' && ASK_AGAIN_MS,
  });

/** A change to a group trip, which needs a connection. Changes go one at a time, so quick taps arrive in order. */
export function useProposalChange<Input = void>(
  change: (input: Input) => Promise<Proposal>,
  { inForm = false } = {},
): UseMutationResult<Proposal, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: change,
    scope: { id: 'proposals' },
    async onSuccess(proposal) {
      const queryKey = queryKeys.proposal(proposal.id);
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, proposal);
      void client.invalidateQueries({ queryKey: queryKeys.proposals, exact: true });
    },
    onError(error) {
      if (!inForm) toast.error(error);
      // The trip may have been confirmed or cancelled since this screen was drawn.
      if (error instanceof Refusal) void client.invalidateQueries({ queryKey: queryKeys.proposals });
    },
  });
}
