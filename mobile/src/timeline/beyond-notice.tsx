import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { themed, useColours } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';

/** Floats over days that are not here yet, which would otherwise read as days with no plans. */
export function BeyondNotice({ state }: { state: 'loading' | 'failed' }): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const colours = useColours();
  const retry = (): void =>
    void queryClient.refetchQueries({ queryKey: queryKeys.timelines, type: 'active' });
  return (
    <View role="status" style={styles.notice}>
      {state === 'loading' && <ActivityIndicator aria-hidden size="small" color={colours.accent} />}
      <AppText size="secondary" style={styles.words}>
        {t(`timeline.beyond.${state}`)}
      </AppText>
      {state === 'failed' && <Button small kind="text" label={t('common.retry')} onPress={retry} />}
    </View>
  );
}

const useLook = themed((colours) => ({
  notice: {
    position: 'absolute',
    top: '40%',
    alignSelf: 'center',
    maxWidth: '92%',
    minHeight: size.tap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: corner.sheet,
    backgroundColor: colours.frost,
    boxShadow: colours.float,
  },
  words: { flexShrink: 1 },
}));
