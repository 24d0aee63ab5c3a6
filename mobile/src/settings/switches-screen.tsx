import { type AlertSwitches, alertSwitchesSchema } from '@timeline/core/people/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionCard } from '@/alerts/permission-card';
import { useProfile } from '@/auth/profile';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Page } from '@/components/page';
import { SwitchRow } from '@/components/switch-row';
import { toast } from '@/components/toast';
import { useProfileEdit } from './use-profile-edit';

export function SwitchesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page back title={t('settings.switches.title')}>
      <PermissionCard />
      <Card rows>
        {alertSwitchesSchema.keyof().options.map((name) => (
          <AlertSwitch key={name} name={name} />
        ))}
      </Card>
      <AppText size="secondary" tone="secondary">
        {t('settings.switches.note')}
      </AppText>
    </Page>
  );
}

/** Moves at once, and back if the save fails. */
function AlertSwitch({ name }: { name: keyof AlertSwitches }): ReactElement {
  const { t } = useTranslation();
  const { alertSwitches } = useProfile();
  const save = useProfileEdit(toast.error);
  return (
    <SwitchRow
      title={t(`settings.switches.${name}.title`)}
      subtitle={t(`settings.switches.${name}.hint`)}
      value={!!(save.isPending ? save.variables.alertSwitches : alertSwitches)?.[name]}
      onChange={(on) => save.mutate({ alertSwitches: { [name]: on } })}
    />
  );
}
