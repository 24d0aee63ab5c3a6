import { buildApp } from '../app';
import type { Mailer } from '../auth/mailer';
import { createServices, type Services } from '../services';
import { readSettings } from '../settings';
import { clientOf } from './client';
import { befriend, createPerson, savePlan, signIn } from './remote-people';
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
  const reach = { url, codeFor: async (email: string) => codes.get(email)! };

  /** Someone onboarded, with shorthands for what most tests do. */
  async function member(name: string, home = CITY.koeln, more: object = {}) {
    const person = await createPerson(reach, { name, home, homeSince: '2026-01-01', ...more });
    return {
      ...person,
      savePlan: (plan: Record<string, unknown>) => savePlan(person, plan),
      trip: (placeId: string, startDate: string, endDate: string, rest: object = {}) =>
        savePlan(person, { placeId, startDate, endDate, ...rest }),
      timeline: (from = '2027-01-01', to = '2027-12-31') => person.get(`/timeline?from=${from}&to=${to}`),
      alerts: async (type = 'crossing') =>
        (await person.get('/notifications')).notifications.filter(
          (alert: { type: string }) => alert.type === type,
        ),
    };
  }

  async function close() {
    await app.close();
    await store.close();
  }

  return {
    url,
    app,
    services,
    codes,
    spareCodes,
    clock,
    caller: (headers?: Record<string, string>) => clientOf(reach, headers),
    signIn: (email: string) => signIn(reach, email),
    member,
    befriend,
    close,
  };
}
