import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CarColorField } from '@/components/garage/CarColorField';
import { CarPhotosField } from '@/components/garage/CarPhotosField';
import { ModificationFields } from '@/components/garage/ModificationFields';
import { Button, FormScreen, FormTextField, QueryScreen } from '@/components/ui';
import type { Car } from '@/domain/apiTypes';
import { useCar, useDeleteCar, useSaveCar } from '@/hooks/cars';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ScreenProps } from '@/navigation/types';
import { requestConfirmation, showSuccessToast } from '@/services/feedback';
import { buildCarInput, buildCarValues, carSchema } from '@/utils/carForm';
import { formatCarName } from '@/utils/carLabels';

type NavigationProps = Pick<ScreenProps<'CarEditor'>, 'navigation'>;

export function CarEditorScreen({ navigation, route }: ScreenProps<'CarEditor'>): ReactNode {
  const carId = route.params?.carId;
  return carId ? <ExistingCarEditor navigation={navigation} carId={carId} /> : <CarEditor navigation={navigation} />;
}

function ExistingCarEditor({ navigation, carId }: NavigationProps & { carId: string }): ReactNode {
  return (
    <QueryScreen title="Edit car" query={useCar(carId)}>
      {(car) => <CarEditor navigation={navigation} car={car} />}
    </QueryScreen>
  );
}

function CarEditor({ navigation, car }: NavigationProps & { car?: Car }): ReactNode {
  const unit = useDistanceUnit();
  const saveCar = useSaveCar(car?.id);
  const deleteCar = useDeleteCar();
  const form = useForm({ resolver: yupResolver(carSchema), defaultValues: buildCarValues(car, unit) });
  const { control, formState } = form;
  const submission = useFormSubmit(form, async (values) => {
    await saveCar.mutateAsync(buildCarInput(values, unit));
    showSuccessToast(car ? 'Car saved' : 'Added to your garage');
    navigation.goBack();
  });
  useDiscardGuard({ isDirty: formState.isDirty, isSubmitting: submission.isSubmitting || deleteCar.isPending });

  async function confirmDeletion(existingCar: Car): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatCarName(existingCar)}?`,
      message: 'Its photos and modifications are deleted. Its drives stay in your log, without a car.',
      confirmLabel: 'Delete car',
      isDestructive: true,
    });
    // The screen below the editor is the deleted car's page.
    if (isConfirmed) deleteCar.mutate(existingCar.id, { onSuccess: () => navigation.pop(2) });
  }

  return (
    <FormScreen title={car ? 'Edit car' : 'Add a car'} submitLabel="Save car" submission={submission}>
      <CarPhotosField control={control} />
      <FormTextField control={control} name="make" label="Make" autoCapitalize="words" autoCorrect={false} />
      <FormTextField control={control} name="model" label="Model" autoCapitalize="words" autoCorrect={false} />
      <FormTextField control={control} name="year" label="Year" inputMode="numeric" />
      <FormTextField control={control} name="nickname" label="Nickname (optional)" autoCapitalize="words" />
      <CarColorField control={control} />
      <FormTextField
        control={control}
        name="odometer"
        label="Starting odometer"
        hint="Drives you record in this car are added to it."
        inputMode="numeric"
        suffix={unit}
      />
      <ModificationFields control={control} />
      {car && (
        <Button
          label="Delete car"
          icon="trash-outline"
          variant="destructiveText"
          isLoading={deleteCar.isPending}
          onPress={() => void confirmDeletion(car)}
        />
      )}
    </FormScreen>
  );
}
