import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '@/components/toast';
import { useColours } from '@/theme/themed';

/** What every screen is drawn on. */
export function AppSurface({ children }: { children: ReactNode }): ReactElement {
  const { page } = useColours();
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      {children}
      <ToastHost />
    </GestureHandlerRootView>
  );
}
