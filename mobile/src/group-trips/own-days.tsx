import type { Day } from '@timeline/core/days';
import type { Proposal } from '@timeline/core/proposals/schemas';
import { daysToChooseFrom } from '@timeline/core/proposals/windows';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { DayTicks } from './day-ticks';
import { useProposalChange } from './use-proposals';

/** Each tap shows at once and is saved. If the save fails, the days go back to what the server has. */
export function OwnDays({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation();
  const [sending, setSending] = useState<Day[] | null>(null);
  const save = useProposalChange((dates: Day[]) =>
    answer(
      api.PUT('/proposals/{id}/unavailability', { params: { path: { id: proposal.id } }, body: { dates } }),
    ),
  );
  const answered = sending ?? proposal.mine.unavailable;
  const ticked = answered ?? [];

  function send(dates: Day[]): void {
    setSending(dates);
    save.mutate(dates, { onSettled: () => setSending(null) });
  }

  return (
    <Section title={t('groupTrips.cannot.title')}>
      <Card>
        <AppText size="secondary" tone="secondary">
          {t('groupTrips.cannot.hint')}
        </AppText>
        <DayTicks
          days={daysToChooseFrom(proposal)}
          ticked={ticked}
          onToggle={(day) =>
            send(ticked.includes(day) ? ticked.filter((other) => other !== day) : [...ticked, day])
          }
        />
        {!answered && (
          <Button small kind="outlined" label={t('groupTrips.cannot.any')} onPress={() => send([])} />
        )}
      </Card>
    </Section>
  );
}
