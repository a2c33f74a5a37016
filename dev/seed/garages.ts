import type { Community } from './community';

export function seedGarages(_community: Community): Promise<void> {
  return Promise.resolve();
}
