import BottomSheet, { BottomSheetScrollView, useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, Platform, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '@/theme/themed';
import { corner, SHEET_MS, space } from '@/theme/tokens';
import { Outside, Overlay } from './overlay';

export interface PanelProps {
  label: string;
  onClose: () => void;
  scroll: boolean;
  header: ReactNode;
  children: ReactNode;
}

const FULL_HEIGHT = ['100%'];

/** The narrow-screen form of `Sheet`. */
export default function BottomPanel({ label, onClose, scroll, header, children }: PanelProps): ReactElement {
  const styles = useLook();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  const timing = useBottomSheetTimingConfigs({ duration: SHEET_MS });
  const position = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, position.get() + 1) }));
  const topInset = insets.top + space.xxl;

  return (
    <Overlay label={label} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <GestureHandlerRootView style={styles.fill}>
          <Animated.View style={[styles.scrim, fade]}>
            <Outside onPress={() => sheet.current?.close()} />
          </Animated.View>
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={position}
            animationConfigs={timing}
            topInset={topInset}
            snapPoints={scroll ? undefined : FULL_HEIGHT}
            enableDynamicSizing={scroll}
            maxDynamicContentSize={height - topInset}
            enableContentPanningGesture={scroll}
            // Unclipped: a browser would scroll a clipped box to reach a focused input while the sheet rises.
            detached={Platform.OS === 'web'}
            enablePanDownToClose
            onClose={onClose}
            backgroundComponent={null}
            handleComponent={Grip}
            style={styles.sheet}
          >
            {scroll ? (
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: insets.bottom }}
              >
                {header}
                {children}
              </BottomSheetScrollView>
            ) : (
              <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
                {header}
                {children}
              </View>
            )}
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

function Grip(): ReactElement {
  const styles = useLook();
  return (
    <View style={styles.gripArea}>
      <View style={styles.grip} />
    </View>
  );
}

const useLook = themed((colours) => ({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colours.scrim },
  sheet: {
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: colours.page,
  },
  gripArea: { alignItems: 'center', paddingTop: space.s, paddingBottom: space.xs },
  grip: {
    width: 40,
    height: 4,
    borderRadius: corner.round,
    backgroundColor: colours.inputEdge,
    opacity: 0.5,
  },
}));
