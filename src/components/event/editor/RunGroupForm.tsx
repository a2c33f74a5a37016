import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, FormScreen, Row, RowGroup, SectionHeader, Typography } from '@/components/ui';
import type { Event, Rsvp, RunGroupInput, RunGroupsUpdate } from '@/domain/apiTypes';
import { listGoingAttendees } from '@/domain/event';
import {
  appendRunGroup,
  extractRunGroups,
  MAX_RUN_GROUP_COUNT,
  splitEvenly,
  suggestRunGroupCount,
} from '@/domain/runGroups';
import { useReplaceRunGroups } from '@/hooks/events';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { hasErrorStatus } from '@/services/api/client';
import { AttendeeRow } from '../AttendeeRow';
import { CarAssignmentSheet } from './CarAssignmentSheet';
import { RunGroupCard } from './RunGroupCard';

export function RunGroupForm({ event, onDone }: { event: Event; onDone: () => void }): ReactNode {
  const replaceRunGroups = useReplaceRunGroups(event.id, { hasInlineError: true });
  const [selection, setSelection] = useState<{ attendee: Rsvp; isOpen: boolean }>();
  const form = useForm<RunGroupsUpdate>({
    defaultValues: {
      version: event.version,
      runGroups: event.runGroups.length > 0 ? extractRunGroups(event) : splitEvenly(event, 1),
    },
  });
  const { value: runGroups, onChange } = useController({ control: form.control, name: 'runGroups' }).field;
  const unassignedAttendees = listGoingAttendees(event).filter(({ user }) =>
    runGroups.every(({ userIds }) => !userIds.includes(user.id)),
  );

  const submission = useFormSubmit(form, async (values) => {
    // Saving again after the conflict message replaces the other organizer's version.
    const version = hasErrorStatus(replaceRunGroups.error, 409) ? event.version : values.version;
    await replaceRunGroups.mutateAsync({
      version,
      runGroups: values.runGroups.filter(({ userIds }) => userIds.length > 0),
    });
    onDone();
  });
  useDiscardGuard(form.formState);

  function replaceRunGroup(index: number, replacements: RunGroupInput[]): void {
    onChange([...runGroups.slice(0, index), ...replacements, ...runGroups.slice(index + 1)]);
  }

  function redistributeCars(): void {
    onChange(splitEvenly(event, runGroups.length > 1 ? runGroups.length : suggestRunGroupCount(event.goingCount)));
  }

  function openAttendee(attendee: Rsvp): void {
    setSelection({ attendee, isOpen: true });
  }

  return (
    <FormScreen title="Run groups" submitLabel="Save run groups" submission={submission}>
      <Row gap="sm">
        <Button
          label="Split evenly"
          variant="secondary"
          size="compact"
          style={styles.button}
          onPress={redistributeCars}
        />
        <Button
          label="Add group"
          icon="add"
          variant="secondary"
          size="compact"
          isDisabled={runGroups.length >= MAX_RUN_GROUP_COUNT}
          style={styles.button}
          onPress={() => onChange(appendRunGroup(runGroups))}
        />
      </Row>
      <Typography variant="secondary" color="neutral">
        Tap a driver to move them, or to make them lead or sweep.
      </Typography>
      {runGroups.map((runGroup, index) => (
        <RunGroupCard
          key={index}
          event={event}
          runGroup={runGroup}
          onChange={(replacement) => replaceRunGroup(index, [replacement])}
          onRemove={() => replaceRunGroup(index, [])}
          onPressAttendee={openAttendee}
        />
      ))}
      {unassignedAttendees.length > 0 && (
        <>
          <SectionHeader title="No run group yet" />
          <RowGroup>
            {unassignedAttendees.map((attendee) => (
              <AttendeeRow
                key={attendee.user.id}
                attendee={{ ...attendee, runGroupRole: undefined }}
                onPress={runGroups.length > 0 ? () => openAttendee(attendee) : undefined}
              />
            ))}
          </RowGroup>
        </>
      )}
      {selection && (
        <CarAssignmentSheet
          {...selection}
          runGroups={runGroups}
          onChange={onChange}
          onClose={() => setSelection({ ...selection, isOpen: false })}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
