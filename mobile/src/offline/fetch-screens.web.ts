/// <reference types="expo/types/metro-require" />

/** A browser fetches each screen's script on first use, which is too late once the connection has gone. */
export async function fetchScreens(): Promise<void> {
  const routes = require.context('../app/(app)', true, /\.tsx$/, 'lazy');
  await Promise.allSettled([import('@/components/bottom-panel'), ...routes.keys().map((key) => routes(key))]);
}
