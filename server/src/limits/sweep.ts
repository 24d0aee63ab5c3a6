import { lt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { rateCounts, sessions, signInCodes, spareCodes } from '../db/schema';
import { logFailure } from '../log';
import type { Services } from '../services';

const SWEEP_EVERY_MS = 15 * 60_000;

export function sweepExpiredRows(app: FastifyInstance, { db, now }: Services): void {
  async function sweep(): Promise<void> {
    await db.delete(rateCounts).where(lt(rateCounts.resetsAt, now()));
    for (const table of [signInCodes, spareCodes, sessions])
      await db.delete(table).where(lt(table.expiresAt, now()));
  }
  const timer = setInterval(
    () => sweep().catch((error) => logFailure('Sweeping expired rows', error)),
    SWEEP_EVERY_MS,
  );
  timer.unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
