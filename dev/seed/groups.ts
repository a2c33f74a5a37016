import type { Community } from './community';

export function seedGroups(_community: Community): Promise<void> {
  return Promise.resolve();
}
