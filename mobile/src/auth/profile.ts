import type { Profile } from '@timeline/core/people/schemas';
import { createContext, use } from 'react';

export const ProfileContext = createContext<Profile | null>(null);

/** The signed-in person. Always there on screens under `(app)`, online or not. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile is for signed-in screens only');
  return profile;
}
