import { spanInWords, spansInWords } from '@timeline/core/day-words';
import type { Plan } from '@timeline/core/plans/schemas';
import { spanLength, spanOf } from '@timeline/core/spans';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Aside } from '@/components/aside';
import { dotted } from '@/utils/dotted';
import { useToday } from '@/utils/use-today';
import { useSharingWords } from '../sharing/use-sharing-words';
import { arrivalInWords } from '../words';
import type { MyPlan, TheirPlan } from './use-shown-plan';

interface Props {
  shown: MyPlan | TheirPlan;
  /** A text button at the end of the owner's last line. */
  action?: ReactNode;
}

export function PlanFacts({ shown, action }: Props): ReactElement {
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
      <Aside icon="calendar" tone="text" text={dates} />
      {!!arrival && <Aside icon="send" tone="text" text={arrival} />}
      {!!plan.note && <Aside icon="message-square" tone="text" text={plan.note} />}
      {shown.mine && shown.pending && <Aside icon="clock" tone="accent" text={t('plans.detail.pending')} />}
      {shown.mine && (
        <View style={styles.last}>
          <View style={styles.audience}>
            <Audience plan={shown.plan} />
          </View>
          <View style={styles.action}>{action}</View>
        </View>
      )}
    </View>
  );
}

function Audience({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { audience, hidden } = useSharingWords(plan);
  return (
    <Aside icon="eye" text={dotted(audience, hidden && t('plans.sharing.hiddenFrom', { names: hidden }))} />
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.xs },
  last: { flexDirection: 'row', alignItems: 'flex-end' },
  audience: { flex: 1 },
  action: { marginVertical: -space.m, marginRight: -space.s },
});
