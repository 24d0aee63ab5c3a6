import type { Proposal, ProposalSummary } from '@timeline/core/proposals/schemas';
import { rankWindows, tripStarting } from '@timeline/core/proposals/windows';
import { notFound } from '@timeline/core/refusal';
import { circleAsSeen } from '@timeline/core/visibility/circle';
import { and, desc, eq, ne } from 'drizzle-orm';
import { proposalPeople, proposals } from '../db/schema';
import type { Database } from '../db/store';
import type { Gazetteer } from '../places/gazetteer';
import type { Services } from '../services';
import { loadCircle } from '../timeline/circle';

export type StoredProposal = typeof proposals.$inferSelect;
type Part = typeof proposalPeople.$inferSelect;

/** A proposal with everyone's true answers. It answers 404 to anyone who takes no part in it. */
export async function loadProposal(
  db: Database,
  viewerId: string,
  id: string,
  { lock = false } = {},
): Promise<{ proposal: StoredProposal; mine: Part; parts: Part[] }> {
  const query = db.select().from(proposals).where(eq(proposals.id, id));
  const [proposal] = await (lock ? query.for('no key update') : query);
  const parts = await db.select().from(proposalPeople).where(eq(proposalPeople.proposalId, id));
  const mine = parts.find(({ userId }) => userId === viewerId);
  if (!proposal || !mine) throw notFound('group trip');
  return { proposal, mine, parts };
}

const summaryOf = (gazetteer: Gazetteer, proposal: StoredProposal, mine: Part): ProposalSummary => ({
  ...proposal,
  place: proposal.placeId ? gazetteer.find(proposal.placeId)! : null,
  confirmed: proposal.confirmedStart ? tripStarting(proposal.confirmedStart, proposal) : null,
  mine,
});

/** Newest first, without the cancelled. */
export async function proposalsOf(
  { db, gazetteer }: Pick<Services, 'db' | 'gazetteer'>,
  viewerId: string,
): Promise<ProposalSummary[]> {
  const rows = await db
    .select({ proposal: proposals, mine: proposalPeople })
    .from(proposalPeople)
    .innerJoin(proposals, eq(proposals.id, proposalPeople.proposalId))
    .where(and(eq(proposalPeople.userId, viewerId), ne(proposals.status, 'cancelled')))
    .orderBy(desc(proposals.createdAt), proposals.id);
  return rows.map(({ proposal, mine }) => summaryOf(gazetteer, proposal, mine));
}

/**
 * Only the viewer's own friends are named. "Accepted" is read off the viewer's timeline, so declining, saying nothing
 * and accepting with a plan that the viewer cannot see all look the same.
 */
export async function proposalAsSeenBy(
  { db, gazetteer }: Services,
  viewerId: string,
  id: string,
): Promise<Proposal> {
  const { proposal, mine, parts } = await loadProposal(db, viewerId, id);
  const summary = summaryOf(gazetteer, proposal, mine);
  const partOf = new Map(parts.map((part) => [part.userId, part]));
  const days = summary.confirmed ?? tripStarting(proposal.windowStart, proposal);
  const circle = await loadCircle(db, viewerId, days, [...partOf.keys()]);
  const { rows } = circleAsSeen({ ...circle, others: circle.others.filter(({ bond }) => bond.friends) });
  return {
    ...summary,
    people: rows.map(({ user, segments }) => {
      const { unavailable, planId } = partOf.get(user.id)!;
      return { user, unavailable, accepted: segments.some((segment) => segment.planId === planId) };
    }),
    peopleCount: parts.length,
    unansweredCount: parts.filter(({ unavailable }) => !unavailable).length,
    windows: rankWindows(
      proposal,
      parts.map(({ unavailable }) => unavailable),
    ),
  };
}
