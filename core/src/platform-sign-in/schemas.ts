import { z } from 'zod';
import { LIMITS } from '../limits';
import { signInCodeSchema } from '../people/schemas';

export const providerSchema = z.enum(['apple', 'google']);
export type Provider = z.infer<typeof providerSchema>;

export const platformSignInSchema = z.object({
  provider: providerSchema,
  identityToken: z.string().min(1).max(LIMITS.signedToken),
  /** The app gave the provider the SHA-256 of this, in hex, so a token is useless without it. */
  nonce: z.string().min(16).max(128),
  /** Our own e-mail code, when the first try answered that one is needed. */
  code: signInCodeSchema.nullish(),
});
export type PlatformSignIn = z.infer<typeof platformSignInSchema>;

/** The providers that this server is set up for. */
export const providersSchema = z.object({
  apple: z.boolean(),
  google: z.object({
    clientIds: z.object({
      ios: z.string().optional(),
      android: z.string().optional(),
      web: z.string().optional(),
    }),
    authorizationEndpoint: z.string(),
    tokenEndpoint: z.string(),
  }),
});
export type Providers = z.infer<typeof providersSchema>;
