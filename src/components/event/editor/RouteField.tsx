import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { RoutePickerSheet } from '@/components/route/RoutePickerSheet';
import { Field, IconButton, ListRow, RowGroup, SelectField } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { buildRouteValue, type EventValues } from '@/utils/eventValues';
import { joinDetails } from '@/utils/text';
import { formatDistanceInUnit, formatDurationMin } from '@/utils/units';

export function RouteField({ control }: { control: Control<EventValues> }): ReactNode {
  const unit = useDistanceUnit();
  const { value: route, onChange } = useController({ control, name: 'route' }).field;
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      {route ? (
        <Field
          label="Route"
          hint="Drivers get a copy. An end that isn’t the meeting point or a public place is cut short."
        >
          <RowGroup>
            <ListRow
              icon="git-branch-outline"
              title={route.name}
              subtitle={joinDetails(formatDistanceInUnit(route.distanceKm, unit), formatDurationMin(route.durationMin))}
              trailing={<IconButton icon="close" label="Remove route" color="neutral" onPress={() => onChange(null)} />}
              onPress={() => setIsChoosing(true)}
            />
          </RowGroup>
        </Field>
      ) : (
        <SelectField
          label="Route"
          icon="git-branch-outline"
          value={undefined}
          placeholder="No route"
          onPress={() => setIsChoosing(true)}
        />
      )}
      <RoutePickerSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        selectedRouteId={route?.id}
        onSelect={(choice) => onChange(buildRouteValue(choice.id, choice))}
      />
    </>
  );
}
