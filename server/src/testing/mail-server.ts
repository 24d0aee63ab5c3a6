import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A mail server on loopback until the test ends. With `offersTls` it has a certificate that nobody trusts. */
export async function startMailServer({ port = 0, offersTls = false } = {}) {
  const inbox: { text: string; encrypted: boolean }[] = [];
  const server = new SMTPServer({
    disabledCommands: offersTls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(message, { secure }, done) {
      inbox.push({ text: await text(message), encrypted: secure });
      done();
    },
  });
  // A client that turns the certificate down drops the connection.
  server.on('error', () => {});
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((closed) => server.close(closed)));
  return { url: `smtp://127.0.0.1:${listener.address().port}`, inbox };
}
