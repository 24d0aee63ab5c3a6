import { createPerson } from '../../../server/src/testing/remote-people';

export { clientOf } from '../../../server/src/testing/client';
export { befriend, placeIdOf, savePlan } from '../../../server/src/testing/remote-people';

export const server = {
  url: process.env.EXPO_PUBLIC_API_URL!,
  codeFor: async (email: string) =>
    (await fetch(`${process.env.MAILBOX_URL}/${encodeURIComponent(email)}`)).text(),
};

/** Signs someone up through the API: `person({ name: 'Ana', home: 'Köln' })`. */
export const person = (fields?: Parameters<typeof createPerson>[1]) => createPerson(server, fields);

/** Calls `appleReceipt`, `playToken` or `identityToken` of the stand-ins that the server trusts. */
export const fromStandIn = async (name: string, ...args: unknown[]) =>
  (await fetch(`${process.env.MAILBOX_URL}/${name}`, { method: 'POST', body: JSON.stringify(args) })).text();
