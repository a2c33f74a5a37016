import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { Event } from '@/domain/apiTypes';
import { useCreateEvent } from '@/hooks/events';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { eventSchema } from '@/utils/eventSchemas';
import { buildEventInput, type EventValues } from '@/utils/eventValues';
import { EventFormScreen } from './EventFormScreen';

interface NewEventFormProps {
  defaultValues: EventValues;
  /** The event that is duplicated. */
  sourceEventId?: string;
  onCreated: (event: Event) => void;
}

export function NewEventForm({ defaultValues, sourceEventId, onCreated }: NewEventFormProps): ReactNode {
  const createEvent = useCreateEvent();
  const [requestId] = useState(randomUUID);
  const form = useForm<EventValues>({ resolver: yupResolver(eventSchema), defaultValues });
  const submission = useFormSubmit(form, async (values) =>
    onCreated(await createEvent.mutateAsync({ ...buildEventInput(values), requestId, sourceEventId })),
  );
  useDiscardGuard(form.formState);
  return <EventFormScreen form={form} submission={submission} coverId={requestId} />;
}
