import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OptionsSheet, type SheetOption } from '@/components/ui';
import type { Car } from '@/domain/apiTypes';
import { useCars } from '@/hooks/cars';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { radii } from '@/theme';
import { formatCarName, formatCarSubtitle } from '@/utils/carLabels';
import { CarPicture } from './CarPicture';

interface CarPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selectedCarId: string | null;
  /** Receives null for "No car". */
  onSelect: (car: Car | null) => void;
}

export function CarPickerSheet({ selectedCarId, onSelect, ...sheetProps }: CarPickerSheetProps): ReactNode {
  const navigation = useNavigation();
  const { data: cars = [], isLoadingError } = useCars(useCurrentUser().id);
  const carOptions = cars.map((car): SheetOption => ({
    title: formatCarName(car),
    subtitle: formatCarSubtitle(car),
    leading: <CarPicture car={car} style={styles.thumbnail} />,
    isSelected: car.id === selectedCarId,
    onPress: () => onSelect(car),
  }));
  return (
    <OptionsSheet
      {...sheetProps}
      title="Which car?"
      subtitle={isLoadingError ? 'Your garage couldn’t load. Check your connection.' : undefined}
      options={[
        ...carOptions,
        selectedCarId !== null && { title: 'No car', icon: 'remove', tone: 'neutral', onPress: () => onSelect(null) },
        { title: 'Add a car', icon: 'add', onPress: () => navigation.navigate('CarEditor') },
      ]}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 64, height: 42, borderRadius: radii.tile } });
