import type { Community } from './community';

export function runSimulatedDrive(_community: Community): Promise<void> {
  return Promise.resolve();
}
