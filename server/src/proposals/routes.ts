import {
  acceptanceSchema,
  confirmationSchema,
  type Proposal,
  proposalInputSchema,
  proposalListSchema,
  proposalSchema,
  unavailabilitySchema,
} from '@timeline/core/proposals/schemas';
import type { Database } from '../db/store';
import { inTransaction } from '../db/transaction';
import { type Api, idParams } from '../http/api';
import type { Services } from '../services';
import { acceptTrip, declineTrip, markUnavailable } from './answering';
import { cancelProposal, confirmWindow, propose } from './proposing';
import { proposalAsSeenBy, proposalsOf } from './read';

const response = { 200: proposalSchema };
const shapes = { params: idParams, response };

export function proposalRoutes(api: Api, services: Services): void {
  const { db, gazetteer } = services;
  const config = { access: 'member' } as const;

  /** Every change answers with the proposal as it then stands. */
  async function after(
    userId: string,
    id: string,
    change: (tx: Database) => Promise<void>,
  ): Promise<Proposal> {
    await inTransaction(db, change);
    return proposalAsSeenBy(services, userId, id);
  }

  api.get(
    '/proposals',
    {
      config,
      schema: { summary: 'The group trips you take part in', response: { 200: proposalListSchema } },
    },
    async ({ userId }) => ({ proposals: await proposalsOf(services, userId) }),
  );

  api.post(
    '/proposals',
    { config, schema: { summary: 'Propose a group trip to friends', body: proposalInputSchema, response } },
    async ({ userId, body }) =>
      proposalAsSeenBy(
        services,
        userId,
        await inTransaction(db, (tx) => propose(tx, gazetteer, userId, body)),
      ),
  );

  api.get(
    '/proposals/:id',
    { config, schema: { summary: 'A group trip with all its windows, ranked', ...shapes } },
    ({ userId, params }) => proposalAsSeenBy(services, userId, params.id),
  );

  api.put(
    '/proposals/:id/unavailability',
    { config, schema: { summary: 'Replace the days you cannot do', body: unavailabilitySchema, ...shapes } },
    ({ userId, params: { id }, body }) =>
      after(userId, id, (tx) => markUnavailable(tx, userId, id, body.dates)),
  );

  api.post(
    '/proposals/:id/confirm',
    {
      config,
      schema: { summary: 'Confirm one window, as the proposer', body: confirmationSchema, ...shapes },
    },
    ({ userId, params: { id }, body }) =>
      after(userId, id, (tx) => confirmWindow(tx, gazetteer, userId, id, body)),
  );

  api.post(
    '/proposals/:id/cancel',
    { config, schema: { summary: 'Cancel a trip that has no dates yet, as the proposer', ...shapes } },
    ({ userId, params: { id } }) => after(userId, id, (tx) => cancelProposal(tx, userId, id)),
  );

  api.post(
    '/proposals/:id/accept',
    { config, schema: { summary: 'Add a confirmed trip to your plans', body: acceptanceSchema, ...shapes } },
    ({ userId, params: { id }, body }) =>
      after(userId, id, (tx) => acceptTrip(tx, services, userId, id, body)),
  );

  api.post(
    '/proposals/:id/decline',
    { config, schema: { summary: 'Decline a confirmed trip; nobody is told', ...shapes } },
    ({ userId, params: { id } }) => after(userId, id, (tx) => declineTrip(tx, userId, id)),
  );
}
