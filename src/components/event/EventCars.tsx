import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Pill, SectionHeader, Separator, StatusMessage } from '@/components/ui';
import { ListCell } from '@/components/ui/ListCell';
import type { Event, Rsvp } from '@/domain/apiTypes';
import { canEditEvent } from '@/domain/event';
import { useEventWithPendingCheckIns } from '@/hooks/rsvps';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createStyleHook, radii, spacing } from '@/theme';
import { AttendeeRow } from './AttendeeRow';
import { buildAttendeeListItems, describeUnacknowledgedChanges, type AttendeeListItem } from './attendeeSections';
import { AttendeeSheet } from './AttendeeSheet';
import { CheckInButton } from './CheckInButton';
import { EventCarsHeader } from './EventCarsHeader';
import { useSectionContentStyle } from './useSectionContentStyle';

export function EventCars({
  event: cachedEvent,
  onRefresh,
}: {
  event: Event;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const event = useEventWithPendingCheckIns(cachedEvent);
  const items = useMemo(() => buildAttendeeListItems(event), [event]);
  const [selection, setSelection] = useState<{ attendee: Rsvp; isOpen: boolean }>();
  const isEditable = canEditEvent(event);

  function openAttendee(attendee: Rsvp): void {
    if (event.isOrganizer) setSelection({ attendee, isOpen: true });
    else navigation.navigate('UserProfile', { userId: attendee.user.id });
  }

  function renderStatus(attendee: Rsvp): ReactNode {
    if (attendee.status === 'waitlisted') return <Pill label={`No. ${attendee.waitlistPosition}`} tone="warning" />;
    if (!isEditable) return attendee.isCheckedIn ? <Pill label="Here" tone="success" icon="checkmark" /> : null;
    return (
      <>
        {!attendee.readiness?.hasCurrentVersion && (
          <View accessible role="img" aria-label={`${attendee.user.displayName} hasn’t saved the current plan`}>
            <Icon name="cloud-offline-outline" color="warning" size={18} />
          </View>
        )}
        <CheckInButton eventId={event.id} attendee={attendee} />
      </>
    );
  }

  function renderItem({ item }: { item: AttendeeListItem }): ReactElement {
    if (item.type === 'header') {
      const editAction = {
        label: 'Edit',
        accessibilityLabel: 'Edit run groups',
        onPress: (): void => navigation.navigate('RunGroupEditor', { eventId: event.id }),
      };
      return (
        <View style={styles.header}>
          <SectionHeader title={item.title} action={isEditable && item.isEditable && editAction} />
        </View>
      );
    }
    const { attendee, isFirst, isLast } = item;
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {!isFirst && <Separator isInset />}
        <AttendeeRow
          attendee={attendee}
          warning={isEditable ? describeUnacknowledgedChanges(attendee) : undefined}
          trailing={renderStatus(attendee)}
          onPress={() => openAttendee(attendee)}
        />
      </View>
    );
  }

  return (
    <>
      <FlashList
        CellRendererComponent={ListCell}
        {...usePullToRefresh(onRefresh)}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useSectionContentStyle()}
        ListHeaderComponent={<EventCarsHeader event={event} />}
        ListEmptyComponent={
          <StatusMessage icon="car-sport-outline" title="No cars yet" message="Drivers show up here when they RSVP." />
        }
      />
      {selection && (
        <AttendeeSheet {...selection} event={event} onClose={() => setSelection({ ...selection, isOpen: false })} />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { paddingVertical: spacing.md },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
