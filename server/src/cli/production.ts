import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d+){3}|::1|\[::1\])$/.test(host);

/** Options that nodemailer reads from its address, with the value that is unsafe. */
const UNSAFE_MAIL_OPTIONS = { ignoreTLS: 'true', 'tls.rejectUnauthorized': 'false', logger: 'true' };

function* problemsWith(
  { smtpUrl, mailFrom, publicUrl, host, apple, google, play }: Settings,
  env: NodeJS.ProcessEnv,
): Generator<string> {
  if (!smtpUrl) yield 'SMTP_URL is not set, so sign-in codes would be printed instead of mailed.';
  if (!mailFrom) yield 'MAIL_FROM is not set, so sign-in codes would have no sender.';
  for (const [option, value] of Object.entries(UNSAFE_MAIL_OPTIONS)) {
    if (smtpUrl && new URL(smtpUrl).searchParams.get(option) === value)
      yield `SMTP_URL has ${option}=${value}, which exposes people's mail.`;
  }
  if (!publicUrl && !isLoopback(host))
    yield `PUBLIC_URL is not set, though HOST is ${host}. Give the https:// address that people use.`;
  if (publicUrl?.startsWith('http:') && !isLoopback(new URL(publicUrl).hostname))
    yield 'PUBLIC_URL is not https://, so sessions and plans would travel unencrypted.';
  for (const address of [
    apple.keysUrl,
    google.keysUrl,
    google.authorizationEndpoint,
    google.tokenEndpoint,
    play.apiUrl,
  ]) {
    if (address.startsWith('http:') && !isLoopback(new URL(address).hostname))
      yield `${address} is not https://, so sign-ins or purchases could be forged.`;
  }
  if (env.NODE_TLS_REJECT_UNAUTHORIZED === '0')
    yield 'NODE_TLS_REJECT_UNAUTHORIZED=0 switches off every certificate check.';
}

export function refuseUnsafeProduction(settings: Settings, env: NodeJS.ProcessEnv): void {
  const problems = settings.production ? [...problemsWith(settings, env)] : [];
  if (problems.length > 0)
    throw new OperatorError(['Not starting, because NODE_ENV is production and:', ...problems].join('\n- '));
}
