import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { haptics } from '@/theme/motion';
import { themed } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  /** With it the chip is a radio (or the `role` given); without, a button. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, onPress, ...props }: Props): ReactElement {
  const styles = useLook();
  const tone = selected ? 'accentLabel' : 'text';
  return (
    <Tappable
      {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
      {...props}
      onPress={(event) => {
        haptics.choice();
        onPress?.(event);
      }}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <AppText size="secondary" weight="medium" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

/** Chips that wrap, or with `scroll` stay on one line that runs into the page's gutters. */
export function ChipRow({ scroll, children }: { scroll?: boolean; children: ReactNode }): ReactElement {
  const styles = useLook();
  if (!scroll) return <View style={styles.wrap}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const useLook = themed((colours) => ({
  target: { minHeight: size.tap, maxWidth: '100%', justifyContent: 'center', borderRadius: corner.round },
  chip: {
    minHeight: 36,
    minWidth: size.tap,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: corner.round,
    backgroundColor: colours.quiet,
  },
  selected: { backgroundColor: colours.accent },
  label: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  line: { gap: space.s, paddingHorizontal: space.gutter },
}));
