import type { PropsWithChildren, ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { CoverField, FormScreen, FormTextField, SectionHeader } from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import type { FormSubmission } from '@/hooks/useFormSubmit';
import type { EventValues } from '@/utils/eventValues';
import { AudienceFields } from './AudienceFields';
import { MeetingPointFields } from './MeetingPointFields';
import { RouteField } from './RouteField';
import { ScheduleFields } from './ScheduleFields';

interface EventFormScreenProps extends PropsWithChildren {
  form: UseFormReturn<EventValues>;
  submission: FormSubmission;
  /** Undefined for a new event. */
  event?: Event;
  /** Selects the default cover. */
  coverId: string;
}

export function EventFormScreen({ form, submission, event, coverId, children }: EventFormScreenProps): ReactNode {
  const {
    control,
    formState: { errors },
  } = form;
  // A picker cannot take the focus, so its error may be scrolled out of view.
  const pickerError = errors.meetingPoint ?? errors.meetingTime ?? errors.departureTime;
  const { field: cover } = useController({ control, name: 'coverUrl' });
  return (
    <FormScreen
      title={event ? 'Edit event' : 'New event'}
      submitLabel={event ? 'Save changes' : 'Create event'}
      submission={{ ...submission, errorMessage: submission.errorMessage ?? pickerError?.message }}
    >
      <CoverField cover={{ id: coverId, coverUrl: cover.value }} onChange={cover.onChange} />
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
      {children}
    </FormScreen>
  );
}
