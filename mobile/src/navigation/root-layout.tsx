import '@/api/zod-config';
import '@/i18n/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Slot, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { queryClient } from '@/api/query-client';
import { restoreSession } from '@/auth/open-session';
import { ConfirmHost } from '@/components/confirm';
import { restoreAppearance, useScheme } from '@/theme/appearance';
import { loadFonts } from '@/theme/fonts';
import { useColours } from '@/theme/themed';
import { AppSurface } from './app-surface';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const scheme = useScheme();
  const colours = useColours();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // The app can open without any of these: in the system's font and scheme, or signed out.
    void Promise.allSettled([loadFonts(), restoreAppearance(), restoreSession()]).then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);

  if (!ready) return null;
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colours.page } }}>
      <QueryClientProvider client={queryClient}>
        <AppSurface>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <Slot />
          <ConfirmHost />
        </AppSurface>
      </QueryClientProvider>
    </ThemeProvider>
  );
}
