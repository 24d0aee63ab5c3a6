// On the web the session is an HttpOnly cookie, which scripts can neither read nor store.

export const restoreCredentials = async (): Promise<boolean> => true;

export const storeToken = async (_token: string | null): Promise<void> => {};

export const credentialHeaders = (): Record<string, string> => ({ 'X-Session-Cookie': '1' });
