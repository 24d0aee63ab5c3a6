/// <reference types="expo/types/metro-require" />

// The editor comes with the timeline, so that a plan can be made however soon the connection goes.
import '../app/(app)/plans/new';
import '../app/(app)/plans/[id]/edit';

/** A browser fetches each screen's script on first use, which is too late once the connection has gone. */
export async function fetchScreens(): Promise<void> {
  const routes = require.context('../app/(app)', true, /\.tsx$/, 'lazy');
  await Promise.allSettled([import('@/components/bottom-panel'), ...routes.keys().map((key) => routes(key))]);
}
