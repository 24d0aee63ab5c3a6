import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '@/theme/breakpoints';
import { size, space } from '@/theme/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  /** The current choice, shown at the end. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron, inside the pressed area. */
  mark?: ReactNode;
  /** Buttons of its own, beside the pressed area. */
  trailing?: ReactNode;
  destructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  mark,
  trailing,
  destructive,
  ...press
}: Props): ReactElement {
  const tone = destructive ? 'red' : 'text';
  const leadsOn = press.onPress && !trailing && !destructive;
  const cramped = useIsCramped();
  const lines = [subtitle, cramped && value].filter(Boolean).join('\n');
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <AppText weight="medium" tone={tone}>
          {title}
        </AppText>
        {!!lines && (
          <AppText size="secondary" tone="secondary">
            {lines}
          </AppText>
        )}
      </View>
      {!!value && !cramped && (
        <AppText size="secondary" tone="secondary" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {mark === undefined ? leadsOn && <Icon name="chevron-right" tone="secondary" /> : mark}
    </>
  );
  return (
    <View style={styles.row}>
      {press.onPress ? (
        <Tappable {...press} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingRight: space.l },
});
