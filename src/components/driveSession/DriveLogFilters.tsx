import { useState, type ReactNode } from 'react';
import { FilterChip, HorizontalScroller, OptionsSheet, type IconName } from '@/components/ui';
import type { Car, MonthTotal } from '@/domain/apiTypes';
import type { DriveLogFilter } from '@/domain/driveLog';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { formatCarName, formatCarSubtitle } from '@/utils/carLabels';
import { formatMonth, formatMonthTotal } from './monthLabels';

interface DriveLogFiltersProps {
  filter: DriveLogFilter;
  cars: readonly Car[];
  monthTotals: readonly MonthTotal[];
  onChange: (filter: DriveLogFilter) => void;
}

export function DriveLogFilters({ filter, cars, monthTotals, onChange }: DriveLogFiltersProps): ReactNode {
  const unit = useDistanceUnit();
  return (
    <HorizontalScroller>
      {cars.length > 0 && (
        <FilterMenu
          title="Filter by car"
          icon="car-sport-outline"
          choices={[
            { value: undefined, title: 'All cars' },
            ...cars.map((car) => ({ value: car.id, title: formatCarName(car), subtitle: formatCarSubtitle(car) })),
          ]}
          value={filter.carId}
          onChange={(carId) => onChange({ ...filter, carId })}
        />
      )}
      <FilterMenu
        title="Filter by month"
        icon="calendar-outline"
        choices={[
          { value: undefined, title: 'All months' },
          ...monthTotals.map((total) => ({
            value: total.month,
            title: formatMonth(total.month),
            subtitle: formatMonthTotal(total, unit),
          })),
        ]}
        value={filter.month}
        onChange={(month) => onChange({ ...filter, month })}
      />
    </HorizontalScroller>
  );
}

interface FilterMenuProps {
  title: string;
  icon: IconName;
  choices: { value: string | undefined; title: string; subtitle?: string }[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function FilterMenu({ title, icon, choices, value, onChange }: FilterMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = choices.find((choice) => choice.value === value)?.title ?? title;
  return (
    <>
      <FilterChip label={label} icon={icon} isSelected={value !== undefined} onPress={() => setIsOpen(true)} />
      <OptionsSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={choices.map((choice) => ({
          title: choice.title,
          subtitle: choice.subtitle,
          isSelected: choice.value === value,
          onPress: () => onChange(choice.value),
        }))}
      />
    </>
  );
}
