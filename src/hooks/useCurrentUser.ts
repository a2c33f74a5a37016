import { createContext, useContext } from 'react';
import type { User } from '@/domain/apiTypes';
import type { DistanceUnit } from '@/utils/units';

/** Holds the last signed-in user, because screens still render while they are removed after a sign-out. */
export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called before sign-in');
  return user;
}

export function useDistanceUnit(): DistanceUnit {
  return useCurrentUser().unit;
}
