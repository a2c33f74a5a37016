import type { ReactNode } from 'react';
import { ActionCard } from '@/components/ui';
import { useLiveDriveEntries } from './useLiveDriveEntries';

/** The user's live drive, or else the newest one that they may join. */
export function RunningDriveCard(): ReactNode {
  const entry = useLiveDriveEntries({}, false).at(0);
  return entry ? <ActionCard icon="radio" {...entry} /> : null;
}
