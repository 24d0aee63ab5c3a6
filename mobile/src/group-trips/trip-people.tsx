import type { Proposal } from '@timeline/core/proposals/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/auth/profile';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { PersonRow } from '@/friends/person-row';

export function TripPeople({
  proposal: { people, peopleCount, confirmed },
}: {
  proposal: Proposal;
}): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const unnamed = peopleCount - people.length;

  function answerOf({ unavailable, accepted }: Proposal['people'][number]): string {
    if (confirmed) return accepted ? t('groupTrips.people.accepted') : '';
    if (!unavailable) return t('groupTrips.people.unanswered');
    return unavailable.length > 0
      ? t('groupTrips.people.cannot', { count: unavailable.length })
      : t('groupTrips.people.anyDay');
  }

  return (
    <Section title={t('groupTrips.people.title')}>
      <Card rows>
        {people.map((person) => (
          <PersonRow
            key={person.user.id}
            person={person.user}
            title={person.user.id === profile.id ? t('common.you') : person.user.displayName}
            subtitle={answerOf(person)}
          />
        ))}
        {unnamed > 0 && (
          <ListRow
            title={t('groupTrips.people.others', { count: unnamed })}
            subtitle={t('groupTrips.people.othersHint')}
          />
        )}
      </Card>
    </Section>
  );
}
