export const platformSignIn = {
  or: 'or',
  google: 'Continue with Google',
  failed: 'That sign-in did not finish. Try again, or use an e-mail code.',
} as const;
