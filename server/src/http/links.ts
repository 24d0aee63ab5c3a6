import { randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** 22 characters, 128 random bits. */
export const newInviteCode = (): string => randomBytes(16).toString('base64url');

/** A link to the web app. It never trusts a request's Host header. */
export const publicLink = (
  server: Pick<FastifyInstance, 'listeningOrigin'>,
  settings: Settings,
  path: string,
): string => (settings.publicUrl ?? server.listeningOrigin) + path;
