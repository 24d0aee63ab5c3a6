import { z } from 'zod';
import { daySchema } from '../days';
import { LIMITS } from '../limits';
import { placeIdSchema } from '../places/schemas';
import { lineOfText } from '../text';

const EMAIL_HINT = 'Enter an e-mail address such as name@example.com.';

export const emailSchema = z
  .string({ error: EMAIL_HINT })
  .trim()
  .max(LIMITS.email, { error: EMAIL_HINT, abort: true })
  .toLowerCase()
  .regex(z.regexes.html5Email, { error: EMAIL_HINT, abort: true })
  .refine((email) => email.includes('.', email.indexOf('@')), EMAIL_HINT);

export const SIGN_IN_CODE_LENGTH = 6;

export const SPARE_CODE_LENGTH = 16;

/** The refusal of an address that has been tried too often, which its spare codes get past. */
export const USE_SPARE_CODE = 'use_spare_code';

const codeLike = (shape: RegExp, hint: string): z.ZodString =>
  z
    .string({ error: hint })
    .overwrite((code) =>
      code
        .normalize('NFKC')
        .replace(/[\s\p{Pd}]/gu, '')
        .toUpperCase(),
    )
    .regex(shape, hint);

/** The six digits, or the spare code from the same e-mail. */
export const signInCodeSchema = codeLike(/^(\d{6}|[A-Z]{16})$/, 'Enter the six digits from the e-mail.');
export const spareCodeSchema = codeLike(/^[A-Z]{16}$/, 'Enter the 16 letters from the e-mail.');

const HANDLE_LENGTH = `A handle has ${LIMITS.handleMin} to ${LIMITS.handleMax} characters.`;

export const handleSchema = z
  .string({ error: HANDLE_LENGTH })
  .overwrite((handle) => handle.normalize('NFKC').trim().replace(/^@/, '').toLowerCase())
  .min(LIMITS.handleMin, HANDLE_LENGTH)
  .max(LIMITS.handleMax, HANDLE_LENGTH)
  .regex(/^[a-z0-9_.-]*$/, 'A handle can use a to z, digits, dots, hyphens and underscores.');

export const displayNameSchema = lineOfText('Your name', LIMITS.displayName);

/** The random part of a friend's or a group's link. */
export const inviteCodeSchema = z
  .string()
  .regex(/^[\w-]{22}$/, 'That link is not complete. Ask for it again.');

const LONGEST_MONTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export const birthdayFields = {
  birthdayDay: z.int({ error: 'Enter a day from 1 to 31.' }).min(1).max(31).nullish(),
  birthdayMonth: z.int({ error: 'Choose a month.' }).min(1).max(12).nullish(),
};

export function checkBirthday(
  { birthdayDay, birthdayMonth }: { birthdayDay?: number | null; birthdayMonth?: number | null },
  context: z.RefinementCtx,
): void {
  const refuse = (field: string, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });
  if (birthdayDay && !birthdayMonth) refuse('birthdayMonth', 'Choose the month of your birthday too.');
  if (birthdayMonth && !birthdayDay) refuse('birthdayDay', 'Enter the day of your birthday too.');
  if (birthdayDay && birthdayMonth && birthdayDay > LONGEST_MONTHS[birthdayMonth - 1]!)
    refuse('birthdayDay', 'That month does not have so many days.');
}

export const onboardingSchema = z
  .object({
    displayName: displayNameSchema,
    handle: handleSchema,
    homePlaceId: placeIdSchema,
    homeSince: daySchema,
    ...birthdayFields,
  })
  .superRefine(checkBirthday);
export type Onboarding = z.infer<typeof onboardingSchema>;

/** What anyone who may see a person gets of them. */
export const personSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  colourPairId: z.string(),
  photoUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const friendSchema = personSchema.extend({
  handle: z.string(),
  birthdayDay: z.number().nullable(),
  birthdayMonth: z.number().nullable(),
});
export type Friend = z.infer<typeof friendSchema>;

export const friendListSchema = z.object({
  friends: z.array(friendSchema),
  incoming: z.array(personSchema.extend({ handle: z.string() })),
  outgoing: z.array(z.object({ handle: z.string() })),
  /** The name is the one known when blocking, or null for someone who was a stranger then. */
  blocked: z.array(z.object({ id: z.string(), displayName: z.string().nullable() })),
  /** People for whom "Hide my trips from this person" is on. */
  hiddenIds: z.array(z.string()),
});
export type FriendList = z.infer<typeof friendListSchema>;

export const alertSwitchesSchema = z.object({
  cityCrossings: z.boolean(),
  countryCrossings: z.boolean(),
  pings: z.boolean(),
  requests: z.boolean(),
  groupTrips: z.boolean(),
});
export type AlertSwitches = z.infer<typeof alertSwitchesSchema>;

export const profileSchema = friendSchema.extend({
  onboarded: z.literal(true),
  email: z.string().nullable(),
  plusOwned: z.boolean(),
  inviteUrl: z.string(),
  alertSwitches: alertSwitchesSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The signed-in account, before or after onboarding. */
export const accountSchema = z.discriminatedUnion('onboarded', [
  profileSchema,
  z.object({ onboarded: z.literal(false), id: z.string(), email: z.string().nullable() }),
]);
export type Account = z.infer<typeof accountSchema>;
