import type { Basis } from '@timeline/core/offline/plan-basis';
import { type Draft, inputOfDraft } from '@timeline/core/plans/draft';
import { shorteningsFor, withShortenings } from '@timeline/core/plans/making-room';
import { outlookOf } from '@timeline/core/plans/outlook';
import type { OwnPlanList } from '@timeline/core/plans/schemas';
import { type Span, spanOf } from '@timeline/core/spans';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/auth/profile';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { BestTips } from '@/tips/best-tips';
import { type GivingWay, OverlapNotice } from '../overlap-notice';
import { ProblemNotice } from '../problem-notice';
import { AudienceRow } from '../sharing/audience-row';
import { ChapterEffects } from './chapter-effects';
import { CompanyCard } from './company-card';
import { Extras } from './extras';
import { PreviewRow } from './preview-row';

const NO_TEXT = { note: '', arrivalTime: '', flightNumber: '' };
const CHANGED = { shouldDirty: true, shouldValidate: true };

interface Props extends Pick<UseFormReturn<Draft>, 'control' | 'setValue' | 'trigger'>, GivingWay {
  own: OwnPlanList | undefined;
  basis: Basis;
}

/** Everything that follows from the city, dates and audience. Text never renders it again, and a typed day only later. */
export function DraftInsights(props: Props): ReactElement {
  const days = useWatch({ control: props.control, name: ['startDate', 'endDate'] });
  const [startDate, endDate] = useDeferredValue(days);
  return <InsightsOfDays {...props} {...{ startDate, endDate }} />;
}

const InsightsOfDays = memo(Insights);

function Insights({
  own,
  basis,
  control,
  setValue,
  trigger,
  givingWay,
  onGivingWay,
  startDate,
  endDate,
}: Props & Pick<Draft, keyof Span>): ReactElement {
  const { t } = useTranslation();
  const { id: ownerId } = useProfile();
  const [kind, place, sharing] = useWatch({ control, name: ['kind', 'place', 'sharing'] });
  const { planId, returnPlanId } = basis;

  const dated = place && startDate && (endDate || kind === 'chapter');
  const input = dated && {
    ...inputOfDraft({ kind, place, startDate, endDate, sharing, ...NO_TEXT }),
    returnPlanId,
  };
  const trip = dated && kind !== 'chapter' ? { id: planId, startDate, endDate: endDate! } : undefined;
  const cleared = own && trip ? withShortenings(own, shorteningsFor(own.plans, trip, givingWay)) : own;
  const { after, refusal } =
    (input && cleared && outlookOf(cleared, { planId, input, place }, ownerId)) || {};
  const plan = after?.plans.find(({ id }) => id === planId);
  const move = (field: keyof Span, day: string): void => setValue(field, day, CHANGED);

  return (
    <>
      {refusal && refusal.code !== 'trip_overlap' ? (
        <ProblemNotice message={refusal.message}>
          {refusal.code === 'trip_too_long' && (
            <Button
              small
              label={t('plans.editor.makeChapter')}
              onPress={() => setValue('kind', 'chapter', CHANGED)}
            />
          )}
        </ProblemNotice>
      ) : (
        own && trip && <OverlapNotice {...{ own, trip, givingWay, onGivingWay }} onMove={move} />
      )}
      {after && plan?.kind === 'chapter' && (
        <ChapterEffects before={own!.plans} after={after} chapter={plan} />
      )}
      {after && plan && <CompanyCard plans={after.plans} plan={plan} place={place!} onMove={move} />}
      {place && <BestTips place={place} days={plan && spanOf(plan)} />}
      <Card rows>
        <AudienceRow
          value={sharing}
          onChange={(next) => setValue('sharing', next, CHANGED)}
          country={place?.country}
        >
          {after && plan && <PreviewRow own={after} plan={plan} />}
        </AudienceRow>
        <Extras control={control} trigger={trigger} />
      </Card>
    </>
  );
}
