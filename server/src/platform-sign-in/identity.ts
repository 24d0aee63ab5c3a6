import { hash } from 'node:crypto';
import { emailSchema } from '@timeline/core/people/schemas';
import type { PlatformSignIn, Provider } from '@timeline/core/platform-sign-in/schemas';
import { badInput, Refusal } from '@timeline/core/refusal';
import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { logFailure } from '../log';
import type { Settings } from '../settings';

export interface Identity {
  provider: Provider;
  subject: string;
  email: string | undefined;
  /** The provider runs that mailbox, so whoever holds this identity holds the address today. */
  vouched: boolean;
}

const PROVIDERS = {
  apple: {
    name: 'Apple',
    issuer: ['https://appleid.apple.com'],
    runsMailbox: (email: string) => /@(icloud\.com|me\.com|mac\.com|privaterelay\.appleid\.com)$/.test(email),
  },
  google: {
    name: 'Google',
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    runsMailbox: (email: string, { hd }: JWTPayload) => email.endsWith('@gmail.com') || !!hd,
  },
};

export const notConfirmed = (provider: Provider): Refusal =>
  badInput(
    'identity_refused',
    `${PROVIDERS[provider].name} did not confirm that sign-in. Try again.`,
    'identityToken',
  );

/** Tells a provider that cannot be reached from a token that is wrong. */
function keysAt(url: string, provider: Provider): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      logFailure(`Fetching the keys of ${provider}`, error);
      const message = `${PROVIDERS[provider].name} cannot be reached. Try again, or use an e-mail code.`;
      throw new Refusal(503, { code: 'provider_unreachable', message }, 10);
    });
}

export function createIdentityChecker({
  apple,
  google,
}: Settings): (attempt: PlatformSignIn, now: Date) => Promise<Identity> {
  const audiences: Record<Provider, (string | undefined)[]> = {
    apple: [apple.clientId],
    google: Object.values(google.clientIds),
  };
  const keys = { apple: keysAt(apple.keysUrl, 'apple'), google: keysAt(google.keysUrl, 'google') };

  return async ({ provider, identityToken, nonce }, now) => {
    const { name, issuer, runsMailbox } = PROVIDERS[provider];
    const audience = audiences[provider].filter((id): id is string => !!id);
    if (audience.length === 0)
      throw badInput('provider_not_set_up', `This server is not set up for ${name} sign-in.`, 'provider');

    const { payload } = await jwtVerify(identityToken, keys[provider], {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims: ['exp'],
      maxTokenAge: '1h',
      clockTolerance: '1m',
      currentDate: now,
    }).catch((error: unknown) => {
      throw error instanceof Refusal ? error : notConfirmed(provider);
    });
    if (!payload.sub || payload.nonce !== hash('sha256', nonce)) throw notConfirmed(provider);

    const email = emailSchema.safeParse(payload.email).data;
    // Apple may send this as a string.
    const verified = String(payload.email_verified) === 'true';
    return {
      provider,
      subject: payload.sub,
      email,
      vouched: !!email && verified && runsMailbox(email, payload),
    };
  };
}
