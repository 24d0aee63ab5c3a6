import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { type Drag, HOLD_MS } from '../use-dragged-days';

export function DragArea({
  onDrag,
  onDrop,
  onCancel,
  children,
}: Drag & { children: ReactNode }): ReactElement {
  const from = useSharedValue(0);
  const drag = Gesture.Pan()
    .withTestId('drag-trip')
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onStart(({ x }) => {
      from.set(x);
      onDrag(x, x);
    })
    .onUpdate(({ x }) => onDrag(from.get(), x))
    .onEnd(({ x }, finished) => (finished ? onDrop(from.get(), x) : onCancel()));
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
