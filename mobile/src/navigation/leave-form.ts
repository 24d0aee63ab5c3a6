import { type Href, router, useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';
import { confirm } from '@/components/confirm';
import { i18n } from '@/i18n/i18n';
import { goBack } from './go-back';

let saved = false;

/** Closes a form after a save, without asking. Goes back, or to `to` in the form's place. */
export function leaveForm(to?: Href): void {
  saved = true;
  if (to) router.dismissTo(to);
  else goBack();
}

const forgetSave = (): void => {
  saved = false;
};

const mayLeave = async (): Promise<boolean> =>
  saved ||
  confirm({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    action: i18n.t('common.discard.action'),
    cancel: i18n.t('common.discard.keep'),
    destructive: true,
  });

/** Asks before a screen with unsaved changes is closed, swiped away or, in a browser, unloaded. */
export function useDiscardGuard(dirty: boolean): void {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => forgetSave(), []));
  usePreventRemove(dirty, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);
}
