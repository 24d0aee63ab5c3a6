import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../app';
import { openStore, type Store } from '../db/store';
import { logFailure } from '../log';
import { OperatorError } from '../operator-error';
import { serverFile } from '../paths';
import { createServices } from '../services';
import type { Settings } from '../settings';
import { addSecurityHeaders } from '../web/headers';
import { serveWebApp } from '../web/web-app';
import { refuseUnsafeProduction } from './production';

const DRAIN_LIMIT_MS = 8_000;
const CLOSE_IDLE_EVERY_MS = 50;

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  await app.ready();
  return app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${error.message}.`,
    );
  });
}

/** Where a phone on the same network finds a server that listens on every interface. */
function networkAddresses(app: FastifyInstance): string[] {
  const { address, port } = app.server.address() as AddressInfo;
  if (address !== '0.0.0.0' && address !== '::') return [];
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map((found) => `http://${found.address}:${port}`);
}

/** Lets requests in progress finish, then closes the database. */
async function drain(app: FastifyInstance, store: Store): Promise<void> {
  // Node closes only the connections that are idle at the start, not those that fall idle later.
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), CLOSE_IDLE_EVERY_MS);
  const giveUp = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT_MS);
  await app.close();
  clearInterval(closeIdle);
  clearTimeout(giveUp);
  await store.close();
}

function stopOnSignal(app: FastifyInstance, store: Store): void {
  let stopping: Promise<void> | undefined;
  // Ctrl-C arrives from the terminal and again from npm, so a second signal changes nothing.
  const stop = (): void => {
    stopping ??= drain(app, store).then(
      () => {
        console.log('Stopped.');
        process.exit(0);
      },
      (error: unknown) => {
        logFailure('Stopping', error);
        process.exit(1);
      },
    );
  };
  process.on('SIGTERM', stop).on('SIGINT', stop);
}

/** Serves the API and the web app from an open store until the process is told to stop. */
export async function runServer(settings: Settings, store: Store): Promise<void> {
  const services = await createServices(settings, store);
  services.gazetteer.prepare();
  const app = buildApp(services, async (root) =>
    addSecurityHeaders(root, { overTls: settings.publicUrl?.startsWith('https:') ?? false }),
  );
  app.register(serveWebApp, { root: serverFile('../mobile/dist') });
  const address = await listen(app, settings).catch(async (error: unknown) => {
    await drain(app, store);
    throw error;
  });
  stopOnSignal(app, store);

  console.log(`Friends Timeline is running at ${address}`);
  for (const other of networkAddresses(app)) console.log(`On your network: ${other}`);
  if (!settings.smtpUrl) console.log('No SMTP_URL is set, so sign-in codes are printed here.');
}

export async function serve(settings: Settings): Promise<void> {
  refuseUnsafeProduction(settings, process.env);
  await runServer(settings, await openStore(settings));
}
