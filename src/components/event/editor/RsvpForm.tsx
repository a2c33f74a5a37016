import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { CarPickerSheet } from '@/components/garage/CarPickerSheet';
import {
  Button,
  Card,
  FormScreen,
  FormTextField,
  ListRow,
  Notice,
  RowGroup,
  SelectField,
  Stepper,
} from '@/components/ui';
import type { Event } from '@/domain/apiTypes';
import { findRsvp, isEventFull } from '@/domain/event';
import { useCars } from '@/hooks/cars';
import { useCancelRsvp, useSaveRsvp } from '@/hooks/rsvps';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { requestConfirmation } from '@/services/feedback';
import { formatCarAppearance } from '@/utils/carLabels';
import { getRsvpActionLabel, joinWithAnd } from '../eventLabels';
import { EventSummaryRow } from '../EventSummaryRow';

const MAX_PASSENGER_COUNT = 8;
// Selects the first car of the garage, which can load or gain a car while the form is open.
const DEFAULT_CAR_ID = 'default';

interface RsvpValues {
  carId: string | null;
  passengerCount: number;
  phoneNumber: string;
}

export function RsvpForm({ event, onDone }: { event: Event; onDone: () => void }): ReactNode {
  const userId = useCurrentUser().id;
  const { data: garageCars } = useCars(userId);
  const saveRsvp = useSaveRsvp(event.id);
  const cancelRsvp = useCancelRsvp(event.id);
  const [isChoosingCar, setIsChoosingCar] = useState(false);
  // The form keeps its layout while it closes after a save or a cancellation.
  const [rsvp] = useState(() => findRsvp(event, userId));
  const form = useForm<RsvpValues>({
    defaultValues: {
      carId: rsvp?.car?.id ?? DEFAULT_CAR_ID,
      passengerCount: rsvp?.passengerCount ?? 0,
      phoneNumber: rsvp?.phoneNumber ?? '',
    },
  });
  const { control, formState } = form;
  const { field: carId, fieldState: carState } = useController({ control, name: 'carId' });
  const { field: passengerCount } = useController({ control, name: 'passengerCount' });
  const cars = garageCars ?? (rsvp?.car ? [rsvp.car] : []);
  const car = cars.find(({ id }) => carId.value === DEFAULT_CAR_ID || id === carId.value);

  const submission = useFormSubmit(form, async (values) => {
    await saveRsvp.mutateAsync({ ...values, carId: car?.id, phoneViewerIds: event.organizers.map(({ id }) => id) });
    onDone();
  });
  useDiscardGuard({
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting || cancelRsvp.isPending || cancelRsvp.isSuccess,
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel your RSVP?',
      message: `You give up your place for ${event.title}.`,
      confirmLabel: 'I’m not going',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancelRsvp.mutate(undefined, { onSuccess: () => onDone() });
  }

  return (
    <FormScreen title="Your RSVP" submitLabel={rsvp ? 'Save RSVP' : getRsvpActionLabel(event)} submission={submission}>
      <Card>
        <EventSummaryRow event={event} />
      </Card>
      {event.membershipRequirement === 'join' && (
        <Notice tone="primary" icon="people-outline" message={`You’ll also become a member of ${event.groupName}.`} />
      )}
      {!rsvp && isEventFull(event) && (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          title="This event is full"
          message="You’ll join the waitlist, and Camber tells you if a place opens up."
        />
      )}
      <SelectField
        label="Car"
        icon="car-sport-outline"
        value={car && formatCarAppearance(car)}
        placeholder="Choose a car"
        hint="So the others know what to look for."
        errorMessage={carState.error?.message}
        onPress={() => setIsChoosingCar(true)}
      />
      <RowGroup>
        <ListRow
          title="Passengers"
          subtitle="Besides you"
          trailing={
            <Stepper
              label="passengers"
              min={0}
              max={MAX_PASSENGER_COUNT}
              value={passengerCount.value}
              onChange={passengerCount.onChange}
            />
          }
        />
      </RowGroup>
      {event.organizers.length > 0 && (
        <FormTextField
          control={control}
          name="phoneNumber"
          label="Phone number (optional)"
          icon="call-outline"
          keyboardType="phone-pad"
          autoComplete="tel"
          hint={`Only ${joinWithAnd(event.organizers.map(({ displayName }) => displayName))} can see it, to reach you on the day. It’s deleted 48 hours after the event.`}
        />
      )}
      {rsvp && (
        <Button
          label="Cancel RSVP"
          variant="destructiveText"
          isLoading={cancelRsvp.isPending}
          onPress={confirmCancellation}
        />
      )}
      <CarPickerSheet
        isOpen={isChoosingCar}
        onClose={() => setIsChoosingCar(false)}
        selectedCarId={car?.id ?? null}
        onSelect={(choice) => carId.onChange(choice?.id ?? null)}
      />
    </FormScreen>
  );
}
