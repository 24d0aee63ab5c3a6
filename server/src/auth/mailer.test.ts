import { beforeEach, expect, test, vi } from 'vitest';
import { isLoopback } from '../loopback';
import { readSettings } from '../settings';
import { startMailServer } from '../testing/mail-server';
import { createMailer } from './mailer';

// The mail server is on loopback, and is taken for one across the network.
vi.mock('../loopback', { spy: true });
beforeEach(() => void vi.mocked(isLoopback).mockReturnValue(false));

const mailTo = (SMTP_URL: string) =>
  createMailer(readSettings({ SMTP_URL })).sendCode('ana@example.test', '123456', 'SPARE');

test.each(['', '?requireTLS=false', '?opportunisticTLS=true', '?secure=false'])(
  'a distant server that offers no TLS gets no code (%j)',
  async (options) => {
    const { url, inbox } = await startMailServer();
    await expect(mailTo(url + options)).rejects.toMatchObject({ code: 'ETLS' });
    expect(inbox).toEqual([]);
  },
);

test('a distant server gets the code encrypted, and only if its certificate is accepted', async () => {
  const { url, inbox } = await startMailServer({ offersTls: true });
  await expect(mailTo(url)).rejects.toThrow(/certificate/);
  await mailTo(`${url}?tls.rejectUnauthorized=false`);
  expect(inbox).toEqual([{ text: expect.stringContaining('123456'), encrypted: true }]);
});

test('TLS is waived on loopback, and by the option that production refuses', async () => {
  const { url, inbox } = await startMailServer();
  await mailTo(`${url}?ignoreTLS=true`);
  vi.mocked(isLoopback).mockReset();
  await mailTo(url);
  expect(inbox).toHaveLength(2);
});
