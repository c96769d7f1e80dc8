import { createContext, use } from 'react';
import type { Profile } from '@/domain/profiles/types';

export const ActiveProfileContext = createContext<Profile | undefined>(undefined);

/** Available on every screen after onboarding. Switching the profile remounts the screens. */
export function useActiveProfile(): Profile {
  const profile = use(ActiveProfileContext);
  if (!profile) throw new Error('useActiveProfile: no ActiveProfileContext above this component');
  return profile;
}
