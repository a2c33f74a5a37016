import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import type { Rsvp } from '@/domain/apiTypes';
import { useSetCheckIn } from '@/hooks/rsvps';
import { playSelectionHaptic } from '@/services/feedback';
import { sizes, spacing } from '@/theme';

export function CheckInButton({
  eventId,
  attendee: { user, isCheckedIn },
}: {
  eventId: string;
  attendee: Rsvp;
}): ReactNode {
  const setCheckIn = useSetCheckIn();

  function toggleCheckIn(): void {
    playSelectionHaptic();
    setCheckIn.mutate({ eventId, attendeeId: user.id, isCheckedIn: !isCheckedIn });
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={`Check in ${user.displayName}`}
      aria-checked={isCheckedIn}
      onPress={toggleCheckIn}
      style={styles.button}
    >
      <Icon
        name={isCheckedIn ? 'checkmark-circle' : 'ellipse-outline'}
        color={isCheckedIn ? 'success' : 'neutral'}
        size={28}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
