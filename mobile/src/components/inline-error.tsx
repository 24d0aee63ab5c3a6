import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';

export function InlineError({ message }: { message?: string | null }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={16} tone="red" />
      </View>
      <AppText size="secondary" tone="red" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: space.s },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
