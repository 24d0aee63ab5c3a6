import type { Day } from '@timeline/core/days';
import type { Span } from '@timeline/core/spans';
import { comingGetTogethers } from '@timeline/core/timeline/get-togethers';
import type { Timeline } from '@timeline/core/timeline/schemas';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FloatingButton } from '@/components/floating-button';
import { useIsDesktop } from '@/theme/breakpoints';
import { haptics } from '@/theme/motion';
import { themed } from '@/theme/themed';
import { corner, space } from '@/theme/tokens';
import { useToday } from '@/utils/use-today';
import { DaySheet } from './day-sheet';
import { oneDay } from './grid/calendar';
import type { Lane } from './grid/lanes';
import type { Zoom } from './grid/scale';
import { type GridHandle, TimelineGrid } from './grid/timeline-grid';
import { LeadCard } from './lead-card';
import { NoRows } from './no-rows';
import { type Choice, PlanChooser } from './plan-chooser';
import { SidePanel } from './side-panel';
import { Toolbar } from './toolbar';
import { useIsShort } from './use-is-short';
import { useSelection } from './use-selection';

interface Props {
  timeline: Timeline;
  groupId: string | undefined;
  pendingIds: ReadonlySet<string>;
  onDaysNear: (days: Span) => void;
  /** Floats over the grid. */
  children?: ReactNode;
}

const addTrip = ({ startDate, endDate }: Span): void =>
  router.push({ pathname: '/plans/new', params: { kind: 'trip', startDate, endDate } });

/** The grid with its controls, and the sheets that it opens. */
export function TimelineView({ timeline, groupId, pendingIds, onDaysNear, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const today = useToday();
  const desktop = useIsDesktop();
  const short = useIsShort();
  const grid = useRef<GridHandle>(null);
  const [zoom, setZoom] = useState<Zoom>('month');
  const [search, setSearch] = useState<string>();
  const [day, setDay] = useState<Day>();
  const [choice, setChoice] = useState<Choice>();
  const selection = useSelection(timeline);
  const searched = useDeferredValue(search);

  const coming = comingGetTogethers(timeline, today);
  const [next] = coming;
  const { focus, reveal } = selection;
  const tint = focus?.isTrip ? focus : next && { ...next, crossing: true };

  const openPlan = (planId: string): void => {
    setDay(undefined);
    setChoice(undefined);
    selection.open(planId);
  };
  const choose = (lane: Lane, planIds?: string[]): void => {
    haptics.choice();
    if (planIds?.length === 1) selection.open(planIds[0]!, true);
    else setChoice({ lane, planIds });
  };
  const addTripOn = (start: Day): void => {
    setDay(undefined);
    addTrip(oneDay(start));
  };

  return (
    <View style={styles.view}>
      <View style={styles.main}>
        <View style={styles.controls}>
          {next && !desktop && !short && search === undefined && <LeadCard next={next} />}
          <Toolbar
            {...{ zoom, search }}
            onZoom={setZoom}
            onSearch={setSearch}
            onToday={() => grid.current?.goTo(today)}
            onTurn={(screenfuls) => grid.current?.turn(screenfuls)}
          />
        </View>
        <View style={[styles.grid, desktop && styles.framed]}>
          <TimelineGrid
            ref={grid}
            {...{ timeline, zoom, tint, reveal, pendingIds, onDaysNear }}
            search={searched}
            selectedPlanId={selection.markedId}
            empty={<NoRows searching={timeline.rows.length > 1} groupId={groupId} />}
            onChoose={choose}
            onDay={setDay}
            onDragTrip={addTrip}
          />
          {children}
        </View>
        <FloatingButton label={t('timeline.addPlan')} onPress={() => router.push('/plans/new')} />
      </View>
      <SidePanel coming={coming} planId={selection.planId} onOpen={openPlan} onClose={selection.close} />
      {day && <DaySheet {...{ timeline, day }} onDay={setDay} onOpenPlan={openPlan} onAddTrip={addTripOn} />}
      {choice && (
        <PlanChooser
          {...choice}
          pendingIds={pendingIds}
          onOpenPlan={openPlan}
          onClose={() => setChoice(undefined)}
        />
      )}
    </View>
  );
}

const useLook = themed((colours) => ({
  view: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  controls: { gap: space.m, paddingHorizontal: space.gutter, paddingBottom: space.m },
  grid: { flex: 1, borderTopWidth: 1, borderColor: colours.line },
  framed: {
    marginLeft: space.gutter,
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
}));
