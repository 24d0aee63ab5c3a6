import { sql } from 'drizzle-orm';
import type { Services } from '../services';
import { type Api, DONE, doneResponse } from './api';

export function healthRoutes(api: Api, { db }: Services): void {
  api.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Answers once the database does', response: doneResponse },
    },
    async () => {
      await db.execute(sql`select 1`);
      return DONE;
    },
  );
}
