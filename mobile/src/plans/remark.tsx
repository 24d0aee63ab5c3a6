import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type Tone } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { space } from '@/theme/tokens';

interface Props {
  icon: IconName;
  tone?: Tone;
  children: string;
}

/** A quiet line of fact, led by an icon. */
export function Remark({ icon, tone = 'secondary', children }: Props): ReactElement {
  return (
    <View style={styles.remark}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} tone="secondary" />
      </View>
      <AppText size="secondary" tone={tone} style={styles.words}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', gap: space.s },
  icon: { paddingTop: 2 },
  words: { flex: 1 },
});
