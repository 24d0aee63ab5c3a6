import { z } from 'zod';
import { OperatorError } from './operator-error';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().optional(),
  PUBLIC_URL: webAddress.optional(),
  PROXY_COUNT: z.coerce.number().int().min(0).max(10).default(0),
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters').optional(),

  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_KEYS_URL: webAddress.default('https://appleid.apple.com/auth/keys'),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_KEYS_URL: webAddress.default('https://www.googleapis.com/oauth2/v3/certs'),
  GOOGLE_AUTH_URL: webAddress.default('https://accounts.google.com/o/oauth2/v2/auth'),
  GOOGLE_TOKEN_URL: webAddress.default('https://oauth2.googleapis.com/token'),

  APP_ID: z.string().default('app.friendstimeline'),
  APP_STORE_ROOT_FILE: z.string().optional(),
  APP_STORE_ENVIRONMENT: z
    .enum(['Production', 'Sandbox', 'both'], 'must be Production, Sandbox or both')
    .default('Production'),
  PLAY_ACCOUNT_FILE: z.string().optional(),
  PLAY_API_URL: webAddress.default('https://androidpublisher.googleapis.com'),
});

export interface Settings {
  production: boolean;
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string | undefined;
  /** Without a closing slash. When unset, links use the address that the server listens on. */
  publicUrl: string | undefined;
  proxyCount: number;
  secretKey: string | undefined;
  apple: { clientId: string | undefined; keysUrl: string };
  google: {
    clientIds: { ios?: string; android?: string; web?: string };
    keysUrl: string;
    authorizationEndpoint: string;
    tokenEndpoint: string;
  };
  /** The iOS bundle identifier, which is also the Android package name. */
  appId: string;
  appStore: { rootFile: string | undefined; environments: string[] };
  play: { accountFile: string | undefined; apiUrl: string };
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new OperatorError(
      error.issues.map((issue) => `${issue.path.join('')}: ${issue.message}`).join('\n'),
    );
  return {
    production: env.NODE_ENV === 'production',
    port: env.PORT,
    host: env.HOST,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    proxyCount: env.PROXY_COUNT,
    secretKey: env.SECRET_KEY,
    apple: { clientId: env.APPLE_CLIENT_ID, keysUrl: env.APPLE_KEYS_URL },
    google: {
      clientIds: {
        ios: env.GOOGLE_IOS_CLIENT_ID,
        android: env.GOOGLE_ANDROID_CLIENT_ID,
        web: env.GOOGLE_WEB_CLIENT_ID,
      },
      keysUrl: env.GOOGLE_KEYS_URL,
      authorizationEndpoint: env.GOOGLE_AUTH_URL,
      tokenEndpoint: env.GOOGLE_TOKEN_URL,
    },
    appId: env.APP_ID,
    appStore: {
      rootFile: env.APP_STORE_ROOT_FILE,
      environments:
        env.APP_STORE_ENVIRONMENT === 'both' ? ['Production', 'Sandbox'] : [env.APP_STORE_ENVIRONMENT],
    },
    play: { accountFile: env.PLAY_ACCOUNT_FILE, apiUrl: env.PLAY_API_URL },
  };
}
