import { randomUUID } from 'node:crypto';
import {
  type PlanEdit,
  planBatchAnswerSchema,
  planBatchSchema,
  withEditsApplied,
} from '@timeline/core/plans/batch';
import type { Plan, PlanInput } from '@timeline/core/plans/schemas';
import { notFound, type RefusalBody } from '@timeline/core/refusal';
import { ALL_TIME } from '@timeline/core/spans';
import { lockPersonAndFriendships } from '../crossings/locks';
import { deletedPlans } from '../db/schema';
import type { Database } from '../db/store';
import { inTransaction } from '../db/transaction';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { surroundingsOf } from './queries';
import { checkPlanCount, store, withInputSaved } from './save';

const BODY_LIMIT_BYTES = 4 * 1024 * 1024;

/** Crossings are worked out once, from the end state, so no friend is alerted to a state on the way there. */
async function applyBatch(
  tx: Database,
  services: Services,
  ownerId: string,
  edits: PlanEdit[],
): Promise<(RefusalBody | null)[]> {
  await lockPersonAndFriendships(tx, ownerId);
  const ids = edits.flatMap(({ planId, input }) => [planId, input?.returnPlanId ?? planId]);
  const { plans: before, usedIds } = await surroundingsOf(tx, ownerId, ids[0]!, ALL_TIME, ids);
  const stored = new Map(before.map((plan) => [plan.id, plan]));

  // After a lost answer the run comes again: skip each plan's edits up to the one that it last took.
  const takenUpTo = new Map<string, number>();
  for (const [at, { planId, input }] of edits.entries()) {
    const plan = stored.get(planId);
    if (input?.edit && input.edit.chain === plan?.editChain && input.edit.step <= plan.editStep!)
      takenUpTo.set(planId, at);
  }
  const fresh = edits.filter(({ planId }, at) => at > (takenUpTo.get(planId) ?? -1));

  const made = new Set<string>();
  const save = (plans: readonly Plan[], input: PlanInput, edit: PlanEdit): Plan[] => {
    const { planId } = edit;
    const has = (id: string): boolean => plans.some((plan) => plan.id === id);
    const previous = fresh.slice(0, fresh.indexOf(edit)).findLast((other) => other.planId === planId);
    if (!has(planId) && (usedIds.includes(planId) || input.baseVersion)) throw notFound('plan');
    const lastChain = previous ? previous.input?.edit?.chain : stored.get(planId)?.editChain;
    const wished = input.returnPlanId;
    const isFree = wished && wished !== planId && !usedIds.includes(wished) && !has(wished);
    const after = withInputSaved(services, plans, input, {
      id: planId,
      ownerId,
      followsOwnEdit: !!input.edit && input.edit.chain === lastChain,
      returnPlanId: isFree ? wished : randomUUID(),
    });
    checkPlanCount(after.length);
    for (const { id } of after) if (!stored.has(id)) made.add(id);
    return after;
  };
  const { plans: after, refusals } = withEditsApplied(before, fresh, save, services.now().toISOString());

  // A repeat must find a trace of every edit, even one that changed nothing or a plan that came and went.
  const taken = new Map(
    edits.filter((edit) => !refusals.has(edit)).map(({ planId, input }) => [planId, input?.edit]),
  );
  const traced = after.map((plan) => (taken.get(plan.id) ? { ...plan } : plan));
  await store(tx, services, before, traced, taken);
  const fleeting = [...made].filter((id) => taken.has(id) && !after.some((plan) => plan.id === id));
  if (fleeting.length > 0)
    await tx
      .insert(deletedPlans)
      .values(fleeting.map((id) => ({ id, ownerId })))
      .onConflictDoNothing();
  return edits.map((edit) => refusals.get(edit)?.body ?? null);
}

export function planBatchRoutes(api: Api, services: Services): void {
  api.post(
    '/plans/batch',
    {
      config: { access: 'member' },
      bodyLimit: BODY_LIMIT_BYTES,
      schema: {
        summary: 'Apply a run of plan edits as one, so that friends see only how it ends',
        body: planBatchSchema,
        response: { 200: planBatchAnswerSchema },
      },
    },
    async ({ userId, body }) => ({
      refusals: await inTransaction(services.db, (tx) => applyBatch(tx, services, userId, body.edits)),
    }),
  );
}
