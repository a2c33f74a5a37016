import type { ReactNode } from 'react';
import { SelectField, type FieldProps } from '@/components/ui';
import { toLatLon } from '@/domain/geometry';
import type { NamedLocation } from '@/domain/namedLocation';
import { useLocationPicker } from '@/hooks/useLocationPicker';

interface LocationFieldProps extends FieldProps {
  value: NamedLocation | null;
  placeholder?: string;
  onChange: (location: NamedLocation) => void;
}

export function LocationField({
  value,
  placeholder = 'Choose a place',
  onChange,
  ...fieldProps
}: LocationFieldProps): ReactNode {
  const pickLocation = useLocationPicker();

  async function changeLocation(): Promise<void> {
    const location = await pickLocation({
      title: fieldProps.label,
      initialPosition: value ? toLatLon(value) : undefined,
    });
    if (location) onChange(location);
  }

  return (
    <SelectField
      {...fieldProps}
      icon="location-outline"
      value={value?.name}
      placeholder={placeholder}
      onPress={changeLocation}
    />
  );
}
