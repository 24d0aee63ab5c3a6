// Limits on guessing six digits also let a stranger stop an address signing in. So every e-mail holds a second code,
// too long to guess, which no limit on the address touches and no newer e-mail replaces.
import { randomInt } from 'node:crypto';
import { SPARE_CODE_LENGTH } from '@timeline/core/people/schemas';
import { and, eq, gt } from 'drizzle-orm';
import { spareCodes } from '../db/schema';
import { ALLOWANCES } from '../limits/allowances';
import type { Services } from '../services';

/** Without I and O, which read as digits. */
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** As long as asking can be refused for, so that whoever is refused a new e-mail has a live code in an earlier one. */
const LASTS_MS = ALLOWANCES.unusedCodesByAddress.seconds * 1000;

export async function issueSpareCode({ db, keyedHash, now }: Services, email: string): Promise<string> {
  const code = Array.from({ length: SPARE_CODE_LENGTH }, () => LETTERS[randomInt(LETTERS.length)]).join('');
  await db.insert(spareCodes).values({
    emailHash: keyedHash(email),
    codeHash: keyedHash(`${email} ${code}`),
    expiresAt: new Date(now().getTime() + LASTS_MS),
  });
  return code.match(/.{4}/g)!.join('-');
}

/** Uses the code up. False when it is not a live one of this address. */
export async function takeSpareCode(
  { db, keyedHash, now }: Services,
  email: string,
  code: string,
): Promise<boolean> {
  const taken = await db
    .delete(spareCodes)
    .where(
      and(
        eq(spareCodes.emailHash, keyedHash(email)),
        eq(spareCodes.codeHash, keyedHash(`${email} ${code}`)),
        gt(spareCodes.expiresAt, now()),
      ),
    )
    .returning();
  return taken.length > 0;
}
