import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { CarPickerSheet } from '@/components/garage/CarPickerSheet';
import { ListRow, RowGroup } from '@/components/ui';
import type { Car, DriveSession } from '@/domain/apiTypes';
import { useUpdateDriveSession } from '@/hooks/driveSessions';
import { formatCarName } from '@/utils/carLabels';

/** The summary's questions: the car that was used and the title. */
export function SessionTagRows({ session, car }: { session: DriveSession; car: Car | undefined }): ReactNode {
  const navigation = useNavigation();
  const update = useUpdateDriveSession(session.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="car-sport-outline"
          title={car ? formatCarName(car) : 'Which car did you drive?'}
          subtitle={car ? 'Change the car' : 'Adds this drive to its mileage'}
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow
          icon="create-outline"
          tone="purple"
          title="Name this drive"
          onPress={() => navigation.navigate('DriveSessionEditor', { sessionId: session.id })}
        />
      </RowGroup>
      <CarPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedCarId={car?.id ?? null}
        onSelect={(selectedCar) => update.mutate({ carId: selectedCar?.id ?? null })}
      />
    </>
  );
}
