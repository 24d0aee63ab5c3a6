import { madeUpAddress } from '../../../server/src/testing/remote-people';

const realFetch = globalThis.fetch;

/** What the app's own requests meet. The test's people always get through. */
export const network = {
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
    if (!(request instanceof Request)) return realFetch(request, init);
    const { pathname, search } = new URL(request.url);
    network.requests.push(`${request.method} ${pathname}${search}`);
    if (network.offline) throw new TypeError('Network request failed');
    request.headers.set('x-forwarded-for', address);
    const response = await realFetch(request, init);
    await network.beforeAnswer(request);
    return response;
  };
}
