import type { Community } from './community';

export function seedEvents(_community: Community): Promise<void> {
  return Promise.resolve();
}
