import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';

/** The way on from a page with nothing more to do. */
export function OpenGroupsButton(): ReactElement {
  const { t } = useTranslation();
  return <Button kind="outlined" label={t('groups.open')} onPress={() => router.dismissTo('/groups')} />;
}
