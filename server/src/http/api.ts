import { idSchema } from '@timeline/core/text';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const idParams = z.object({ id: idSchema });
export const userIdParams = z.object({ userId: idSchema });

/** The response of a write that has nothing to tell. Its handler returns `DONE`. */
export const doneResponse = { 200: z.object({ ok: z.literal(true) }) };
export const DONE = { ok: true } as const;
