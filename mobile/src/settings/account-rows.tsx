import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { answer, api } from '@/api/client';
import { useProfile } from '@/auth/profile';
import { forgetSession } from '@/auth/session';
import { signOut } from '@/auth/sign-out';
import { forgetDecisions } from '@/calendar/decisions';
import { Card } from '@/components/card';
import { confirm } from '@/components/confirm';
import { ListRow } from '@/components/list-row';
import { toast } from '@/components/toast';
import { dropQueue } from '@/offline/leaving';
import { useColours } from '@/theme/themed';
import { discardExport, saveExport } from './save-export';

const SLOW_CALL_MS = 60_000;

/** Export, sign out and delete. */
export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const { id, email } = useProfile();
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={useColours().accent} />;

  const exporting = useMutation({
    mutationFn: async () =>
      saveExport(JSON.stringify(await answer(api.GET('/me/export', { timeOutMs: SLOW_CALL_MS })), null, 2)),
    onError: toast.error,
  });
  const leaving = useMutation({
    mutationFn: signOut,
    onMutate: discardExport,
    onError: toast.error,
  });
  const deleting = useMutation({
    async mutationFn() {
      await answer(api.DELETE('/me', { timeOutMs: SLOW_CALL_MS }));
      await Promise.all([dropQueue(id), forgetDecisions(id), forgetSession()]);
      discardExport();
      toast.done(t('settings.delete.done'));
    },
    onError: toast.error,
  });
  async function askToDelete(): Promise<void> {
    const { title, message, action } = t('settings.delete', { returnObjects: true });
    if (await confirm({ title, message, action, destructive: true })) deleting.mutate();
  }

  return (
    <Card rows>
      <ListRow
        icon="download"
        title={t('settings.export')}
        subtitle={t('settings.exportHint')}
        mark={exporting.isPending ? spinner : null}
        onPress={() => exporting.isPending || exporting.mutate()}
      />
      <ListRow
        icon="log-out"
        title={t('settings.signOut')}
        subtitle={email ?? undefined}
        mark={leaving.isPending ? spinner : null}
        onPress={() => leaving.isPending || leaving.mutate()}
      />
      <ListRow
        destructive
        icon="trash-2"
        title={t('settings.delete.row')}
        mark={deleting.isPending ? spinner : null}
        onPress={() => deleting.isPending || void askToDelete()}
      />
    </Card>
  );
}
