import { z } from 'zod';
import { LIMITS } from '../limits';
import { personSchema } from '../people/schemas';
import { lineOfText } from '../text';

export const groupInputSchema = z.object({ name: lineOfText('A name', LIMITS.groupName) });
export type GroupInput = z.infer<typeof groupInputSchema>;

export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Whether the viewer is one of its admins. */
  admin: z.boolean(),
  /** Longest-standing first. */
  members: z.array(personSchema.extend({ admin: z.boolean() })),
  /** For admins; others get 0 and null. */
  requestCount: z.number(),
  inviteCode: z.string().nullable(),
  inviteUrl: z.string().nullable(),
});
export type Group = z.infer<typeof groupSchema>;

export const groupListSchema = z.object({
  groups: z.array(groupSchema),
  /** Groups that the viewer has asked to join. */
  waiting: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type GroupList = z.infer<typeof groupListSchema>;

/** What a group's link tells whoever holds it. */
export const groupLinkSchema = z.object({
  id: z.string(),
  name: z.string(),
  status: z.enum(['outside', 'pending', 'declined', 'member']),
});
export type GroupLink = z.infer<typeof groupLinkSchema>;

export const joinRequestListSchema = z.object({
  requests: z.array(z.object({ id: z.string(), user: personSchema.extend({ handle: z.string() }) })),
});
export type JoinRequestList = z.infer<typeof joinRequestListSchema>;
