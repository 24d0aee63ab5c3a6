import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useIsNarrow } from '@/theme/breakpoints';
import { haptics } from '@/theme/motion';
import { themed } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { AppText } from './app-text';
import { Tappable } from './tappable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  const styles = useLook();
  const narrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => {
              haptics.choice();
              onChange(option.value);
            }}
            style={[styles.option, narrow && styles.fitted]}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              <AppText
                size="secondary"
                weight={chosen ? 'strong' : 'medium'}
                tone={chosen ? 'text' : 'secondary'}
                centred
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useLook = themed((colours) => ({
  track: { flexDirection: 'row', borderRadius: corner.button, backgroundColor: colours.quiet },
  // A longer word takes room from the shorter ones.
  fitted: { flexBasis: 'auto' },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: size.tap,
    padding: space.xs,
    borderRadius: corner.button,
  },
  face: { flexGrow: 1, justifyContent: 'center', borderRadius: corner.button - 3 },
  chosen: { backgroundColor: colours.raised, boxShadow: colours.lift },
}));
