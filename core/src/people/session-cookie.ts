/**
 * A browser holds its session token in two halves. Scripts cannot read the first, so they cannot steal the session.
 * They can delete the second, so signing out needs no server.
 */
export const SESSION_COOKIE = { hiddenHalf: 'session', removableHalf: 'session-half', path: '/api' } as const;
