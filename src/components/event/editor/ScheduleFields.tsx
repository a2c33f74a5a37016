import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { DateTimeField, OptionsSheet, SelectField } from '@/components/ui';
import {
  DATE_FORMAT,
  differsFromDeviceZone,
  findTimeZoneAt,
  formatZoneName,
  parseInZone,
  shiftDepartureTime,
  TIME_FORMAT,
} from '@/utils/eventTime';
import type { EventValues } from '@/utils/eventValues';
import { getDeviceTimeZone } from '@/utils/time';

/** The picker works in the phone's zone, so a time is given to it on a date without a clock change. */
function buildPickerTime(time: string): Date {
  return dayjs(`2024-01-15 ${time}`).toDate();
}

export function ScheduleFields({ form: { control, getValues } }: { form: UseFormReturn<EventValues> }): ReactNode {
  const { field: date } = useController({ control, name: 'date', rules: { deps: 'meetingTime' } });
  const { field: meeting, fieldState: meetingState } = useController({ control, name: 'meetingTime' });
  const { field: departure, fieldState: departureState } = useController({ control, name: 'departureTime' });
  const { field: zone } = useController({ control, name: 'timeZone' });
  const meetingPoint = useWatch({ control, name: 'meetingPoint' });
  const [isChoosingZone, setIsChoosingZone] = useState(false);

  const startsAt = parseInZone(date.value, meeting.value, zone.value).toISOString();
  const timeZones = [
    ...new Set([meetingPoint ? findTimeZoneAt(meetingPoint) : zone.value, getDeviceTimeZone(), zone.value]),
  ];

  function changeMeetingTime(value: Date): void {
    const meetingTime = dayjs(value).format(TIME_FORMAT);
    const departureTime = shiftDepartureTime(getValues(), meetingTime);
    meeting.onChange(meetingTime);
    departure.onChange(departureTime);
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label="Date"
        value={dayjs(`${date.value} 12:00`).toDate()}
        minimumDate={dayjs().subtract(1, 'day').startOf('day').toDate()}
        onChange={(value) => date.onChange(dayjs(value).format(DATE_FORMAT))}
      />
      <DateTimeField
        mode="time"
        label="Meet at"
        value={buildPickerTime(meeting.value)}
        errorMessage={meetingState.error?.message}
        onChange={changeMeetingTime}
      />
      <DateTimeField
        mode="time"
        label="Leave at"
        value={buildPickerTime(departure.value)}
        errorMessage={departureState.error?.message}
        onChange={(value) => departure.onChange(dayjs(value).format(TIME_FORMAT))}
      />
      {timeZones.some((timeZone) => differsFromDeviceZone({ startsAt, timeZone })) && (
        <SelectField
          label="Time zone"
          icon="globe-outline"
          value={formatZoneName(zone.value)}
          hint="Everyone sees the times in this zone."
          onPress={() => setIsChoosingZone(true)}
        />
      )}
      <OptionsSheet
        title="Time zone"
        isOpen={isChoosingZone}
        onClose={() => setIsChoosingZone(false)}
        options={timeZones.map((timeZone) => ({
          title: formatZoneName(timeZone),
          icon: timeZone === getDeviceTimeZone() ? 'phone-portrait-outline' : 'location-outline',
          isSelected: timeZone === zone.value,
          onPress: () => zone.onChange(timeZone),
        }))}
      />
    </>
  );
}
