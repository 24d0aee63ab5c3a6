import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";
/** A photo that is being picked and resized exists only in the page. */
const LOCAL_FILES = ['data:', 'blob:'];

/** Sets security headers on every answer. The page may load from, and talk to, this server alone. */
export function addSecurityHeaders(app: FastifyInstance, { overTls }: { overTls: boolean }): void {
  // Built once here. Fastify's helmet plugin would build it again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF],
        // React Native for Web writes its styles into the page at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, ...LOCAL_FILES],
        connectSrc: [SELF, ...LOCAL_FILES],
        fontSrc: [SELF],
        manifestSrc: [SELF],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    // A platform sign-in answers through the window that it opens.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    strictTransportSecurity: overTls && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });

  app.addHook('onRequest', (request, reply, done) => {
    reply.raw.setHeader('Permissions-Policy', 'geolocation=(), microphone=(), camera=()');
    setHeaders(request.raw, reply.raw, () => done());
  });
}
