import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { space } from '@/theme/tokens';
import { AppText } from './app-text';
import { Button } from './button';
import type { Question } from './confirm';
import { Dialog } from './overlay';

const useAsked = create<(Question & { resolve: (agreed: boolean) => void }) | null>(() => null);

function settle(agreed: boolean): void {
  useAsked.getState()?.resolve(agreed);
  useAsked.setState(null, true);
}

export function confirm(question: Question): Promise<boolean> {
  settle(false);
  return new Promise((resolve) => useAsked.setState({ ...question, resolve }, true));
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const asked = useAsked();
  if (!asked) return null;
  return (
    <Dialog narrow label={asked.title} onClose={() => settle(false)}>
      <View style={styles.question}>
        <AppText size="section" heading={1}>
          {asked.title}
        </AppText>
        <AppText tone="secondary">{asked.message}</AppText>
        <View style={styles.buttons}>
          <Button
            small
            kind="text"
            label={asked.cancel ?? t('common.cancel')}
            onPress={() => settle(false)}
          />
          <Button small destructive={asked.destructive} label={asked.action} onPress={() => settle(true)} />
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.s, padding: space.xl, paddingTop: space.l },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.m,
    marginTop: space.l,
  },
});
