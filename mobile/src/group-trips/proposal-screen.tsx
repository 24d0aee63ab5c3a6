import type { Proposal } from '@timeline/core/proposals/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { answer, api } from '@/api/client';
import { useProfile } from '@/auth/profile';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { confirm } from '@/components/confirm';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { OpenGroupsButton } from '@/groups/open-groups-button';
import { space } from '@/theme/tokens';
import { BestDates } from './best-dates';
import { OwnDays } from './own-days';
import { TripPeople } from './trip-people';
import { TripSummary } from './trip-summary';
import { useProposal, useProposalChange } from './use-proposals';

export function ProposalScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useProfile();
  const query = useProposal(id);
  const proposer = query.data?.people.find(({ user }) => user.id === query.data?.proposerId)?.user;
  const proposedBy =
    proposer &&
    (proposer.id === profile.id
      ? t('groupTrips.proposedByYou')
      : t('groupTrips.proposedBy', { name: proposer.displayName }));
  return (
    <Page
      back
      title={query.data?.title ?? t('groupTrips.one')}
      subtitle={proposedBy}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(proposal) => {
          if (proposal.status === 'open') return <OpenTrip proposal={proposal} />;
          if (proposal.status === 'confirmed') return <ConfirmedTrip proposal={proposal} />;
          return (
            <Notice icon="slash" title={t('groupTrips.cancel.done')}>
              <OpenGroupsButton />
            </Notice>
          );
        }}
      </QueryView>
    </Page>
  );
}

function OpenTrip({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { id, title, proposerId } = proposal;
  const cancel = useProposalChange(() =>
    answer(api.POST('/proposals/{id}/cancel', { params: { path: { id } } })),
  );

  async function askAndCancel(): Promise<void> {
    const agreed = await confirm({
      title: t('groupTrips.cancel.title', { title }),
      message: t('groupTrips.cancel.message'),
      action: t('groupTrips.cancel.action'),
      cancel: t('groupTrips.cancel.keep'),
      destructive: true,
    });
    if (agreed) cancel.mutate();
  }

  return (
    <>
      <TripSummary proposal={proposal} />
      <OwnDays proposal={proposal} />
      <BestDates proposal={proposal} />
      <TripPeople proposal={proposal} />
      {proposerId === profile.id && (
        <Button
          kind="text"
          destructive
          label={t('groupTrips.cancel.action')}
          busy={cancel.isPending}
          onPress={() => void askAndCancel()}
        />
      )}
    </>
  );
}

function ConfirmedTrip({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation();
  const { id, mine } = proposal;
  const decline = useProposalChange(() =>
    answer(api.POST('/proposals/{id}/decline', { params: { path: { id } } })),
  );
  return (
    <>
      <TripSummary proposal={proposal}>
        {mine.declined && (
          <AppText size="secondary" tone="secondary">
            {t('groupTrips.confirmed.declined')}
          </AppText>
        )}
        <View style={styles.answers}>
          {!mine.planId && !mine.declined && (
            <Button
              kind="outlined"
              label={t('groupTrips.confirmed.decline')}
              busy={decline.isPending}
              onPress={() => decline.mutate()}
              style={styles.answer}
            />
          )}
          {mine.planId ? (
            <Button
              kind="outlined"
              label={t('groupTrips.confirmed.open')}
              onPress={() => router.dismissTo(`/?plan=${mine.planId}`)}
              style={styles.answer}
            />
          ) : (
            <Button
              label={t('groupTrips.confirmed.accept')}
              onPress={() => router.push(`/group-trips/${id}/accept`)}
              style={styles.answer}
            />
          )}
        </View>
      </TripSummary>
      <TripPeople proposal={proposal} />
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: space.m, marginTop: space.s },
  answer: { flex: 1 },
});
