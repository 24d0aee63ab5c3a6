import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, type ViewProps } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { toast } from '@/components/toast';
import { turnOnNotifications, usePermission } from './use-permission';

/** Shows only while this device could show notifications and may not. */
export function PermissionCard({ style }: Pick<ViewProps, 'style'>): ReactElement | null {
  const { t } = useTranslation();
  const permission = usePermission();
  if (permission !== 'askable' && permission !== 'refused') return null;
  const askable = permission === 'askable';
  const outOfReach = !askable && Platform.OS === 'web';
  return (
    <Card rows style={style}>
      <ListRow
        title={t('alerts.permission.title')}
        subtitle={t(`alerts.permission.${outOfReach ? 'refusedOnWeb' : permission}`)}
        trailing={
          !outOfReach && (
            <Button
              small
              kind="outlined"
              label={t(askable ? 'alerts.permission.turnOn' : 'alerts.permission.openSettings')}
              onPress={() =>
                void (askable ? turnOnNotifications() : Linking.openSettings()).catch(toast.error)
              }
            />
          )
        }
      />
    </Card>
  );
}
