import { spanInWords } from '@timeline/core/day-words';
import type { GetTogether } from '@timeline/core/timeline/get-togethers';
import type { Meeting } from '@timeline/core/timeline/meetings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { CardList } from '@/components/card-list';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { useColours } from '@/theme/themed';
import { useToday } from '@/utils/use-today';
import { badgeEmblem } from './grid/badge';
import { EmblemView } from './grid/emblem-view';
import { meetingInWords } from './words';

interface Props {
  coming: readonly GetTogether[];
  onOpen: (planId: string) => void;
  header?: ReactElement;
}

/** Every coming crossing, by occasion. */
export function CrossingList({ coming, onOpen, header }: Props): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  const today = useToday();
  if (coming.length === 0)
    return (
      <Notice icon="users" title={t('timeline.crossings.none')} message={t('timeline.crossings.noneHint')} />
    );

  const row = (meeting: Meeting, together: GetTogether): ReactElement => (
    <ListRow
      key={meeting.id}
      title={meeting.friend.displayName}
      subtitle={meetingInWords(meeting, together, today)}
      leading={<Avatar person={meeting.friend} size={36} />}
      mark={
        <View aria-hidden>
          <EmblemView {...badgeEmblem(meeting.level, 1, colours)} />
        </View>
      }
      onPress={() => onOpen(together.atHome ? meeting.friendPlanId : together.planId)}
    />
  );
  const sections = coming.map((together) => ({
    title:
      together.level === 'city'
        ? together.place.name
        : t('timeline.crossings.sameCountry', { country: together.place.country }),
    note: spanInWords(together, today),
    rows: together.meetings.map((meeting) => row(meeting, together)),
  }));
  return <CardList sections={sections} header={header} />;
}
