export type SignOutReason = 'userRequest' | 'unauthorized' | 'accountDeleted';

/** Work that belongs to the signed-in account and outlives screens. */
export interface UserScopedService {
  /** Called after sign-in and at every launch, headless ones too. It restores state and must not await the network. */
  activate(userId: string): Promise<void>;
  /** Called before the token is discarded. For 'accountDeleted' it also deletes the user's local data. */
  deactivate(userId: string, reason: SignOutReason): Promise<void>;
}
