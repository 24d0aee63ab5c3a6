import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import etag from '@fastify/etag';
import Fastify, { type FastifyInstance } from 'fastify';
import withoutScope from 'fastify-plugin';
import { sendAlerts } from './alerts/sender';
import { guardRoutes } from './http/access';
import { answerError, answerUnknownRoute } from './http/errors';
import { useSchemas } from './http/schemas';
import { sweepExpiredRows } from './limits/sweep';
import { FEATURES } from './routes';
import type { Services } from './services';

const BODY_LIMIT_BYTES = 1024 * 1024;

/** The server with its API under /api, not yet listening. `beforeRoutes` adds plugins that must see every route. */
export function buildApp(
  services: Services,
  beforeRoutes?: (app: FastifyInstance) => Promise<void>,
): FastifyInstance {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    trustProxy: (_address, hop) => hop < services.settings.proxyCount,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  sweepExpiredRows(app, services);
  sendAlerts(app, services);

  if (beforeRoutes) app.register(withoutScope(beforeRoutes));

  app.register(
    async (api) => {
      useSchemas(api);
      await api.register(cookie);
      await api.register(etag, { weak: true });
      // Level 1 shrinks a timeline sixfold in less time than handing it to another thread takes.
      await api.register(compress, {
        encodings: ['gzip'],
        zlibOptions: { level: 1 },
        syncThreshold: 2 * 1024 * 1024,
        globalDecompression: false,
      });
      guardRoutes(api, services);
      api.setNotFoundHandler(answerUnknownRoute);
      for (const addRoutes of FEATURES) addRoutes(api, services);
    },
    { prefix: '/api' },
  );
  return app;
}
