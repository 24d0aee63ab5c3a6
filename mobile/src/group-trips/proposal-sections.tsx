import type { Day } from '@timeline/core/days';
import type { ProposalSummary } from '@timeline/core/proposals/schemas';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/auth/profile';
import { Button } from '@/components/button';
import type { CardSection } from '@/components/card-list';
import { ListRow } from '@/components/list-row';
import { dotted } from '@/utils/dotted';
import { datesInWords } from './proposal-words';
import type { groupTrips } from './strings';

/** The group trips part of the Groups tab. */
export function proposalSections(t: TFunction, proposals: ProposalSummary[], today: Day): CardSection[] {
  const isComing = ({ mine, confirmed, windowEnd }: ProposalSummary): boolean =>
    !mine.declined && (confirmed?.endDate ?? windowEnd) >= today;
  const rowOf = (proposal: ProposalSummary): ReactElement => (
    <ProposalRow key={proposal.id} proposal={proposal} today={today} />
  );
  return [
    {
      title: t('groupTrips.title'),
      action: (
        <Button
          small
          kind="text"
          icon="plus"
          label={t('groupTrips.propose')}
          onPress={() => router.push('/group-trips/new')}
        />
      ),
      rows: proposals.filter(isComing).map(rowOf),
      empty: t('groupTrips.none'),
    },
    { title: t('groupTrips.earlier'), rows: proposals.filter((proposal) => !isComing(proposal)).map(rowOf) },
  ];
}

function standingOf(
  { confirmed, mine, proposerId }: ProposalSummary,
  userId: string,
): keyof typeof groupTrips.standing {
  if (confirmed) return mine.planId ? 'accepted' : mine.declined ? 'declined' : 'toAccept';
  if (proposerId === userId) return 'toConfirm';
  return mine.unavailable ? 'marked' : 'toMark';
}

function ProposalRow({ proposal, today }: { proposal: ProposalSummary; today: Day }): ReactElement {
  const { t } = useTranslation();
  const standing = t(`groupTrips.standing.${standingOf(proposal, useProfile().id)}`);
  return (
    <ListRow
      title={proposal.title}
      subtitle={`${datesInWords(t, proposal, today)}\n${dotted(proposal.place?.name, standing)}`}
      onPress={() => router.push(`/group-trips/${proposal.id}`)}
    />
  );
}
