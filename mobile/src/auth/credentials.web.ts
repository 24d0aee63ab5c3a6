// On the web the server keeps the session in cookies.
import { SESSION_COOKIE } from '@timeline/core/people/session-cookie';

export const restoreCredentials = async (): Promise<boolean> => true;

export const storeToken = async (_token: string | null): Promise<void> => {};

/** Leaves this browser unable to resume the session. Not for a 401, which may arrive after another tab has signed in. */
export async function destroyCredentials(): Promise<void> {
  document.cookie = `${SESSION_COOKIE.removableHalf}=; path=${SESSION_COOKIE.path}; max-age=0`;
}

export const credentialHeaders = (): Record<string, string> => ({ 'X-Session-Cookie': '1' });
