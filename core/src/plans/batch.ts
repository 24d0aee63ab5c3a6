import { z } from 'zod';
import { LIMITS } from '../limits';
import { conflict, Refusal, refusalSchema } from '../refusal';
import { idSchema } from '../text';
import { withExclusions, withPlanDeleted } from './save';
import { exclusionsSchema, type Plan, type PlanInput, planInputSchema } from './schemas';

const planEditSchema = z.object({
  planId: idSchema,
  /** Null deletes the plan. */
  input: planInputSchema.nullable(),
  /** Applied to the stored plan should this save be refused. */
  exclusions: exclusionsSchema.optional(),
});
export type PlanEdit = z.infer<typeof planEditSchema>;

/** The body of `POST /plans/batch`. */
export const planBatchSchema = z.object({
  edits: z
    .array(planEditSchema)
    .min(1, 'Send at least one edit.')
    .max(LIMITS.planBatch, `Send at most ${LIMITS.planBatch} edits at a time.`),
});

/** For each edit, in order: why it was refused, or null. */
export const planBatchAnswerSchema = z.object({ refusals: z.array(refusalSchema.nullable()) });

/** Past this many tries of edits, a run stops starting again: otherwise one request could keep a server busy for a minute. */
const MOST_TRIES = 2 * LIMITS.planBatch;

const tooManyConflicts = (): Refusal =>
  conflict('too_many_conflicts', 'Too many of the changes sent with this one were refused. Save it again.');

/**
 * An owner's plans after a run of edits. When one save of a plan is refused, so are its others: an earlier, more open
 * version must not land alone. The run then starts again without them, since other edits may have relied on them.
 */
export function withEditsApplied<Edit extends PlanEdit>(
  start: readonly Plan[],
  edits: readonly Edit[],
  save: (plans: readonly Plan[], input: PlanInput, edit: Edit) => Plan[],
  now: string,
): { plans: Plan[]; refusals: Map<Edit, Refusal> } {
  const refusals = new Map<Edit, Refusal>();
  const alikeTo = (edit: Edit): Edit[] =>
    edits.filter(({ planId, input }) => planId === edit.planId && !input === !edit.input);
  let plans = [...start];
  let tries = 0;
  for (let at = 0; at < edits.length; at++) {
    const edit = edits[at]!;
    if (refusals.has(edit)) continue;
    tries++;
    try {
      plans = edit.input ? save(plans, edit.input, edit) : withPlanDeleted(plans, edit.planId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const alike = alikeTo(edit);
      for (const other of alike) refusals.set(other, error);
      if (alike[0] === edit) continue;
      // Only a plan that is edited twice can call for another start.
      if (tries > MOST_TRIES)
        for (const other of edits)
          if (!refusals.has(other) && alikeTo(other).length > 1) refusals.set(other, tooManyConflicts());
      plans = [...start];
      at = -1;
    }
  }
  for (const [planId, { exclusions }] of new Map([...refusals.keys()].map((edit) => [edit.planId, edit]))) {
    if (exclusions)
      plans = plans.map((plan) => (plan.id === planId ? withExclusions(plan, exclusions, now) : plan));
  }
  return { plans, refusals };
}
