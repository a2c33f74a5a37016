import type { ReactNode } from 'react';
import { ActionCard } from '@/components/ui';
import { useLiveDriveEntries } from './useLiveDriveEntries';

/** Lets an active member start the group's drive, or join those that are running. */
export function GroupLiveDriveCard({ groupId }: { groupId: string }): ReactNode {
  return useLiveDriveEntries({ groupId }, true).map(({ id, ...entry }) => (
    <ActionCard key={id} icon="navigate" {...entry} />
  ));
}
