import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import formBody from 'node:querystring';
import Fastify from 'fastify';
import { exportJWK, SignJWT } from 'jose';

export const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
export const CLIENT_IDS = {
  apple: 'app.friendstimeline',
  ios: 'ios-client',
  android: 'android-client',
  web: 'web-client',
};

/** A loopback server that reads form bodies, as OAuth's token endpoints do. */
export function formServer() {
  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 4_000 } });
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, text, done) =>
    done(null, formBody.parse(String(text))),
  );
  return app;
}

/** Stands in for both providers: a key set, and an OpenID sign-in that approves the address in `as` or `state.user`. */
export async function startIdentityProvider() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const jwk = { ...(await exportJWK(publicKey)), kid: 'one', alg: 'RS256', use: 'sig' };
  const state = { user: '', down: false };
  const grants = new Map<string, Record<string, string>>();

  function sign(claims: Record<string, unknown>, { now = new Date(), key = privateKey, alg = 'RS256' } = {}) {
    const iat = Math.floor(now.getTime() / 1000);
    return new SignJWT({ iat, exp: iat + 600, ...claims }).setProtectedHeader({ alg, kid: 'one' }).sign(key);
  }
  const googleToken = ({ client_id, nonce, as = state.user }: Record<string, string>) =>
    sign({ iss: ISSUERS.google, aud: client_id, nonce, sub: as, email: as, email_verified: true });

  const app = formServer();
  app.get('/keys', (_, reply) => (state.down ? reply.code(500).send() : { keys: [jwk] }));
  app.get<{ Querystring: Record<string, string> }>('/authorize', async ({ query }, reply) => {
    const back = `${query.redirect_uri}${query.response_type === 'code' ? '?' : '#'}state=${query.state}`;
    if (query.response_type !== 'code') return reply.redirect(`${back}&id_token=${await googleToken(query)}`);
    const code = randomUUID();
    grants.set(code, query);
    return reply.redirect(`${back}&code=${code}`);
  });
  app.post<{ Body: Record<string, string> }>('/token', async ({ body }, reply) => {
    const grant = grants.get(body.code!);
    const challenge = createHash('sha256').update(body.code_verifier!).digest('base64url');
    if (grant?.code_challenge !== challenge || grant.redirect_uri !== body.redirect_uri)
      return reply.code(400).send({ error: 'invalid_grant' });
    return { access_token: 'unused', token_type: 'Bearer', id_token: await googleToken(grant) };
  });
  const url = await app.listen({ port: 0, host: '127.0.0.1' });

  const env = {
    APPLE_CLIENT_ID: CLIENT_IDS.apple,
    APPLE_KEYS_URL: `${url}/keys`,
    GOOGLE_IOS_CLIENT_ID: CLIENT_IDS.ios,
    GOOGLE_ANDROID_CLIENT_ID: CLIENT_IDS.android,
    GOOGLE_WEB_CLIENT_ID: CLIENT_IDS.web,
    GOOGLE_KEYS_URL: `${url}/keys`,
    GOOGLE_AUTH_URL: `${url}/authorize`,
    GOOGLE_TOKEN_URL: `${url}/token`,
  };
  return { env, state, sign, close: () => app.close() };
}
