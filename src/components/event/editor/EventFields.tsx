import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { CoverField, FormTextField, SectionHeader } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import type { EventValues } from '@/utils/eventValues';
import { AudienceFields } from './AudienceFields';
import { MeetingPointFields } from './MeetingPointFields';
import { RouteField } from './RouteField';
import { ScheduleFields } from './ScheduleFields';

/** event is undefined for a new event. */
export function EventFields({ form, event }: { form: UseFormReturn<EventValues>; event?: Event }): ReactNode {
  const { control } = form;
  const { field: cover } = useController({ control, name: 'coverUrl' });
  return (
    <>
      <CoverField cover={{ id: event?.id ?? '', coverUrl: cover.value }} onChange={cover.onChange} />
      <FormTextField control={control} name="title" label="Title" placeholder="Saturday breakfast run" />
      <MeetingPointFields form={form} isNew={!event} />
      <RouteField control={control} />
      <SectionHeader title="When" />
      <ScheduleFields form={form} />
      <SectionHeader title="Who" />
      <AudienceFields control={control} event={event} />
      <FormTextField
        control={control}
        name="carLimit"
        label="Car limit"
        icon="car-sport-outline"
        placeholder="No limit"
        hint="Once it’s full, drivers join a waitlist and move up by themselves."
        keyboardType="number-pad"
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Pace, fuel, radio channel, what to bring"
        multiline
      />
    </>
  );
}
