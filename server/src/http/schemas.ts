import { badInput, type Refusal } from '@timeline/core/refusal';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

function refusalOf({ issues: [issue] }: z.ZodError): Refusal {
  const { path, message } = issue!;
  // Zod's stock messages do not say which field they mean; ours do.
  const stock = /^(Invalid|Too (big|small)|Unrecognized)/.test(message);
  const field = path.length > 0 ? String(path[0]) : undefined;
  return badInput(
    'invalid_input',
    stock ? `${path.join('.') || 'The request'}: ${message}.` : message,
    field,
  );
}

/** Zod checks what comes in, and drops from what goes out any field that its schema lacks. */
export function useSchemas(api: FastifyInstance): void {
  api.setValidatorCompiler<z.ZodType>(({ schema }) => (data) => {
    const { data: value, error } = schema.safeParse(data);
    return error ? { error: refusalOf(error) } : { value };
  });

  api.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (data) => JSON.stringify((compiled ??= z.compile(schema)).parse(data));
  });

  // Encoded once here, not again for each of the ETag, the length and the compression.
  api.addHook('onSend', (_request, _reply, payload, done) =>
    done(null, typeof payload === 'string' ? Buffer.from(payload) : payload),
  );

  // Many clients send a JSON content type with every call, also those that have no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
}
