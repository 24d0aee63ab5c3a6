import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { answerUnknownRoute } from '../http/errors';

/** Expo puts a hash of the content into the name of every file under these folders. */
const HASHED = /^(_expo\/static|assets)\//;
const API = /^api(\/|$)/;

/** Serves the exported web app. Any address that is not a file or the API is one of the app's own routes. */
export async function serveWebApp(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true, dotfiles: 'ignore' });
  app.setNotFoundHandler(answerUnknownRoute);

  app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = request.params['*'];

    if (API.test(path)) return answerUnknownRoute();
    reply.header('vary', 'accept-encoding');
    if (HASHED.test(path)) return reply.sendFile(path, { immutable: true, maxAge: '1y' });
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
}
