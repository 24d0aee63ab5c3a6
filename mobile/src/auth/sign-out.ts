import { api } from '@/api/client';
import { forgetSession } from './session';

/** Signs out at the user's wish, also when the server cannot be told. */
export async function signOut(): Promise<void> {
  await api.POST('/auth/sign-out', { timeOutMs: 3_000 }).catch(() => undefined);
  await forgetSession();
}
