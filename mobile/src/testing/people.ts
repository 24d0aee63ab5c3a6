import { createPerson } from '../../../server/src/testing/remote-people';

export { befriend, placeIdOf, savePlan } from '../../../server/src/testing/remote-people';

export const server = {
  url: process.env.EXPO_PUBLIC_API_URL!,
  codeFor: async (email: string) =>
    (await fetch(`${process.env.MAILBOX_URL}/${encodeURIComponent(email)}`)).text(),
};

/** Signs someone up through the API: `person({ name: 'Ana', home: 'Köln' })`. */
export const person = (fields?: Parameters<typeof createPerson>[1]) => createPerson(server, fields);
