import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useReachable } from '@/api/reachability';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { themed } from '@/theme/themed';
import { goBack } from './go-back';

export function MissingScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  return (
    <View role="main" style={styles.page}>
      <Notice icon="compass" title={t('navigation.missing.title')} message={t('navigation.missing.message')}>
        <Button label={t('navigation.missing.action')} onPress={() => router.replace('/')} />
      </Notice>
    </View>
  );
}

export function CrashedScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const offline = !useReachable();
  // A script that failed to download is only asked for again by a reload, which offline would lose the page.
  const tryAgain = Platform.OS === 'web' ? () => window.location.reload() : retry;
  const notFetched = offline && error.name === 'AsyncRequireError';
  const words = notFetched ? 'notFetched' : 'crashed';
  return (
    <View role="main" style={styles.page}>
      <Notice
        icon={notFetched ? 'wifi-off' : 'alert-circle'}
        title={t(`navigation.${words}.title`)}
        message={t(`navigation.${words}.message`)}
      >
        {!notFetched && <Button label={t('common.retry')} onPress={() => void tryAgain()} />}
        <Button kind={notFetched ? 'filled' : 'text'} label={t('common.back')} onPress={goBack} />
      </Notice>
    </View>
  );
}

const useLook = themed((colours) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colours.page },
}));
