import { createPrivateKey } from 'node:crypto';
import { COLOURS_PRODUCT_ID } from '@timeline/core/purchases/schemas';
import { Refusal } from '@timeline/core/refusal';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { logFailure } from '../log';
import { notGenuine, type ReceiptChecker } from './verdict';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIME_OUT_MS = 4_000;
const STATES = ['bought', 'refunded', 'pending'] as const;
/** How Play answers a token that is malformed, unknown or for something else. */
const UNKNOWN_TOKEN = [400, 404, 410];
// It becomes part of a path and of an index entry.
const TOKEN_SHAPE = /^\w[\w.:-]{0,2000}$/;

const accountSchema = z.object({ client_email: z.string(), private_key: z.string(), token_uri: z.url() });
const grantSchema = z.object({ access_token: z.string() });
const purchaseSchema = z.object({
  purchaseState: z.literal([0, 1, 2]),
  acknowledgementState: z.number().optional(),
  productId: z.string().default(COLOURS_PRODUCT_ID),
});

const call = (url: string, init: RequestInit): Promise<Response> =>
  fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(TIME_OUT_MS) });

async function bodyOf(response: Response): Promise<unknown> {
  const text = await response.text();
  if (!response.ok) throw Object.assign(new Error(), { code: `HTTP ${response.status}` });
  return text && JSON.parse(text);
}

/** Asks the Google Play Developer API about a purchase token, as a service account. */
export function playChecker(accountFile: Buffer, packageName: string, apiUrl: string): ReceiptChecker {
  const account = accountSchema.parse(JSON.parse(accountFile.toString()));
  const key = createPrivateKey(account.private_key);
  const tokens = new URL(
    `/androidpublisher/v3/applications/${packageName}/purchases/products/${COLOURS_PRODUCT_ID}/tokens/`,
    apiUrl,
  );

  async function authorisation(): Promise<Record<string, string>> {
    const assertion = await new SignJWT({ scope: SCOPE, iss: account.client_email, aud: account.token_uri })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(key);
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const grant = grantSchema.parse(await bodyOf(await call(account.token_uri, { method: 'POST', body })));
    return { authorization: `Bearer ${grant.access_token}` };
  }

  const ask: ReceiptChecker = async (token, now) => {
    if (!TOKEN_SHAPE.test(token)) throw notGenuine('is not known to Google Play');
    const url = tokens.href + encodeURIComponent(token);
    const headers = await authorisation();
    const response = await call(url, { headers });
    if (UNKNOWN_TOKEN.includes(response.status)) throw notGenuine('is not known to Google Play');
    const purchase = purchaseSchema.parse(await bodyOf(response));
    if (purchase.productId !== COLOURS_PRODUCT_ID) throw notGenuine('is for another product');

    // Play refunds a purchase that nobody acknowledges within three days.
    async function acknowledge(): Promise<void> {
      if (purchase.acknowledgementState === 1) return;
      await bodyOf(
        await call(`${url}:acknowledge`, {
          method: 'POST',
          headers: { ...headers, 'content-type': 'application/json' },
          body: '{}',
        }),
      );
    }
    return { transactionId: token, state: STATES[purchase.purchaseState], verifiedAt: now, acknowledge };
  };

  return (token, now) =>
    ask(token, now).catch((error: unknown) => {
      if (error instanceof Refusal) throw error;
      logFailure('Asking Google Play', error);
      const message = 'Google Play did not answer. Nothing is lost: restore your purchase in a few minutes.';
      throw new Refusal(503, { code: 'store_unreachable', message }, 60);
    });
}
