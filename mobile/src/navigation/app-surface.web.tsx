import { type ReactElement, type ReactNode, useEffect } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { ToastHost } from '@/components/toast';
import { useScheme } from '@/theme/appearance';
import { useColours } from '@/theme/themed';

export function AppSurface({ children }: { children: ReactNode }): ReactElement {
  const { page } = useColours();
  const scheme = useScheme();
  useEffect(() => {
    Object.assign(document.documentElement.style, { backgroundColor: page, colorScheme: scheme });
  }, [page, scheme]);
  return (
    <View style={{ flex: 1, backgroundColor: page }}>
      {children}
      {createPortal(
        // Above sheets and dialogs, which react-native-web puts at 9999.
        <div style={{ position: 'fixed', bottom: 0, left: 0, right: 0, zIndex: 10_000 }}>
          <ToastHost />
        </div>,
        document.body,
      )}
    </View>
  );
}
