import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme/tokens';
import { AppText } from './app-text';

interface Props {
  title: string;
  subtitle?: string;
  titleSize: 'page' | 'lead' | 'section';
  leading?: ReactNode;
  actions?: ReactNode;
}

/** The top line of a page, form or sheet. */
export function PageHeader({ title, subtitle, titleSize, leading, actions }: Props): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.words}>
        <AppText size={titleSize} heading={1} numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText size="secondary" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.tap + 2 * space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.gutter,
    paddingVertical: space.m,
  },
  words: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
