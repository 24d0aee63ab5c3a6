import { z } from 'zod';

export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 429 | 503;

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  /** The user's own plan that stands in the way. */
  planId: z.string().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

/** A request that a rule turns down. Its message is fit to show a user. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly body: RefusalBody,
    readonly retryAfterSeconds?: number,
  ) {
    super(body.message);
  }
}

export const badInput = (code: string, message: string, field?: string): Refusal =>
  new Refusal(400, { code, message, field });

export const conflict = (code: string, message: string, field?: string): Refusal =>
  new Refusal(409, { code, message, field });

/** One answer for "does not exist" and "not yours to see". */
export const notFound = (thing: string): Refusal =>
  new Refusal(404, { code: 'not_found', message: `That ${thing} is not available.` });

export const tooOften = (code: string, message: string, retryAfterSeconds: number): Refusal =>
  new Refusal(429, { code, message }, Math.max(1, Math.ceil(retryAfterSeconds)));
