import { lazy } from 'react';

// The sheet brings Reanimated and Gesture Handler, which the first screen need not wait for.
export const BottomPanel = lazy(() => import('./bottom-panel'));
