import { LIMITS } from '@timeline/core/limits';
import type { Confirmation, ProposalInput } from '@timeline/core/proposals/schemas';
import { possibleTrips } from '@timeline/core/proposals/windows';
import { badInput, conflict, Refusal } from '@timeline/core/refusal';
import { and, eq, inArray } from 'drizzle-orm';
import { storeAlerts } from '../alerts/store';
import { lockPeople } from '../crossings/locks';
import { alerts, friendLinks, proposalPeople, proposals } from '../db/schema';
import type { Database } from '../db/store';
import type { Gazetteer } from '../places/gazetteer';
import { requirePlace } from '../places/lookup';
import { loadProposal, type StoredProposal } from './read';

// What the proposer does. Each runs in a transaction and locks them, which holds off the end of a friendship.

export function checkOpen({ status }: StoredProposal): void {
  if (status === 'confirmed')
    throw conflict('proposal_closed', 'This trip already has its dates, so they can no longer change.');
  if (status === 'cancelled') throw conflict('proposal_closed', 'This trip has been cancelled.');
}

const alertInvitees = (
  tx: Database,
  { id, proposerId, title }: StoredProposal,
  type: 'tripProposed' | 'tripConfirmed',
  userIds: string[],
): Promise<void> =>
  storeAlerts(
    tx,
    userIds
      .filter((userId) => userId !== proposerId)
      .map((userId) => ({
        userId,
        friendId: proposerId,
        type,
        subjectId: id,
        detail: title,
        alertSwitch: 'groupTrips',
      })),
  );

export async function propose(
  tx: Database,
  gazetteer: Gazetteer,
  proposerId: string,
  input: ProposalInput,
): Promise<string> {
  const placeId = input.placeId ? requirePlace(gazetteer, input.placeId).id : null;
  const inviteeIds = [...new Set(input.inviteeIds)].filter((id) => id !== proposerId);
  await lockPeople(tx, [proposerId]);
  const friendCount = await tx.$count(
    friendLinks,
    and(eq(friendLinks.userId, proposerId), inArray(friendLinks.friendId, inviteeIds)),
  );
  if (friendCount === 0 || friendCount < inviteeIds.length)
    throw badInput(
      'not_a_friend',
      'You can invite only your friends. Check who you have chosen.',
      'inviteeIds',
    );
  if (
    (await tx.$count(proposals, and(eq(proposals.proposerId, proposerId), eq(proposals.status, 'open')))) >=
    LIMITS.openProposals
  )
    throw conflict(
      'too_many_proposals',
      `You have ${LIMITS.openProposals} group trips without dates. Confirm or cancel some first.`,
    );

  const [proposal] = await tx
    .insert(proposals)
    .values({ ...input, proposerId, placeId })
    .returning();
  await tx
    .insert(proposalPeople)
    .values([proposerId, ...inviteeIds].map((userId) => ({ proposalId: proposal!.id, userId })));
  await alertInvitees(tx, proposal!, 'tripProposed', inviteeIds);
  return proposal!.id;
}

async function lockOwnProposal(tx: Database, userId: string, id: string): ReturnType<typeof loadProposal> {
  await lockPeople(tx, [userId]);
  const loaded = await loadProposal(tx, userId, id, { lock: true });
  if (loaded.proposal.proposerId !== userId)
    throw new Refusal(403, {
      code: 'not_the_proposer',
      message: 'Only the person who proposed this trip can do that.',
    });
  return loaded;
}

async function close(
  tx: Database,
  proposal: StoredProposal,
  outcome: Partial<StoredProposal>,
): Promise<void> {
  await tx.update(proposals).set(outcome).where(eq(proposals.id, proposal.id));
  await tx
    .delete(alerts)
    .where(and(eq(alerts.friendId, proposal.proposerId), eq(alerts.subjectId, proposal.id)));
}

export async function confirmWindow(
  tx: Database,
  gazetteer: Gazetteer,
  userId: string,
  id: string,
  { startDate, placeId: chosenId }: Confirmation,
): Promise<void> {
  const { proposal, parts } = await lockOwnProposal(tx, userId, id);
  const placeId = chosenId ? requirePlace(gazetteer, chosenId).id : proposal.placeId;
  if (proposal.confirmedStart === startDate && proposal.placeId === placeId) return;
  checkOpen(proposal);
  if (!possibleTrips(proposal).some((trip) => trip.startDate === startDate))
    throw badInput('not_a_window', 'Choose one of the dates on offer for this trip.', 'startDate');
  if (!placeId) throw badInput('city_needed', 'Choose a city to confirm this trip.', 'placeId');
  await close(tx, proposal, { status: 'confirmed', confirmedStart: startDate, placeId });
  await alertInvitees(
    tx,
    proposal,
    'tripConfirmed',
    parts.map((part) => part.userId),
  );
}

export async function cancelProposal(tx: Database, userId: string, id: string): Promise<void> {
  const { proposal } = await lockOwnProposal(tx, userId, id);
  if (proposal.status === 'cancelled') return;
  checkOpen(proposal);
  await close(tx, proposal, { status: 'cancelled' });
}

/** Takes someone off every trip that a former friend proposed. */
export async function dropInvitations(tx: Database, inviteeId: string, proposerId: string): Promise<void> {
  const theirs = tx.select({ id: proposals.id }).from(proposals).where(eq(proposals.proposerId, proposerId));
  await tx
    .delete(proposalPeople)
    .where(and(eq(proposalPeople.userId, inviteeId), inArray(proposalPeople.proposalId, theirs)));
}
