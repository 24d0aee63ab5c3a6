import { parseConnectionUrl } from 'nodemailer/lib/shared';
import { isLoopback } from '../loopback';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';

/** Read as nodemailer reads them, so that every spelling of true and false is caught. */
function unsafeMailOptions(smtpUrl: string): string[] {
  const { ignoreTLS, tls, logger } = parseConnectionUrl(smtpUrl);
  const isSet = { ignoreTLS, 'tls.rejectUnauthorized=false': tls?.rejectUnauthorized === false, logger };
  return Object.entries(isSet).flatMap(([option, set]) => (set ? [option] : []));
}

function* problemsWith(
  { smtpUrl, mailFrom, publicUrl, host, apple, google, play }: Settings,
  env: NodeJS.ProcessEnv,
): Generator<string> {
  if (!smtpUrl) yield 'SMTP_URL is not set, so sign-in codes would be printed instead of mailed.';
  if (!mailFrom) yield 'MAIL_FROM is not set, so sign-in codes would have no sender.';
  for (const option of smtpUrl ? unsafeMailOptions(smtpUrl) : [])
    yield `SMTP_URL has ${option}, which exposes people's mail.`;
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
