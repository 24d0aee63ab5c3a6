import type { Person } from '@timeline/core/people/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { Section } from '@/components/section';
import { tipsByCity } from './tips-by-city';
import { useFriendTips } from './use-tips';
import { useFirstFew } from './use-first-few';

const FIRST_CITIES = 6;
const NAMES_SHOWN = 3;

/** A friend's tips by city, for their profile. Each city opens its page, narrowed to them. */
export function FriendTips({ person }: { person: Pick<Person, 'id' | 'displayName'> }): ReactElement {
  const { t } = useTranslation();
  const query = useFriendTips(person.id);
  const cities = query.data ? tipsByCity(query.data.tips, query.data.places) : [];
  const [shown, showAll] = useFirstFew(cities, FIRST_CITIES);

  return (
    <Section title={t('tips.friend.title')}>
      <QueryView
        query={query}
        isEmpty={({ tips }) => tips.length === 0}
        empty={
          <AppText size="secondary" tone="secondary">
            {t('tips.friend.none', { name: person.displayName })}
          </AppText>
        }
      >
        {() => (
          <Card rows>
            {shown.map(({ place, tips }) => (
              <ListRow
                key={place.id}
                title={place.name}
                subtitle={
                  tips
                    .slice(0, NAMES_SHOWN)
                    .map((tip) => tip.venueName)
                    .join(', ') + (tips.length > NAMES_SHOWN ? '…' : '')
                }
                value={t('tips.tipCount', { count: tips.length })}
                onPress={() => router.push(`/cities/${place.id}?by=${person.id}`)}
              />
            ))}
            {showAll}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
