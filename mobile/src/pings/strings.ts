import { PING_WORDS } from '@timeline/core/pings/schemas';

export const pings = {
  ping: 'Ping',
  pingPerson: 'Ping {{name}}',
  presets: PING_WORDS,
  limit: 'One tap sends it. You can send each friend {{count}} pings in 24 hours.',
  sent: 'Ping sent to {{name}}',
  needsConnection: 'Pings need a connection. Try again when you are online.',
} as const;
