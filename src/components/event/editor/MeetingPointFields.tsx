import { useEffect, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { LocationField } from '@/components/geocoding/LocationField';
import { FormTextField } from '@/components/ui';
import { calculateDistanceM, toLatLon } from '@/domain/geometry';
import type { NamedLocation } from '@/domain/namedLocation';
import { useLocationName } from '@/hooks/geocoding';
import { findTimeZoneAt } from '@/utils/eventTime';
import type { EventValues } from '@/utils/eventValues';

// A pin that moves no further than this keeps the name that the user gave it.
const MAX_ADJUSTMENT_M = 200;

export function MeetingPointFields({ form, isNew }: { form: UseFormReturn<EventValues>; isNew: boolean }): ReactNode {
  const { control, getValues, setValue } = form;
  const { field, fieldState } = useController({ control, name: 'meetingPoint' });
  const meetingPoint = field.value;
  const geocodedName = useLocationName(meetingPoint && toLatLon(meetingPoint));
  const localTimeZone = meetingPoint && findTimeZoneAt(meetingPoint);

  useEffect(() => {
    if (isNew && geocodedName && getValues('meetingPointName') === '') setValue('meetingPointName', geocodedName);
  }, [isNew, geocodedName, getValues, setValue]);

  // An existing event keeps its zone, because a new one would silently move its times.
  useEffect(() => {
    if (isNew && localTimeZone) setValue('timeZone', localTimeZone);
  }, [isNew, localTimeZone, setValue]);

  function changeMeetingPoint({ name, lat, lon }: NamedLocation): void {
    const isAdjustment = meetingPoint && calculateDistanceM(toLatLon(meetingPoint), [lat, lon]) <= MAX_ADJUSTMENT_M;
    field.onChange({ lat, lon });
    if (!isAdjustment) setValue('meetingPointName', name);
  }

  return (
    <>
      <LocationField
        label="Meeting point"
        value={meetingPoint && { ...meetingPoint, name: geocodedName ?? 'Pin on the map' }}
        errorMessage={fieldState.error?.message}
        onChange={changeMeetingPoint}
      />
      {meetingPoint && (
        <FormTextField
          control={control}
          name="meetingPointName"
          label="Name of the meeting point"
          placeholder="Car park by the sports centre"
        />
      )}
    </>
  );
}
