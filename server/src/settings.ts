import { z } from 'zod';
import { OperatorError } from './operator-error';

const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }).optional(),
  PROXY_COUNT: z.coerce.number().int().min(0).max(10).default(0),
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters').optional(),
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
  };
}
