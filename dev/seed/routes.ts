import type { Community } from './community';

export function seedRoutes(_community: Community): Promise<void> {
  return Promise.resolve();
}
