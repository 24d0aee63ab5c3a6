import { randomUUID } from 'node:crypto';
import { dayInWords, spanInWords } from '@timeline/core/day-words';
import type { Day } from '@timeline/core/days';
import type { Acceptance } from '@timeline/core/proposals/schemas';
import { tripStarting } from '@timeline/core/proposals/windows';
import { badInput, conflict } from '@timeline/core/refusal';
import { covers } from '@timeline/core/spans';
import { and, eq } from 'drizzle-orm';
import { lockPersonAndFriendships } from '../crossings/locks';
import { proposalPeople } from '../db/schema';
import type { Database } from '../db/store';
import { savePlan } from '../plans/save';
import type { Services } from '../services';
import { checkOpen } from './proposing';
import { loadProposal } from './read';

// What anyone who takes part does. Each runs in a transaction.

async function setPart(
  tx: Database,
  userId: string,
  id: string,
  part: Partial<typeof proposalPeople.$inferInsert>,
): Promise<void> {
  await tx
    .update(proposalPeople)
    .set(part)
    .where(and(eq(proposalPeople.proposalId, id), eq(proposalPeople.userId, userId)));
}

export async function markUnavailable(tx: Database, userId: string, id: string, dates: Day[]): Promise<void> {
  const { proposal } = await loadProposal(tx, userId, id, { lock: true });
  checkOpen(proposal);
  const window = { startDate: proposal.windowStart, endDate: proposal.windowEnd };
  const outside = dates.find((day) => !covers(window, day));
  if (outside)
    throw badInput(
      'outside_window',
      `${dayInWords(outside)} is not one of this trip’s days, ${spanInWords(window)}.`,
      'dates',
    );
  await setPart(tx, userId, id, { unavailable: dates });
}

async function lockConfirmed(
  tx: Database,
  userId: string,
  id: string,
  ownPlanId?: string,
): ReturnType<typeof loadProposal> {
  await lockPersonAndFriendships(tx, userId);
  const loaded = await loadProposal(tx, userId, id);
  if (loaded.proposal.status !== 'confirmed') {
    checkOpen(loaded.proposal);
    throw conflict('not_confirmed', 'This trip has no dates yet. You can answer once they are confirmed.');
  }
  if (loaded.mine.planId && loaded.mine.planId !== ownPlanId)
    throw conflict(
      'already_accepted',
      'This trip is already in your plans. Edit or delete it on your timeline.',
    );
  return loaded;
}

/** Makes the trip one of the person's own plans, by the same rules as any other, and remembers which. */
export async function acceptTrip(
  tx: Database,
  services: Services,
  userId: string,
  id: string,
  acceptance: Acceptance,
): Promise<void> {
  const planId = acceptance.planId ?? randomUUID();
  const { proposal } = await lockConfirmed(tx, userId, id, planId);
  await savePlan(tx, services, userId, planId, {
    ...acceptance,
    ...tripStarting(proposal.confirmedStart!, proposal),
    kind: 'trip',
    placeId: proposal.placeId!,
    source: 'groupTrip',
    // As a new plan, so that it can never overwrite one.
    baseVersion: 0,
  });
  await setPart(tx, userId, id, { planId, declined: false });
}

export async function declineTrip(tx: Database, userId: string, id: string): Promise<void> {
  await lockConfirmed(tx, userId, id);
  await setPart(tx, userId, id, { declined: true });
}
