import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useListPadding } from '@/components/page';

/** What stands under the viewer's row when nobody else's does. */
export function NoRows({
  searching,
  groupId,
}: {
  searching: boolean;
  groupId: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const whose = groupId ? 'group' : 'friends';
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useListPadding()}>
      {searching ? (
        <Notice
          icon="search"
          title={t('timeline.search.noMatch')}
          message={t('timeline.search.noMatchHint')}
        />
      ) : (
        <Notice
          icon="users"
          title={t(`timeline.empty.${whose}.title`)}
          message={t(`timeline.empty.${whose}.message`)}
        >
          <Button
            label={t(`timeline.empty.${whose}.action`)}
            onPress={() =>
              router.navigate(groupId ? { pathname: '/groups/[id]', params: { id: groupId } } : '/friends')
            }
          />
        </Notice>
      )}
    </ScrollView>
  );
}
