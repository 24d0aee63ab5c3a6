import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type Tone } from './app-text';
import { Icon, type IconName } from './icon';
import { space } from '@/theme/tokens';

interface Props {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** A quiet line of fact, led by an icon. */
export function Aside({ icon, text, tone = 'secondary' }: Props): ReactElement {
  return (
    <View aria-live="polite" style={styles.aside}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <AppText size="secondary" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  aside: { flexDirection: 'row', gap: space.s },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
