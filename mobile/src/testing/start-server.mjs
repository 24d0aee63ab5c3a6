import { once } from 'node:events';
import { createServer } from 'node:http';
import { tsImport } from 'tsx/esm/api';

/** Starts the real server once for all workers, and a second small one that hands them its sign-in codes. */
export default async function startServer() {
  const { spawnTestServer } = await tsImport(
    '../../../server/src/testing/spawn-test-server.ts',
    import.meta.url,
  );
  const server = await spawnTestServer();
  const mailbox = createServer(async ({ url }, response) =>
    response.end(await server.codeFor(decodeURIComponent(url.slice(1))).catch(String)),
  );
  await once(mailbox.listen(0, '127.0.0.1'), 'listening');

  process.env.EXPO_PUBLIC_API_URL = server.url;
  process.env.MAILBOX_URL = `http://127.0.0.1:${mailbox.address().port}`;
  // Expo's own fetch is native code, which the presets replace with a stub that never answers.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

  globalThis.stopServer = () => {
    mailbox.close().closeAllConnections();
    return server.stop();
  };
}
