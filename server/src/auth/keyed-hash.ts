import { createHmac, randomBytes } from 'node:crypto';
import { serverKeys } from '../db/schema';
import type { Database } from '../db/store';

export type KeyedHash = (text: string) => string;

async function storedKey(db: Database): Promise<string> {
  const [key] = await db
    .insert(serverKeys)
    .values({ name: 'hash', value: randomBytes(32).toString('base64url') })
    .onConflictDoUpdate({ target: serverKeys.name, set: { name: 'hash' } })
    .returning();
  return key!.value;
}

/** For secrets too short for a plain hash. With SECRET_KEY set, the key stays out of the database. */
export async function openKeyedHash(db: Database, secretKey: string | undefined): Promise<KeyedHash> {
  const key = secretKey ?? (await storedKey(db));
  return (text) => createHmac('sha256', key).update(text).digest('base64url');
}
