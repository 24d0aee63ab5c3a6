import type { Providers } from '@timeline/core/platform-sign-in/schemas';
import { AuthRequest, exchangeCodeAsync, Prompt, ResponseType } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const googleClientId = ({ google }: Providers): string | undefined =>
  Platform.select(google.clientIds);

/** Resolves to Google's identity token, or to null if the user backs out. */
export async function askGoogle(providers: Providers, hashedNonce: string): Promise<string | null> {
  const { ios, android } = Constants.expoConfig ?? {};
  const appId = Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  // Google trades a browser's code only against a secret, which a page cannot keep, so a browser asks for the token itself.
  const onWeb = Platform.OS === 'web';
  const client = {
    clientId: googleClientId(providers)!,
    redirectUri: onWeb ? `${window.location.origin}/oauthredirect` : `${appId}:/oauthredirect`,
  };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    responseType: onWeb ? ResponseType.IdToken : ResponseType.Code,
    usePKCE: !onWeb,
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: hashedNonce },
  });

  const result = await request.promptAsync(providers.google);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;
  if (onWeb) return result.params.id_token!;
  const extraParams = { code_verifier: request.codeVerifier! };
  return (await exchangeCodeAsync({ ...client, code: result.params.code!, extraParams }, providers.google))
    .idToken!;
}
