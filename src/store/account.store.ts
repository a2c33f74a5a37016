import { create } from 'zustand';
import type { User } from '@/domain/apiTypes';

interface AccountState {
  /** Null when signed out. The auth service is the only writer. */
  user: User | null;
}

export const useAccountStore = create<AccountState>(() => ({ user: null }));
