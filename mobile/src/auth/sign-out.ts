import { api } from '@/api/client';
import { dropQueue, mayLoseUnsent } from '@/offline/leaving';
import { destroyCredentials } from './credentials';
import { forgetSession, useAccount } from './session';

/** Signs out at the user's wish, also when the server cannot be told. Asks first if edits are unsent. */
export async function signOut(): Promise<void> {
  const accountId = useAccount.getState()?.id;
  if (!accountId || !(await mayLoseUnsent(accountId))) return;
  await dropQueue(accountId);
  await api.POST('/auth/sign-out', { timeOutMs: 3_000 }).catch(() => undefined);
  await destroyCredentials();
  await forgetSession();
}
