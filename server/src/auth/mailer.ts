import { createTransport } from 'nodemailer';
import { resolveTransportOptions } from 'nodemailer/lib/shared';
import { isLoopback } from '../loopback';
import type { Settings } from '../settings';

export const CODE_MINUTES = 10;
const MAIL_TIMEOUT_MS = 8_000;

export interface Mailer {
  sendCode(email: string, code: string, spareCode: string): Promise<void>;
}

const PRINTER: Mailer = {
  sendCode: async (email, code, spareCode) =>
    console.log(`Sign-in code for ${email}: ${code}\n  Spare code: ${spareCode}`),
};

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  if (!smtpUrl) return PRINTER;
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
    async sendCode(email, code, spareCode) {
      await transport.sendMail({
        from: mailFrom ?? 'Friends Timeline <timeline@localhost>',
        to: { name: '', address: email },
        subject: 'Your Friends Timeline sign-in code',
        text: [
          `Your sign-in code is ${code}.`,
          `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
          `Spare code: ${spareCode}\nUse it only if the app asks for it. It lasts an hour.\n`,
        ].join('\n\n'),
      });
    },
  };
}
