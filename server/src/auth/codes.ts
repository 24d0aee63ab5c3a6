import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@timeline/core/people/schemas';
import { badInput, Refusal } from '@timeline/core/refusal';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { signInCodes } from '../db/schema';
import { type Allowance, refund, spend } from '../limits/allowances';
import { logFailure } from '../log';
import type { Services } from '../services';
import { CODE_MINUTES } from './mailer';

const TRIES_PER_CODE = 5;

type Counters = [Allowance, string][];

const askingCounters = (address: string, network: string): Counters => [
  ['unusedCodesByNetwork', network],
  ['unusedCodesByAddress', address],
];

const guessingCounters = (address: string, network: string): Counters => [
  ['failedSignInsByNetwork', network],
  ['wrongCodesByAddress', address],
  ['wrongCodesByAddressDaily', address],
];

async function forEach(change: typeof spend, services: Services, counters: Counters): Promise<void> {
  for (const [allowance, who] of counters) await change(services, allowance, who);
}

export async function sendCode(services: Services, email: string, network: string): Promise<void> {
  const { db, keyedHash, mailer, now } = services;
  const emailHash = keyedHash(email);
  await forEach(spend, services, askingCounters(emailHash, network));

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const fresh = {
    codeHash: keyedHash(`${email} ${code}`),
    tries: 0,
    expiresAt: new Date(now().getTime() + CODE_MINUTES * 60_000),
  };
  await db
    .insert(signInCodes)
    .values({ emailHash, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });
  try {
    await mailer.sendCode(email, code);
  } catch (error) {
    logFailure('Mailing a sign-in code', error);
    await refund(services, 'unusedCodesByAddress', emailHash);
    throw new Refusal(
      503,
      {
        code: 'mail_failed',
        message: 'We could not send the e-mail. Check the address and try again shortly.',
      },
      10,
    );
  }
}

/** Uses a code up, or refuses. Only failures and codes left unused count against an address or a network. */
export async function redeemCode(
  services: Services,
  email: string,
  code: string,
  network: string,
): Promise<void> {
  const { db, keyedHash, now } = services;
  const emailHash = keyedHash(email);
  await forEach(spend, services, guessingCounters(emailHash, network));

  const forAddress = eq(signInCodes.emailHash, emailHash);
  const [live] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(forAddress, lt(signInCodes.tries, TRIES_PER_CODE), gt(signInCodes.expiresAt, now())))
    .returning();
  if (!live) throw badInput('code_expired', 'That code no longer works. Ask for a new one.', 'code');

  const [used] = await db
    .delete(signInCodes)
    .where(and(forAddress, eq(signInCodes.codeHash, keyedHash(`${email} ${code}`))))
    .returning();
  if (!used) throw badInput('code_wrong', 'That is not the code we sent. Check the newest e-mail.', 'code');
  await forEach(refund, services, [
    ...guessingCounters(emailHash, network),
    ...askingCounters(emailHash, network),
  ]);
}
