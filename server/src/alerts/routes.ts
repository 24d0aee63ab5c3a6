import { alertSchema } from '@timeline/core/alerts/schemas';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { alerts } from '../db/schema';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { readAlerts } from './read';

const PAGE_SIZE = 200;

export function alertRoutes(api: Api, services: Services): void {
  api.get(
    '/notifications',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Your alerts, newest first',
        response: { 200: z.object({ notifications: z.array(alertSchema) }) },
      },
    },
    async ({ userId }) => ({
      notifications: await readAlerts(services, eq(alerts.userId, userId), PAGE_SIZE),
    }),
  );
}
