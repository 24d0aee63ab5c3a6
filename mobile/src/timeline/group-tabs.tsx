import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/chip';
import { useGroups } from '@/groups/use-groups';
import { space } from '@/theme/tokens';

/** Friends, then a tab for each group. With no groups there are no tabs. */
export function GroupTabs({ groupId }: { groupId: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const groups = useGroups().data?.groups ?? [];
  if (groups.length === 0 && !groupId) return null;
  const tabs = [{ id: undefined, name: t('timeline.tabs.friends') }, ...groups];
  return (
    <View role="radiogroup" aria-label={t('timeline.tabs.label')} style={styles.tabs}>
      <ChipRow scroll>
        {tabs.map(({ id, name }) => (
          <Chip
            key={id ?? ''}
            label={name}
            selected={id === groupId}
            onPress={() => router.setParams({ group: id, plan: undefined })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { marginTop: -space.s, paddingBottom: space.s, paddingHorizontal: space.gutter },
});
