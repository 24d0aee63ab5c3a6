import { Refusal, type RefusalStatus, refusalSchema } from '@timeline/core/refusal';
import createClient from 'openapi-fetch';
import { credentialHeaders } from '@/auth/credentials';
import { forgetSession, sessionNumber } from '@/auth/session';
import { Unreachable } from './errors';
import { setReachable } from './reachability';
import type { paths } from './schema';
import { serverAddress } from './server-address';

const TIME_OUT_MS = 15_000;

/** Sends a request as the signed-in person. A request with its own `timeOutMs`, such as a long poll, may take longer. */
async function send(request: Request & { timeOutMs?: number }): Promise<Response> {
  const sentIn = sessionNumber();
  for (const [name, value] of Object.entries(credentialHeaders())) request.headers.set(name, value);

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, request.timeOutMs ?? TIME_OUT_MS);
  request.signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(request, { signal: controller.signal });
    // Read here, so that the time-out also covers an answer that stops half-way.
    const body = await response.text();
    // A proxy's error page or a Wi-Fi login page is not our server.
    if (body ? !response.headers.get('content-type')?.includes('json') : response.status >= 500)
      throw new Unreachable();
    setReachable(true);
    if (response.status === 401 && sentIn === sessionNumber()) await forgetSession();
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch (cause) {
    if (request.signal?.aborted) throw cause;
    setReachable(false);
    throw new Unreachable('No answer from the server', { cause });
  } finally {
    clearTimeout(timer);
  }
}

export const api = createClient<paths>({ baseUrl: `${serverAddress()}/api`, fetch: send });

/** The data of a call. Throws `Refusal` when the server says no (status 503 for its own faults), or `Unreachable`. */
export async function answer<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (response.ok) return data as Data;
  const refusal = refusalSchema.safeParse(error);
  if (!refusal.success) throw new Unreachable(`Unexpected answer ${response.status}`);
  const status = response.status >= 500 ? 503 : (response.status as RefusalStatus);
  throw new Refusal(status, refusal.data, Number(response.headers.get('retry-after')) || undefined);
}
