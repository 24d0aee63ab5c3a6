import { spanOf } from '@timeline/core/spans';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/notice';
import { PageHeader } from '@/components/page-header';
import { QueryView } from '@/components/query-view';
import { RoundButton } from '@/components/round-button';
import { Sheet } from '@/components/sheet';
import { VenueList } from '@/tips/venue-list';
import { dotted } from '@/utils/dotted';
import { DeleteButton, EditButton, PlanTooButton } from './detail/plan-actions';
import { PlanCrossings } from './detail/plan-crossings';
import { PlanFacts } from './detail/plan-facts';
import { useShownPlan } from './detail/use-shown-plan';
import { peopleInWords } from './words';

interface Props {
  planId: string;
  onClose: () => void;
}

interface Parts {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  body: ReactNode;
}

function useParts({ planId, onClose }: Props): Parts {
  const { t } = useTranslation();
  const query = useShownPlan(planId);
  const shown = query.data;
  if (!shown) {
    const gone = <Notice icon="slash" title={t('plans.unavailable')} message={t('plans.unavailableHint')} />;
    return { title: t('plans.detail.title'), body: <QueryView query={query}>{() => gone}</QueryView> };
  }

  const { plan, place } = shown;
  const whose = shown.mine
    ? t(`plans.detail.yours.${plan.kind}`)
    : t(`plans.detail.theirs.${plan.kind}`, { name: peopleInWords([shown.owner]) });
  const header = (
    <>
      <PlanFacts shown={shown} action={shown.mine && <DeleteButton shown={shown} onClose={onClose} />} />
      <PlanCrossings shown={shown} />
      {!shown.mine && <PlanTooButton shown={shown} />}
    </>
  );
  return {
    title: place.name,
    subtitle: dotted(whose, place.country),
    actions: shown.mine && <EditButton shown={shown} />,
    body: (
      <VenueList key={planId} place={place} days={shown.mine ? spanOf(plan) : undefined} header={header} />
    ),
  };
}

/** A plan beside the timeline. It fills its parent and scrolls by itself. */
export function PlanDetail(props: Props): ReactElement {
  const { t } = useTranslation();
  const { body, actions, ...words } = useParts(props);
  return (
    <View style={styles.fill}>
      <PageHeader
        {...words}
        titleSize="lead"
        actions={
          <>
            {actions}
            <RoundButton icon="x" label={t('common.close')} onPress={props.onClose} />
          </>
        }
      />
      {body}
    </View>
  );
}

/** The same in a sheet. */
export function PlanSheet(props: Props): ReactElement {
  const { body, ...header } = useParts(props);
  return (
    <Sheet open scroll={false} onClose={props.onClose} {...header}>
      {body}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
