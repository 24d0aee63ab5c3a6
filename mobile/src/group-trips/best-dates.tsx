import { spanInWords } from '@timeline/core/day-words';
import type { Place } from '@timeline/core/places/schemas';
import type { Confirmation, Proposal, TripWindow } from '@timeline/core/proposals/schemas';
import { isFree } from '@timeline/core/proposals/windows';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { useProfile } from '@/auth/profile';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { confirm } from '@/components/confirm';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { PlacePicker } from '@/places/place-input';
import { useToday } from '@/utils/use-today';
import { useProposalChange } from './use-proposals';

const SHOWN_AT_FIRST = 5;

export function BestDates({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const profile = useProfile();
  const { id, place, windows, people, peopleCount, unansweredCount } = proposal;
  const [showAll, setShowAll] = useState(false);
  const [needsCity, setNeedsCity] = useState<TripWindow | null>(null);
  const settle = useProposalChange((body: Confirmation) =>
    answer(api.POST('/proposals/{id}/confirm', { params: { path: { id } }, body })),
  );

  async function askAndConfirm(window: TripWindow, city: Place): Promise<void> {
    const agreed = await confirm({
      title: t('groupTrips.confirm.title', { dates: spanInWords(window, today), city: city.name }),
      message: t('groupTrips.confirm.message'),
      action: t('groupTrips.confirm.action'),
    });
    if (agreed) settle.mutate({ startDate: window.startDate, placeId: city.id });
  }

  function whoIsFree(window: TripWindow): string {
    if (window.freeCount === peopleCount) return t('groupTrips.windows.everyone');
    const count = t('groupTrips.windows.some', { free: window.freeCount, all: peopleCount });
    const names = people
      .filter(({ unavailable }) => !isFree(unavailable, window))
      .map(({ user }) => (user.id === profile.id ? t('groupTrips.windows.you') : user.displayName));
    return names.length > 0
      ? `${count} · ${t('groupTrips.windows.busy', { names: names.join(', ') })}`
      : count;
  }

  return (
    <Section title={t('groupTrips.windows.title')}>
      {unansweredCount > 0 && (
        <AppText size="secondary" tone="secondary">
          {t('groupTrips.windows.unanswered', { count: unansweredCount })}
        </AppText>
      )}
      <Card rows testID="windows">
        {(showAll ? windows : windows.slice(0, SHOWN_AT_FIRST)).map((window) => (
          <ListRow
            key={window.startDate}
            title={spanInWords(window, today)}
            subtitle={whoIsFree(window)}
            trailing={
              proposal.proposerId === profile.id && (
                <Button
                  small
                  kind="outlined"
                  label={t('groupTrips.confirm.action')}
                  aria-label={t('groupTrips.confirm.dates', { dates: spanInWords(window, today) })}
                  busy={settle.isPending && settle.variables.startDate === window.startDate}
                  onPress={() => (place ? void askAndConfirm(window, place) : setNeedsCity(window))}
                />
              )
            }
          />
        ))}
      </Card>
      {windows.length > SHOWN_AT_FIRST && (
        <Button
          small
          kind="text"
          label={
            showAll
              ? t('groupTrips.windows.showBest', { count: SHOWN_AT_FIRST })
              : t('groupTrips.windows.showAll', { count: windows.length })
          }
          onPress={() => setShowAll(!showAll)}
        />
      )}
      {needsCity && (
        <PlacePicker
          open
          title={t('groupTrips.confirm.chooseCity')}
          onClose={() => setNeedsCity(null)}
          onPick={(city) => void askAndConfirm(needsCity, city)}
        />
      )}
    </Section>
  );
}
