import { accountRoutes } from './account/routes';
import { alertRoutes } from './alerts/routes';
import { authRoutes } from './auth/routes';
import { festivalRoutes } from './festivals/routes';
import { friendRoutes } from './friends/routes';
import { groupRoutes } from './groups/routes';
import type { Api } from './http/api';
import { healthRoutes } from './http/health';
import { pageRoutes } from './pages/routes';
import { peopleRoutes } from './people/routes';
import { photoRoutes } from './photos/routes';
import { pingRoutes } from './pings/routes';
import { placeRoutes } from './places/routes';
import { planBatchRoutes } from './plans/batch';
import { planRoutes } from './plans/routes';
import { platformSignInRoutes } from './platform-sign-in/routes';
import { purchaseRoutes } from './purchases/routes';
import { proposalRoutes } from './proposals/routes';
import type { Services } from './services';
import { timelineRoutes } from './timeline/routes';
import { tipRoutes } from './tips/routes';

export const FEATURES: ((api: Api, services: Services) => void)[] = [
  accountRoutes,
  alertRoutes,
  authRoutes,
  festivalRoutes,
  friendRoutes,
  groupRoutes,
  healthRoutes,
  pageRoutes,
  peopleRoutes,
  photoRoutes,
  pingRoutes,
  placeRoutes,
  planBatchRoutes,
  planRoutes,
  platformSignInRoutes,
  purchaseRoutes,
  proposalRoutes,
  timelineRoutes,
  tipRoutes,
];
