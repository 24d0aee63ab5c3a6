import { createTransport } from 'nodemailer';
import { resolveTransportOptions } from 'nodemailer/lib/shared';
import { isLoopback } from '../loopback';
import type { Settings } from '../settings';

export const CODE_MINUTES = 10;
const MAIL_TIMEOUT_MS = 8_000;

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  if (!smtpUrl) return { sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`) };
  // Read as nodemailer reads it, since a `service` in the address replaces its host.
  const { host, ignoreTLS } = resolveTransportOptions(smtpUrl);
  const transport = createTransport({
    url: smtpUrl,
    // Otherwise anyone on the way could strip the offer of STARTTLS. The address cannot switch this off.
    requireTLS: !ignoreTLS && !isLoopback(host),
    connectionTimeout: MAIL_TIMEOUT_MS,
    greetingTimeout: MAIL_TIMEOUT_MS,
    socketTimeout: MAIL_TIMEOUT_MS,
  });
  return {
    async sendCode(email, code) {
      await transport.sendMail({
        from: mailFrom ?? 'Friends Timeline <timeline@localhost>',
        to: { name: '', address: email },
        subject: 'Your Friends Timeline sign-in code',
        text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
      });
    },
  };
}
