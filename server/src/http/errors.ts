import { badInput, notFound, Refusal } from '@timeline/core/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseDown } from '../db/failures';
import { logFailure } from '../log';

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const message = `That is too large. The most is ${Math.floor(request.routeOptions.bodyLimit / 1024)} KB.`;
    return new Refusal(413, { code: 'too_large', message });
  }
  if (error.statusCode === 415)
    return badInput('wrong_content_type', 'That content type is not accepted here.');
  if (error.statusCode && error.statusCode < 500) return badInput('unreadable_request', `${error.message}.`);
  logFailure(`${request.method} ${request.routeOptions.url}`, error);
  if (isDatabaseDown(error))
    return new Refusal(
      503,
      { code: 'database_down', message: 'The database is not answering. Try again shortly.' },
      2,
    );
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error, request);
  if (refusal?.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  reply
    .code(refusal?.status ?? 500)
    .type('application/json')
    .send(
      JSON.stringify(
        refusal?.body ?? { code: 'server_error', message: 'Something went wrong on our side. Try again.' },
      ),
    );
}

export function answerUnknownRoute(): never {
  throw notFound('address');
}
