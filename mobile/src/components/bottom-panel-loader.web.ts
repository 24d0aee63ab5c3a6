import { lazy } from 'react';
import { DialogPanel } from './dialog-panel';

// The sheet brings Reanimated and Gesture Handler, which the first screen need not wait for.
// If the connection goes before they arrive, a dialog does the same job.
export const BottomPanel = lazy(() => import('./bottom-panel').catch(() => ({ default: DialogPanel })));
