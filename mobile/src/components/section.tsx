import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { AppText } from './app-text';

interface Props {
  title: string;
  /** A text button at the end of the heading. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText weight="strong" heading={2} style={styles.title}>
          {title}
        </AppText>
        {!!action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.s, marginTop: space.xs },
  title: { flex: 1 },
  action: { marginVertical: -space.s, marginRight: -space.s },
});
