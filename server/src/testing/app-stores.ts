// Stand-ins for the two stores. The certificates and keys are made here; none of them is Apple's or Google's.
import { generateKeyPairSync, randomUUID, webcrypto } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as x509 from '@peculiar/x509';
import { COLOURS_PRODUCT_ID } from '@timeline/core/purchases/schemas';
import { CompactSign, jwtVerify } from 'jose';
import { STORE_ISSUER_MARK, STORE_SIGNER_MARK } from '../purchases/app-store';
import { formServer } from './identity-provider';

const APP_ID = 'app.friendstimeline';
const CURVE = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

export interface Signer {
  certificate: x509.X509Certificate;
  keys: webcrypto.CryptoKeyPair;
}

export async function certify(
  name: string,
  by?: Signer,
  { ca = false, mark = '', notAfter = '2100-01-01' } = {},
): Promise<Signer> {
  const keys = await webcrypto.subtle.generateKey(CURVE, false, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    serialNumber: '01',
    subject: `CN=${name}`,
    issuer: by?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date(notAfter),
    publicKey: keys.publicKey,
    signingKey: (by?.keys ?? keys).privateKey,
    signingAlgorithm: CURVE,
    extensions: [
      new x509.BasicConstraintsExtension(ca),
      ...(mark ? [new x509.Extension(mark, false, DER_NULL)] : []),
    ],
  });
  return { certificate, keys };
}

/** Signer, issuer and root, as the App Store orders them. */
export async function newChain() {
  const root = await certify('Test root', undefined, { ca: true });
  const issuer = await certify('Test issuer', root, { ca: true, mark: STORE_ISSUER_MARK });
  return [await certify('Test signer', issuer, { mark: STORE_SIGNER_MARK }), issuer, root] as const;
}

export async function startStores() {
  const chain = await newChain();
  function appleReceipt(fields: object = {}, signers: readonly Signer[] = chain) {
    const transaction = {
      originalTransactionId: randomUUID(),
      bundleId: APP_ID,
      productId: COLOURS_PRODUCT_ID,
      environment: 'Production',
      signedDate: Date.now(),
      ...fields,
    };
    return new CompactSign(Buffer.from(JSON.stringify(transaction)))
      .setProtectedHeader({
        alg: 'ES256',
        x5c: signers.map(({ certificate }) => certificate.toString('base64')),
      })
      .sign(signers[0]!.keys.privateKey);
  }

  const play = {
    down: false,
    purchases: new Map<string, { purchaseState: number; acknowledgementState: number }>(),
  };
  /** Makes a purchase, or changes the state of one: 0 bought, 1 refunded, 2 pending. */
  function playToken(purchaseState = 0, token = `play.${randomUUID()}`) {
    play.purchases.set(token, { purchaseState, acknowledgementState: 0 });
    return token;
  }

  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const app = formServer();
  app.post<{ Body: Record<string, string> }>('/token', async ({ body }) => {
    const { payload } = await jwtVerify(body.assertion!, publicKey, {
      issuer: 'server@example.test',
      audience: `${url}/token`,
    });
    if (
      payload.scope !== 'https://www.googleapis.com/auth/androidpublisher' ||
      !body.grant_type!.endsWith(':jwt-bearer')
    )
      throw new Error('invalid_grant');
    return { access_token: accessToken, expires_in: 3600, token_type: 'Bearer' };
  });
  app.all<{ Params: { token: string } }>(
    `/androidpublisher/v3/applications/${APP_ID}/purchases/products/${COLOURS_PRODUCT_ID}/tokens/:token`,
    ({ method, headers, params }, reply) => {
      if (play.down) return reply.code(503).send();
      if (headers.authorization !== `Bearer ${accessToken}`) return reply.code(401).send();
      const purchase = play.purchases.get(
        method === 'POST' ? params.token.replace(/:acknowledge$/, '') : params.token,
      );
      if (!purchase) return reply.code(400).send();
      if (method === 'GET') return { kind: 'androidpublisher#productPurchase', ...purchase };
      purchase.acknowledgementState = 1;
      return reply.code(204).send();
    },
  );
  const url: string = await app.listen({ port: 0, host: '127.0.0.1' });

  const folder = mkdtempSync(join(tmpdir(), 'timeline-stores-'));
  const env = {
    APP_STORE_ROOT_FILE: join(folder, 'root.cer'),
    PLAY_ACCOUNT_FILE: join(folder, 'play.json'),
    PLAY_API_URL: url,
  };
  writeFileSync(env.APP_STORE_ROOT_FILE, Buffer.from(chain[2].certificate.rawData));
  const private_key = privateKey.export({ type: 'pkcs8', format: 'pem' });
  writeFileSync(
    env.PLAY_ACCOUNT_FILE,
    JSON.stringify({ client_email: 'server@example.test', private_key, token_uri: `${url}/token` }),
  );

  async function close() {
    await app.close();
    rmSync(folder, { recursive: true });
  }
  return { env, chain, appleReceipt, play, playToken, close };
}
