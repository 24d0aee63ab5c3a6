import { useQueryClient } from '@tanstack/react-query';
import type { SavePlan } from '@timeline/core/offline/changes';
import { changesOfShortenings } from '@timeline/core/offline/plan-basis';
import { nextToSend } from '@timeline/core/offline/queue';
import { shorteningsFor, withShortenings } from '@timeline/core/plans/making-room';
import { FOR_ALL_FRIENDS, type Sharing } from '@timeline/core/plans/sharing';
import { tripsInTheWay } from '@timeline/core/plans/trip-checks';
import type { Acceptance, Proposal } from '@timeline/core/proposals/schemas';
import { Refusal } from '@timeline/core/refusal';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { Unreachable } from '@/api/errors';
import { queryKeys } from '@/api/query-keys';
import { useReachable } from '@/api/reachability';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FormPage } from '@/components/form-page';
import { QueryView } from '@/components/query-view';
import { Section } from '@/components/section';
import { toast } from '@/components/toast';
import { leaveForm } from '@/navigation/leave-form';
import { submitEdit } from '@/offline/edits';
import { useQueue } from '@/offline/queue-store';
import { syncNow } from '@/offline/sync';
import { OverlapNotice } from '@/plans/overlap-notice';
import { AudiencePicker } from '@/plans/sharing/audience-picker';
import { useOwnPlans } from '@/plans/use-own-plans';
import { newId } from '@/utils/new-id';
import { TripSummary } from './trip-summary';
import { useProposal, useProposalChange } from './use-proposals';

/** It never overtakes the offline queue, which may hold a hide switch that must cover the new plan. */
async function sendAcceptance(id: string, body: Acceptance, shortened: SavePlan[]): Promise<Proposal> {
  await syncNow();
  if (!useReachable.getState() || nextToSend(useQueue.getState().edits).length > 0) throw new Unreachable();
  for (const change of shortened) await submitEdit(change);
  return answer(api.POST('/proposals/{id}/accept', { params: { path: { id } }, body }));
}

const isOverlap = (error: unknown): boolean => error instanceof Refusal && error.body.code === 'trip_overlap';

export function AcceptScreen(): ReactElement {
  const { t } = useTranslation();
  const client = useQueryClient();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProposal(id);
  const [planId] = useState(newId);
  const [sharing, setSharing] = useState<Sharing>(FOR_ALL_FRIENDS);
  const [givingWay, onGivingWay] = useState<string[]>([]);

  const own = useOwnPlans().data;
  const trip = query.data?.confirmed && { ...query.data.confirmed, id: query.data.mine.planId ?? planId };
  const shortenings = own && trip ? shorteningsFor(own.plans, trip, givingWay) : [];
  const overlapping =
    !own || !trip || tripsInTheWay(withShortenings(own, shortenings).plans, trip).length > 0;

  const accept = useProposalChange(
    () => {
      // While a trip is still in the way the server will refuse, so no other is shortened for nothing.
      const shortened = overlapping
        ? []
        : changesOfShortenings(own, useQueue.getState().edits, shortenings, planId);
      return sendAcceptance(id, { ...sharing, planId }, shortened);
    },
    { inForm: true },
  );

  function submit(): void {
    accept.mutate(undefined, {
      onSuccess() {
        toast.done(t('groupTrips.confirmed.added'));
        leaveForm(`/group-trips/${id}`);
      },
      // Also after a failure: the plan may have been saved, or a trip added elsewhere may be in the way.
      onSettled() {
        for (const queryKey of [queryKeys.plans, queryKeys.timelines])
          void client.invalidateQueries({ queryKey });
      },
    });
  }

  return (
    <FormPage
      title={query.data ? t('groupTrips.confirmed.form', { title: query.data.title }) : t('groupTrips.one')}
      dirty={sharing !== FOR_ALL_FRIENDS}
      // Once an overlap is mended, the refusal that it caused no longer holds.
      error={isOverlap(accept.error) && !overlapping ? null : accept.error}
      footer={
        query.data && (
          <Button label={t('groupTrips.confirmed.add')} busy={accept.isPending} onPress={submit} />
        )
      }
    >
      <QueryView query={query}>
        {(proposal) => (
          <>
            <TripSummary proposal={proposal} />
            {own && trip && <OverlapNotice {...{ own, trip, givingWay, onGivingWay }} />}
            <Section title={t('plans.sharing.title')}>
              <AppText size="secondary" tone="secondary">
                {t('groupTrips.confirmed.privacy')}
              </AppText>
            </Section>
            <AudiencePicker value={sharing} onChange={setSharing} country={proposal.place?.country} />
          </>
        )}
      </QueryView>
    </FormPage>
  );
}
