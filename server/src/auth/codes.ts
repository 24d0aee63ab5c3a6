import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, USE_SPARE_CODE } from '@timeline/core/people/schemas';
import { badInput, Refusal, tooOften } from '@timeline/core/refusal';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { signInCodes, spareCodes } from '../db/schema';
import type { Database } from '../db/store';
import { type Allowance, refund, spend, startAfresh } from '../limits/allowances';
import { logFailure } from '../log';
import type { Services } from '../services';
import { CODE_MINUTES } from './mailer';
import { issueSpareCode, takeSpareCode } from './spare-codes';

const TRIES_PER_CODE = 5;
const WRONG_CODES: Allowance[] = ['wrongCodesByAddress', 'wrongCodesByAddressDaily'];

/** Counts against an address, which anyone can do, so the refusal names the way past it. */
async function spendOnAddress(services: Services, allowance: Allowance, emailHash: string): Promise<void> {
  await spend(services, allowance, emailHash).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    const message = `${error.message} The spare code in the newest e-mail works now.`;
    throw tooOften(USE_SPARE_CODE, message, error.retryAfterSeconds!);
  });
}

export async function sendCode(services: Services, email: string, network: string): Promise<void> {
  const { db, keyedHash, mailer, now } = services;
  const emailHash = keyedHash(email);
  await spend(services, 'unusedCodesByNetwork', network);
  await spendOnAddress(services, 'unusedCodesByAddress', emailHash);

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
  const spareCode = await issueSpareCode(services, email);
  try {
    await mailer.sendCode(email, code, spareCode);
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

async function redeemDigits(services: Services, email: string, code: string): Promise<void> {
  const { db, keyedHash, now } = services;
  const emailHash = keyedHash(email);
  for (const allowance of WRONG_CODES) await spendOnAddress(services, allowance, emailHash);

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
  for (const allowance of WRONG_CODES) await refund(services, allowance, emailHash);
}

export async function dropCodes(db: Database, emailHash: string): Promise<void> {
  for (const codes of [signInCodes, spareCodes]) await db.delete(codes).where(eq(codes.emailHash, emailHash));
}

/** Uses up every code of the address, or refuses. Only failures and codes left unused count against a limit. */
export async function redeemCode(
  services: Services,
  email: string,
  code: string,
  network: string,
): Promise<void> {
  await spend(services, 'failedSignInsByNetwork', network);
  if (code.length === SIGN_IN_CODE_LENGTH) await redeemDigits(services, email, code);
  else if (!(await takeSpareCode(services, email, code)))
    throw badInput('code_wrong', 'That spare code is mistyped, used or over an hour old.', 'code');

  const emailHash = services.keyedHash(email);
  await dropCodes(services.db, emailHash);
  // No code is left to fall back on, so the address must be able to ask again.
  await startAfresh(services, 'unusedCodesByAddress', emailHash);
  await refund(services, 'failedSignInsByNetwork', network);
  await refund(services, 'unusedCodesByNetwork', network);
}
