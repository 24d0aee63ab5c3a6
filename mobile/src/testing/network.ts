import { act } from '@testing-library/react-native';
import { setReachable } from '@/api/reachability';
import { madeUpAddress } from '../../../server/src/testing/client';

const realFetch = globalThis.fetch;

/** Compiling the app can hold this process up for so long that a kept connection is closed as it is reused. */
function fetchAfresh(request: Request, init?: RequestInit) {
  request.headers.set('connection', 'close');
  return realFetch(request, init);
}

/** What the app's own requests meet. The test's people always get through. */
export const network = {
  /** Answers already on their way are lost too. */
  offline: false,
  /** "GET /api/friends" for every request that the app has tried in this test. */
  requests: [] as string[],
  /** Awaited between the server's answer and the app getting it; throw to lose the answer. */
  beforeAnswer: async (_request: Request): Promise<unknown> => undefined,
};

export function resetNetwork() {
  Object.assign(network, { offline: false, requests: [], beforeAnswer: async () => undefined });
  const address = madeUpAddress();
  globalThis.fetch = async (request, init) => {
    if (!(request instanceof Request)) return fetchAfresh(new Request(request, init));
    const { pathname, search } = new URL(request.url);
    network.requests.push(`${request.method} ${pathname}${search}`);
    if (network.offline) throw new TypeError('Network request failed');
    request.headers.set('x-forwarded-for', address);
    const response = await fetchAfresh(request, init);
    const body = await response.arrayBuffer();
    await network.beforeAnswer(request);
    if (network.offline) throw new TypeError('Network request failed');
    return new Response(body.byteLength > 0 ? body : null, response);
  };
}

/** Cuts the connection and lets the app know, as the system does. */
export async function goOffline() {
  network.offline = true;
  // An answer that has just got through would tell the app that it is online again.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  act(() => setReachable(false));
}
