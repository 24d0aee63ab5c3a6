import { FIRST_DAY, LAST_DAY } from '@timeline/core/days';
import { sharedSpan, spanOf } from '@timeline/core/spans';
import { meetingsOfPlan } from '@timeline/core/timeline/meetings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/section';
import { useTimeline } from '@/timeline/use-timeline';
import { Aside } from '@/components/aside';
import { useToday } from '@/utils/use-today';
import { PresenceList } from '../presence-list';
import { useCompany } from '../use-company';
import { missesByChange } from '../words';
import type { MyPlan, TheirPlan } from './use-shown-plan';

export function PlanCrossings({ shown }: { shown: MyPlan | TheirPlan }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { plan } = shown;
  const span = spanOf(plan);
  const over = span.endDate < today;
  const living = plan.kind === 'chapter' && !over;
  const { data: timeline, beyond } = useTimeline({ days: living ? undefined : span });
  if (!timeline) return null;

  // A home meets friends for years, so only what is still to come is listed, visits before neighbours.
  const ahead = { startDate: living ? today : FIRST_DAY, endDate: LAST_DAY };
  const meetings = meetingsOfPlan(timeline, plan.id)
    .map((meeting) => ({ ...meeting, spans: meeting.spans.flatMap((days) => sharedSpan(days, ahead) ?? []) }))
    .filter(({ spans }) => spans.length > 0)
    .sort((a, b) => +a.bothHome - +b.bothHome);
  if (meetings.length === 0 && (!shown.mine || beyond !== 'loaded')) return null;

  return (
    <Section title={t(over ? 'plans.detail.pastCrossings' : 'plans.detail.crossings')}>
      {meetings.length > 0 ? (
        <PresenceList ping people={meetings} span={span} />
      ) : (
        <Aside icon="users" text={t(over ? 'plans.detail.noPastCrossings' : 'plans.detail.noCrossings')} />
      )}
      {shown.mine && plan.kind !== 'chapter' && <NearMisses {...shown} />}
    </Section>
  );
}

function NearMisses({ own, plan, place }: MyPlan): ReactElement[] {
  const { t } = useTranslation();
  return missesByChange(useCompany(own.plans, plan, place)?.misses ?? []).map(
    ({ field, day, days, names }) => (
      <Aside key={day} icon="calendar" text={t(`plans.company.missed${field}`, { count: days, names })} />
    ),
  );
}
