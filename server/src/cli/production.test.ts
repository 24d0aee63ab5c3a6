import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { refuseUnsafeProduction } from './production';

const SAFE = {
  NODE_ENV: 'production',
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'timeline@example.com',
  PUBLIC_URL: 'https://timeline.example.com',
  HOST: '0.0.0.0',
};
const check = (env) => () => refuseUnsafeProduction(readSettings(env), env);

test.each([
  { SMTP_URL: ' ' },
  { SMTP_URL: 'smtp://mail.example.com?ignoreTLS=true' },
  { SMTP_URL: 'smtps://mail.example.com?tls.rejectUnauthorized=false' },
  { SMTP_URL: 'smtps://mail.example.com?logger=true' },
  { SMTP_URL: 'smtp://mail.example.com?ignoreTLS=1' },
  { SMTP_URL: 'smtps://mail.example.com?tls.rejectUnauthorized=No' },
  { MAIL_FROM: undefined },
  { PUBLIC_URL: undefined },
  { PUBLIC_URL: 'http://timeline.example.com' },
  { NODE_TLS_REJECT_UNAUTHORIZED: '0' },
])('production refuses %j by name', (change) => {
  expect(check({ ...SAFE, ...change })).toThrow(Object.keys(change)[0]);
});

test('every problem is named at once', () => {
  expect(check({ NODE_ENV: 'production', HOST: '::' })).toThrow(/SMTP_URL.*\n.*MAIL_FROM.*\n.*PUBLIC_URL/);
});

test.each([SAFE, { ...SAFE, HOST: undefined, PUBLIC_URL: undefined }, { HOST: '0.0.0.0' }])(
  '%j may start',
  (env) => {
    expect(check(env)).not.toThrow();
  },
);
