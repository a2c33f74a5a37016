import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OptionsSheet, type ModalSheetProps } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { canEditEvent } from '@/domain/event';
import { useCancelEvent, useShareCalendarFile } from '@/hooks/events';
import { requestConfirmation } from '@/services/feedback';

export function EventMenu({
  event,
  onShare,
  ...sheetProps
}: ModalSheetProps & { event: Event; onShare: () => void }): ReactNode {
  const navigation = useNavigation();
  const cancelEvent = useCancelEvent(event.id);
  const shareCalendarFile = useShareCalendarFile(event.id);
  const isEditable = canEditEvent(event);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Cancel ${event.title}?`,
      message: 'Everyone with an RSVP is told. This can’t be undone.',
      confirmLabel: 'Cancel event',
      cancelLabel: 'Keep event',
      isDestructive: true,
    });
    if (isConfirmed) cancelEvent.mutate();
  }

  return (
    <OptionsSheet
      {...sheetProps}
      title={event.title}
      options={[
        isEditable && {
          title: 'Edit event',
          icon: 'create-outline',
          onPress: () => navigation.navigate('EventEditor', { eventId: event.id }),
        },
        { title: 'Share event', icon: 'share-outline', tone: 'success', onPress: onShare },
        { title: 'Add to calendar', icon: 'calendar-outline', tone: 'warning', onPress: shareCalendarFile.mutate },
        event.isOrganizer && {
          title: 'Duplicate event',
          icon: 'copy-outline',
          tone: 'purple',
          onPress: () => navigation.navigate('EventEditor', { sourceEventId: event.id }),
        },
        !event.isOrganizer && {
          title: 'Report event',
          icon: 'flag-outline',
          tone: 'neutral',
          onPress: () =>
            navigation.navigate('Report', { targetType: 'event', targetId: event.id, targetName: event.title }),
        },
        isEditable && {
          title: 'Cancel event',
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: confirmCancellation,
        },
      ]}
    />
  );
}
