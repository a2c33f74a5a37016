import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { CarPickerSheet } from '@/components/garage/CarPickerSheet';
import { FormScreen, FormTextField, QueryScreen, SelectField } from '@/components/ui';
import type { DriveSession } from '@/domain/apiTypes';
import { MAX_SESSION_TITLE_LENGTH } from '@/domain/track/finishedSession';
import { useCars } from '@/hooks/cars';
import { useDriveSession, useUpdateDriveSession } from '@/hooks/driveSessions';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ScreenProps } from '@/navigation/types';
import { formatCarName } from '@/utils/carLabels';

const sessionSchema = object({
  title: string()
    .trim()
    .required('Give this drive a title.')
    .max(MAX_SESSION_TITLE_LENGTH, `Use at most ${MAX_SESSION_TITLE_LENGTH} characters.`),
  carId: string().nullable().defined(),
});

export function DriveSessionEditorScreen({ route }: ScreenProps<'DriveSessionEditor'>): ReactNode {
  return (
    <QueryScreen title="Edit drive" query={useDriveSession(route.params.sessionId)}>
      {(session) => <SessionForm session={session} />}
    </QueryScreen>
  );
}

function SessionForm({ session }: { session: DriveSession }): ReactNode {
  const navigation = useNavigation();
  const update = useUpdateDriveSession(session.id, { hasInlineError: true });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm({
    resolver: yupResolver(sessionSchema),
    defaultValues: { title: session.title, carId: session.carId ?? null },
  });
  const { field: carField, fieldState: carFieldState } = useController({ control: form.control, name: 'carId' });
  const car = useCars(useCurrentUser().id).data?.find(({ id }) => id === carField.value);
  const submission = useFormSubmit(form, async ({ title, carId }) => {
    // An unchanged car is left out, because it can have been deleted since the session was loaded.
    await update.mutateAsync({ title, ...(carFieldState.isDirty && { carId }) });
    navigation.goBack();
  });
  useDiscardGuard(form.formState);

  return (
    <FormScreen title="Edit drive" submitLabel="Save" submission={submission}>
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        maxLength={MAX_SESSION_TITLE_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
      <SelectField
        label="Car"
        icon="car-sport-outline"
        hint="This drive counts towards the car’s mileage."
        placeholder="No car"
        value={car && formatCarName(car)}
        errorMessage={carFieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <CarPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedCarId={carField.value}
        onSelect={(selectedCar) => carField.onChange(selectedCar?.id ?? null)}
      />
    </FormScreen>
  );
}
