import { useState, type ReactNode } from 'react';
import { ShareLinkSheet } from '@/components/share/ShareLinkSheet';
import { ListRow, RowGroup, SectionHeader } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { useResetRouteSheetLink } from '@/hooks/events';
import { useOpenServerPage } from '@/hooks/useOpenServerPage';
import { requestConfirmation, showSuccessToast } from '@/services/feedback';

/** An organizer's actions on the printable route sheet at path. */
export function RouteSheetSection({ event, path }: { event: Event; path: string }): ReactNode {
  const openServerPage = useOpenServerPage();
  const resetLink = useResetRouteSheetLink(event.id);
  const [isSharing, setIsSharing] = useState(false);

  async function confirmReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Reset the route sheet’s link?',
      message: 'The link you’ve shared so far will stop working.',
      confirmLabel: 'Reset link',
      isDestructive: true,
    });
    if (isConfirmed)
      resetLink.mutate(undefined, { onSuccess: () => showSuccessToast('The route sheet has a new link') });
  }

  return (
    <>
      <SectionHeader title="Route sheet" action={{ label: 'Reset link', onPress: confirmReset }} />
      <RowGroup>
        <ListRow
          icon="print-outline"
          tone="purple"
          title="Open to print"
          subtitle="Itinerary, run groups and turns"
          onPress={() => openServerPage(path)}
        />
        <ListRow
          icon="share-outline"
          tone="success"
          title="Share the route sheet"
          subtitle="Anyone with its link can read it"
          onPress={() => setIsSharing(true)}
        />
      </RowGroup>
      <ShareLinkSheet
        isOpen={isSharing}
        onClose={() => setIsSharing(false)}
        title={`Route sheet: ${event.title}`}
        path={path}
      />
    </>
  );
}
