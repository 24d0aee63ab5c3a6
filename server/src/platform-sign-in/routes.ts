import { platformSignInSchema, providersSchema } from '@timeline/core/platform-sign-in/schemas';
import { Refusal } from '@timeline/core/refusal';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { z } from 'zod';
import { redeemCode, sendCode } from '../auth/codes';
import { signedInSchema, signIn } from '../auth/sessions';
import { identities, users } from '../db/schema';
import type { Database } from '../db/store';
import { inTransaction } from '../db/transaction';
import type { Api } from '../http/api';
import { refund, spend } from '../limits/allowances';
import { networkKey } from '../limits/network';
import { newUser, type User, userWithEmail } from '../people/queries';
import type { Services } from '../services';
import { createIdentityChecker, type Identity, notConfirmed } from './identity';

async function linkedUser(db: Database, { provider, subject }: Identity): Promise<User | undefined> {
  const [user] = await db
    .select(getTableColumns(users))
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  return user;
}

/** Links an identity, whose address if any is proven, to the account with that address or to a new one. */
async function link(tx: Database, identity: Identity): Promise<User> {
  const linked = await linkedUser(tx, identity);
  if (linked) return linked;
  const { provider, subject, email } = identity;
  const user = email
    ? await userWithEmail(tx, email)
    : (await tx.insert(users).values(newUser(null)).returning())[0]!;
  await tx.insert(identities).values({ provider, subject, userId: user.id });
  return user;
}

export function platformSignInRoutes(api: Api, services: Services): void {
  const { db, settings, keyedHash, now } = services;
  const config = { access: 'public' } as const;
  const checkIdentity = createIdentityChecker(settings);

  api.get(
    '/auth/providers',
    { config, schema: { summary: 'The platform sign-ins on offer', response: { 200: providersSchema } } },
    async () => ({ apple: !!settings.apple.clientId, google: settings.google }),
  );

  api.post(
    '/auth/platform',
    {
      config,
      schema: {
        summary: "Trade Apple's or Google's identity token for a session",
        description:
          'The first time, an address that the provider does not run is proven by our own code: the answer is `codeSentTo`, and the call is repeated with `code`.',
        body: platformSignInSchema,
        response: { 200: z.union([signedInSchema, z.object({ codeSentTo: z.string() })]) },
      },
    },
    async (request, reply) => {
      const { provider, nonce, code } = request.body;
      const network = networkKey(services, request);
      await spend(services, 'failedSignInsByNetwork', network);
      const identity = await checkIdentity(request.body, now());
      await refund(services, 'failedSignInsByNetwork', network);

      // Asked whether or not the address has an account, so that the answer does not tell.
      if (identity.email && !identity.vouched && !(await linkedUser(db, identity))) {
        if (!code) {
          await sendCode(services, identity.email, network);
          return { codeSentTo: identity.email };
        }
        await redeemCode(services, identity.email, code, network);
      }
      await spend(services, 'identityTokenUses', keyedHash(nonce)).catch((error: unknown) => {
        throw error instanceof Refusal ? notConfirmed(provider) : error;
      });
      return signIn(services, reply, await inTransaction(db, (tx) => link(tx, identity)));
    },
  );
}
