import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import { answer, api } from '@/api/client';
import { setAccount } from '@/auth/session';
import { Card } from '@/components/card';
import { confirm } from '@/components/confirm';
import { ListRow } from '@/components/list-row';
import { toast } from '@/components/toast';
import { space } from '@/theme/tokens';

export function FriendsFooter({
  blockedCount,
  style,
}: { blockedCount?: number } & Pick<ViewProps, 'style'>): ReactElement {
  const { t } = useTranslation();
  const words = t('friends.replaceLink', { returnObjects: true });
  const replaceLink = useMutation({
    mutationFn: async () => setAccount(await answer(api.POST('/me/invite-link'))),
    onSuccess: () => toast.done(words.done),
    onError: toast.error,
  });
  return (
    <Card rows style={[styles.card, style]}>
      <ListRow
        icon="refresh-cw"
        title={words.row}
        onPress={async () => (await confirm(words)) && replaceLink.mutate()}
      />
      <ListRow
        icon="slash"
        title={t('friends.block.list')}
        value={blockedCount ? String(blockedCount) : undefined}
        onPress={() => router.push('/friends/blocked')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: space.xl } });
