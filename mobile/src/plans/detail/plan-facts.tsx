import { spanInWords, spansInWords } from '@timeline/core/day-words';
import type { Plan } from '@timeline/core/plans/schemas';
import { spanLength, spanOf } from '@timeline/core/spans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { useToday } from '@/utils/use-today';
import { Remark } from '../remark';
import { useSharingWords } from '../sharing/use-sharing-words';
import { arrivalInWords, dotted } from '../words';
import type { MyPlan, TheirPlan } from './use-shown-plan';

export function PlanFacts({ shown }: { shown: MyPlan | TheirPlan }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { plan } = shown;
  const spans = shown.mine ? [spanOf(plan)] : shown.plan.spans;
  const count = spans.reduce((sum, span) => sum + spanLength(span), 0);
  const dates =
    plan.kind === 'chapter'
      ? spanInWords(spanOf(plan), today).replace(/^./, (first) => first.toUpperCase())
      : dotted(spansInWords(spans, today), t('plans.days', { count }));
  const arrival = arrivalInWords(plan);
  return (
    <View style={styles.facts}>
      <Remark icon="calendar" tone="text">
        {dates}
      </Remark>
      {!!arrival && (
        <Remark icon="send" tone="text">
          {arrival}
        </Remark>
      )}
      {!!plan.note && (
        <Remark icon="message-square" tone="text">
          {plan.note}
        </Remark>
      )}
      {shown.mine && <Audience plan={shown.plan} />}
      {shown.mine && shown.pending && (
        <Remark icon="clock" tone="accent">
          {t('plans.detail.pending')}
        </Remark>
      )}
    </View>
  );
}

function Audience({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { audience, hidden } = useSharingWords(plan);
  return (
    <Remark icon="eye">{dotted(audience, hidden && t('plans.sharing.hiddenFrom', { names: hidden }))}</Remark>
  );
}

const styles = StyleSheet.create({ facts: { gap: space.xs } });
