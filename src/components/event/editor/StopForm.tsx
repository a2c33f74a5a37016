import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Field,
  FilterChip,
  FormScreen,
  FormTextField,
  HorizontalScroller,
  ListRow,
  RowGroup,
  Stepper,
} from '@/components/ui';
import type { Event, EventStop, RouteLine, StopInput } from '@/domain/apiTypes';
import { buildRouteIndex, findNearestProjection, getPointAtProgress } from '@/domain/routeIndex';
import { useReplaceStops } from '@/hooks/events';
import { useLocationName } from '@/hooks/geocoding';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { requestConfirmation } from '@/services/feedback';
import { MAX_STOP_NAME_LENGTH, stopSchema } from '@/utils/eventSchemas';
import { convertToKm, formatDurationMin, formatMeasurement, measureDistance } from '@/utils/units';
import { stopKindStyles } from '../eventLabels';
import { EventRouteMap } from '../EventRouteMap';

const MAX_DURATION_MIN = 720;

interface StopFormProps {
  event: Event;
  route: RouteLine;
  /** Undefined for a new stop. */
  stop?: EventStop;
  onDone: () => void;
}

export function StopForm({ event, route, stop, onDone }: StopFormProps): ReactNode {
  const unit = useDistanceUnit();
  const saveStops = useReplaceStops(event.id, { hasInlineError: true });
  const removeStop = useReplaceStops(event.id);
  const routeIndex = useMemo(() => buildRouteIndex(route.geometry), [route.geometry]);
  const lengthM = route.distanceKm * 1000;
  const form = useForm<StopInput>({
    resolver: yupResolver(stopSchema),
    defaultValues: stop ?? { kind: 'regroup', name: '', routeProgressM: lengthM / 2, durationMin: 15 },
  });
  const { control, formState } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: progress } = useController({ control, name: 'routeProgressM' });
  const { field: duration } = useController({ control, name: 'durationMin' });
  const [lat, lon] = getPointAtProgress(routeIndex, progress.value);
  const defaultName =
    useLocationName([lat, lon])?.slice(0, MAX_STOP_NAME_LENGTH) ?? `${stopKindStyles[kind.value].label} stop`;
  // Every save gives the stops new ids.
  const otherStops = event.stops.filter(
    ({ name, routeProgressM }) => name !== stop?.name || routeProgressM !== stop.routeProgressM,
  );

  const submission = useFormSubmit(form, async (values) => {
    await saveStops.mutateAsync({
      version: event.version,
      stops: [...otherStops, { ...values, name: values.name || defaultName }],
    });
    onDone();
  });
  useDiscardGuard({
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting || removeStop.isPending || removeStop.isSuccess,
  });

  async function confirmRemoval(name: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message: 'The arrival times after it move earlier.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeStop.mutate({ version: event.version, stops: otherStops }, { onSuccess: () => onDone() });
  }

  return (
    <FormScreen title={stop ? 'Edit stop' : 'New stop'} submitLabel="Save stop" submission={submission}>
      <Field label="Where" hint="Tap the route to move the stop.">
        <Card isFlush style={styles.map}>
          <EventRouteMap
            event={event}
            stops={[{ kind: kind.value, name: 'This stop', lat, lon }]}
            onPress={(position) => progress.onChange(findNearestProjection(routeIndex, position).routeProgressM)}
          />
        </Card>
      </Field>
      <HorizontalScroller>
        {Object.entries(stopKindStyles).map(([value, { label }]) => (
          <FilterChip
            key={value}
            label={label}
            isSelected={value === kind.value}
            onPress={() => kind.onChange(value)}
          />
        ))}
      </HorizontalScroller>
      <FormTextField control={control} name="name" label="Name" placeholder={defaultName} />
      <RowGroup>
        <ListRow
          title="After"
          trailing={
            <Stepper
              label="distance"
              min={0}
              max={lengthM}
              step={convertToKm(0.5, unit) * 1000}
              value={progress.value}
              formatValue={(valueM) => formatMeasurement(measureDistance(valueM / 1000, unit))}
              onChange={progress.onChange}
            />
          }
        />
        <ListRow
          title="Stop for"
          trailing={
            <Stepper
              label="duration"
              min={0}
              max={MAX_DURATION_MIN}
              step={5}
              value={duration.value}
              formatValue={formatDurationMin}
              onChange={duration.onChange}
            />
          }
        />
      </RowGroup>
      {stop && (
        <Button
          label="Remove stop"
          variant="destructiveText"
          isLoading={removeStop.isPending}
          onPress={() => confirmRemoval(stop.name)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ map: { height: 236 } });
