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

export const announcementSchema = alertSchema
  .pick({ title: true, body: true, path: true })
  .extend({ alertIds: z.array(z.string()) });
export type Announcement = z.infer<typeof announcementSchema>;

export const alertPageSchema = z.object({
  notifications: z.array(alertSchema),
  /** Pass it as `before` for the next page. Null on the last. */
  next: z.string().nullable(),
});

export const unreadSchema = z.object({
  count: z.number(),
  /** Changes whenever the set of unread alerts does. */
  version: z.string(),
});
export type Unread = z.infer<typeof unreadSchema>;
