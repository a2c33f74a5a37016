import type { ReactNode } from 'react';
import { OptionsSheet, type ModalSheetProps, type SheetOption } from '@/components/ui';
import type { Rsvp, RunGroupInput, RunGroupRole } from '@/domain/apiTypes';
import { assignCar, getRunGroupRole } from '@/domain/runGroups';
import { describeAttendeeCar } from '../eventLabels';

interface CarAssignmentSheetProps extends ModalSheetProps {
  attendee: Rsvp;
  runGroups: RunGroupInput[];
  onChange: (runGroups: RunGroupInput[]) => void;
}

export function CarAssignmentSheet({
  attendee,
  runGroups,
  onChange,
  ...sheetProps
}: CarAssignmentSheetProps): ReactNode {
  const { id: userId, displayName } = attendee.user;
  const currentIndex = runGroups.findIndex(({ userIds }) => userIds.includes(userId));

  function buildRoleOption(role: RunGroupRole, option: Omit<SheetOption, 'onPress'>): SheetOption | false {
    const isAvailable = currentIndex >= 0 && getRunGroupRole(runGroups[currentIndex], userId) !== role;
    return isAvailable && { ...option, onPress: () => onChange(assignCar(runGroups, userId, currentIndex, role)) };
  }

  const moveOptions = runGroups.map(
    ({ name }, index): SheetOption | false =>
      index !== currentIndex && {
        title: `Move to ${name}`,
        icon: 'swap-vertical',
        tone: 'neutral',
        onPress: () => onChange(assignCar(runGroups, userId, index)),
      },
  );
  return (
    <OptionsSheet
      {...sheetProps}
      title={displayName}
      subtitle={describeAttendeeCar(attendee)}
      options={[
        buildRoleOption('lead', {
          title: 'Make lead',
          subtitle: 'Drives first and sets the pace',
          icon: 'flag-outline',
        }),
        buildRoleOption('sweep', {
          title: 'Make sweep',
          subtitle: 'Drives last, so nobody is left behind',
          icon: 'shield-checkmark-outline',
          tone: 'purple',
        }),
        ...moveOptions,
      ]}
    />
  );
}
