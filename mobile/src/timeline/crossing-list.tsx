import { spanInWords } from '@timeline/core/day-words';
import type { GetTogether } from '@timeline/core/timeline/get-togethers';
import type { Meeting } from '@timeline/core/timeline/meetings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Avatar } from '@/components/avatar';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { useColours } from '@/theme/themed';
import { useToday } from '@/utils/use-today';
import { CrossingBadge } from './grid/crossing-badge';
import { BADGE_SIZE } from './grid/marks';
import { GroupedList } from './grouped-list';
import { meetingInWords } from './words';

interface Props {
  coming: readonly GetTogether[];
  onOpen: (planId: string) => void;
  header?: ReactElement;
  padding?: ViewStyle;
}

/** Every coming crossing, by occasion. */
export function CrossingList({ coming, onOpen, header, padding }: Props): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  const today = useToday();
  if (coming.length === 0)
    return (
      <Notice icon="users" title={t('timeline.crossings.none')} message={t('timeline.crossings.noneHint')} />
    );

  const groups = coming.map((together) => ({
    title:
      together.level === 'city'
        ? together.place.name
        : t('timeline.crossings.sameCountry', { country: together.place.country }),
    detail: spanInWords(together, today),
    items: together.meetings.map((meeting) => ({ meeting, together })),
  }));
  const row = ({ meeting, together }: { meeting: Meeting; together: GetTogether }): ReactElement => (
    <ListRow
      title={meeting.friend.displayName}
      subtitle={meetingInWords(meeting, together, today)}
      leading={<Avatar person={meeting.friend} size={36} />}
      mark={
        <View aria-hidden style={styles.badge}>
          <CrossingBadge level={meeting.level} count={1} colours={colours} />
        </View>
      }
      onPress={() => onOpen(together.atHome ? meeting.friendPlanId : together.planId)}
    />
  );
  return <GroupedList {...{ groups, header, padding }} renderItem={row} />;
}

const styles = StyleSheet.create({ badge: { width: BADGE_SIZE, height: BADGE_SIZE } });
