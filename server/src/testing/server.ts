import { randomUUID } from 'node:crypto';
import { buildApp } from '../app';
import type { Mailer } from '../auth/mailer';
import { createServices, type Services } from '../services';
import { readSettings } from '../settings';
import { openTestStore } from './store';

/** GeoNames ids. */
export const CITY = {
  koeln: '2886242',
  berlin: '2950159',
  lisbon: '2267057',
  porto: '2735943',
  london: '2643743',
  copenhagen: '2618425',
  oslo: '3143244',
  bangkok: '1609350',
  chiangMai: '1153671',
  newYork: '5128581',
  tokyo: '1850147',
};

// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type Answer = { status: number; body: any; text: string; headers: Headers };

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type Member = Awaited<ReturnType<TestServer['member']>>;

/** The real server over HTTP on a fresh database. Its clock reads 4 January 2027 until `clock.now` is set. */
export async function startTestServer(
  options: {
    env?: Record<string, string>;
    services?: Partial<Services>;
    beforeRoutes?: Parameters<typeof buildApp>[1];
  } = {},
) {
  const store = await openTestStore();
  const codes = new Map<string, string>();
  const spareCodes = new Map<string, string>();
  const mailer: Mailer = {
    async sendCode(email, code, spareCode) {
      codes.set(email, code);
      spareCodes.set(email, spareCode);
    },
  };
  const clock = { now: new Date('2027-01-04T12:00:00Z') };
  const services: Services = {
    ...(await createServices(readSettings({ PROXY_COUNT: '1', ...options.env }), store)),
    ...(!options.env?.SMTP_URL && { mailer }),
    now: () => clock.now,
    ...options.services,
  };
  const app = buildApp(services, options.beforeRoutes);
  const url = await app.listen({ port: 0, host: '127.0.0.1' });

  function caller(headers: Record<string, string> = {}) {
    async function call(method: string, path: string, body?: unknown): Promise<Answer> {
      const response = await fetch(`${url}/api${path}`, {
        method,
        headers: body === undefined ? headers : { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      const isJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        text,
        body: isJson && text ? JSON.parse(text) : undefined,
        headers: response.headers,
      };
    }
    /** The body of a call that must succeed. */
    async function ok(method: string, path: string, body?: unknown) {
      const answer = await call(method, path, body);
      if (answer.status >= 300) throw new Error(`${method} ${path} answered ${answer.status} ${answer.text}`);
      return answer.body;
    }
    return { call, ok };
  }

  async function signIn(email: string) {
    await caller().ok('POST', '/auth/code', { email });
    const { token } = await caller().ok('POST', '/auth/verify', { email, code: codes.get(email) });
    return { token, email, ...caller({ authorization: `Bearer ${token}` }) };
  }

  async function member(displayName: string, homePlaceId = CITY.koeln, more: object = {}) {
    const handle = `p${randomUUID().slice(0, 13)}`;
    const session = await signIn(`${handle}@example.test`);
    const profile = { displayName, handle, homePlaceId, homeSince: '2026-01-01', ...more };
    const { id } = await session.ok('POST', '/me/onboarding', profile);
    const savePlan = ({ id: planId = randomUUID(), ...plan }: Record<string, unknown>) =>
      session.ok('PUT', `/plans/${planId}`, { kind: 'trip', audience: 'all', ...plan });
    return {
      ...session,
      id: id as string,
      handle: profile.handle,
      savePlan,
      trip: (placeId: string, startDate: string, endDate: string, rest: object = {}) =>
        savePlan({ placeId, startDate, endDate, ...rest }),
      timeline: (from = '2027-01-01', to = '2027-12-31') =>
        session.ok('GET', `/timeline?from=${from}&to=${to}`),
      alerts: async (type = 'crossing') =>
        (await session.ok('GET', '/notifications')).notifications.filter(
          (alert: { type: string }) => alert.type === type,
        ),
    };
  }

  async function befriend(one: Awaited<ReturnType<typeof member>>, ...others: (typeof one)[]) {
    for (const other of others) {
      await one.ok('POST', '/friends/requests', { handle: other.handle });
      await other.ok('POST', `/friends/${one.id}/accept`);
    }
  }

  async function close() {
    await app.close();
    await store.close();
  }

  return { url, app, services, codes, spareCodes, clock, caller, signIn, member, befriend, close };
}
