import { z } from 'zod';

export const alertTypeSchema = z.enum([
  'crossing',
  'ping',
  'friendRequest',
  'friendAccepted',
  'joinRequest',
  'joinApproved',
  'tripProposed',
  'tripConfirmed',
]);
export type AlertType = z.infer<typeof alertTypeSchema>;

export const alertSchema = z.object({
  id: z.string(),
  type: alertTypeSchema,
  friendId: z.string(),
  title: z.string(),
  body: z.string(),
  /** The app route that it opens. */
  path: z.string(),
  /** Alerts caused by one write share this, and are announced as one. */
  batchId: z.string(),
  /** Listed, but never announced. */
  silent: z.boolean(),
  read: z.boolean(),
  createdAt: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

export type AlertText = Pick<Alert, 'title' | 'body' | 'path'>;
