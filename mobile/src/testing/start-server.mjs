import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { tsImport } from 'tsx/esm/api';

const load = (name) => tsImport(`../../../server/src/testing/${name}.ts`, import.meta.url);

/** Starts the real server once for all workers, and a second small one that hands them its sign-in codes and the stand-ins' tokens. */
export default async function startServer() {
  const stores = await (await load('app-stores')).startStores();
  const provider = await (await load('identity-provider')).startIdentityProvider();
  const server = await (await load('spawn-test-server')).spawnTestServer({ ...stores.env, ...provider.env });
  const standIns = { ...stores, identityToken: provider.sign, spareCodeFor: server.spareCodeFor };
  const mailbox = createServer(async (request, response) => {
    const name = decodeURIComponent(request.url.slice(1));
    if (request.method === 'POST') response.end(await standIns[name](...(await json(request))));
    else response.end(await server.codeFor(name).catch(String));
  });
  await once(mailbox.listen(0, '127.0.0.1'), 'listening');

  process.env.EXPO_PUBLIC_API_URL = server.url;
  process.env.MAILBOX_URL = `http://127.0.0.1:${mailbox.address().port}`;
  // Expo's own fetch is native code, which the presets replace with a stub that never answers.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

  globalThis.stopServer = () => {
    mailbox.close().closeAllConnections();
    return Promise.all([server.stop(), stores.close(), provider.close()]);
  };
}
