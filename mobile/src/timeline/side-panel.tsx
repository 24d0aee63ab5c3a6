import type { GetTogether } from '@timeline/core/timeline/get-togethers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanDetail, PlanSheet } from '@/plans/plan-detail';
import { useIsDesktop } from '@/theme/breakpoints';
import { CrossingList } from './crossing-list';
import { LeadCard } from './lead-card';

interface Props {
  coming: readonly GetTogether[];
  planId: string | undefined;
  onOpen: (planId: string) => void;
  onClose: () => void;
}

/** Beside the grid on a desktop: the open plan, or else the coming crossings. Narrower, the plan opens as a sheet. */
export function SidePanel({ coming, planId, onOpen, onClose }: Props): ReactElement | null {
  if (!useIsDesktop()) return planId ? <PlanSheet planId={planId} onClose={onClose} /> : null;
  return (
    <View role="complementary" style={styles.panel}>
      {planId ? (
        <PlanDetail planId={planId} onClose={onClose} />
      ) : (
        <CrossingList coming={coming} onOpen={onOpen} header={coming[0] && <LeadCard next={coming[0]} />} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { width: '30%', minWidth: 350, maxWidth: 420 } });
