import { sql } from 'drizzle-orm';
import { statement } from '../db/statement';
import type { Database } from '../db/store';

// Two writes can race over a crossing only if they touch the same pair, so that is all they queue for.
// People are locked before pairs, and each in id order, so writers cannot deadlock.

const lockUsers = statement<{ ids: string[] }>(
  'lock_people',
  (value) => sql`select from users where id = any(${value('ids', 'uuid[]')}) order by id for no key update`,
);

const lockFriendships = statement<{ id: string }>(
  'lock_friendships',
  (value) => sql`
    select count(*) from (
      select from friendships where user_a = ${value('id')} or user_b = ${value('id')}
      order by user_a, user_b for update) locked`,
);

/** Take before changing what two people are to each other. Nobody else can then change their plans or friends. */
export async function lockPeople(tx: Database, ids: string[]): Promise<void> {
  await lockUsers(tx, { ids });
}

/** Take before changing one person's plans or groups, or deleting them: it also holds off their friends' writes. */
export async function lockPersonAndFriendships(tx: Database, id: string): Promise<void> {
  await lockPeople(tx, [id]);
  await lockFriendships(tx, { id });
}
