import { isNotNull } from 'drizzle-orm';
import { expect } from 'vitest';
import { LEASE_SECONDS } from '../alerts/outbox';
import { alerts } from '../db/schema';
import type { Database } from '../db/store';

/** Waits until every alert has been sent, even one whose sender was cut off and whose lease must run out first. */
export const outboxEmpties = (db: Database) =>
  expect
    .poll(() => db.$count(alerts, isNotNull(alerts.sendAfter)), { timeout: 3 * LEASE_SECONDS * 1000 })
    .toBe(0);
