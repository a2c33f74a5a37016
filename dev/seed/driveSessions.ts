import type { Community } from './community';

export function seedDriveSessions(_community: Community): Promise<void> {
  return Promise.resolve();
}
