import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { themed } from '@/theme/themed';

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

export function CrashedScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  // A script that failed to download is only asked for again by a reload.
  const tryAgain = Platform.OS === 'web' ? () => window.location.reload() : retry;
  return (
    <View role="main" style={styles.page}>
      <Notice
        icon="alert-circle"
        title={t('navigation.crashed.title')}
        message={t('navigation.crashed.message')}
      >
        <Button label={t('common.retry')} onPress={() => void tryAgain()} />
      </Notice>
    </View>
  );
}

const useLook = themed((colours) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colours.page },
}));
