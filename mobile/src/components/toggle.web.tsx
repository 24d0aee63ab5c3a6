import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '@/theme/motion';
import { themed } from '@/theme/themed';
import { corner, size } from '@/theme/tokens';
import { Tappable } from './tappable';
import type { ToggleProps } from './toggle';

const SLIDE = { transitionProperty: 'transform, background-color', transitionDuration: '160ms' } as object;

/** React Native for Web's switch has a thumb that overhangs its track, and is lost on a dark card. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const styles = useLook();
  const slide = !useReducedMotion() && SLIDE;
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn, slide]}>
        <View style={[styles.thumb, value && styles.thumbOn, slide]} />
      </View>
    </Tappable>
  );
}

const useLook = themed((colours) => ({
  target: { height: size.tap, justifyContent: 'center', borderRadius: corner.round },
  track: { width: 48, padding: 3, borderRadius: corner.round, backgroundColor: colours.inputEdge },
  trackOn: { backgroundColor: colours.accent },
  thumb: { width: 22, height: 22, borderRadius: corner.round, backgroundColor: colours.card },
  thumbOn: { transform: [{ translateX: 20 }] },
}));
