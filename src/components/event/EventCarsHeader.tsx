import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Row, StatStrip, Typography, type Stat } from '@/components/ui';
import type { Event, Rsvp } from '@/domain/apiTypes';
import { canEditEvent, listGoingAttendees } from '@/domain/event';
import { splitEvenly, suggestRunGroupCount } from '@/domain/runGroups';
import { useReplaceRunGroups } from '@/hooks/events';

function buildStats(event: Event): Stat[] {
  const attendees = listGoingAttendees(event);

  function buildShare(label: string, isCounted: (attendee: Rsvp) => boolean): Stat {
    return { label, value: String(attendees.filter(isCounted).length), unit: `/ ${attendees.length}` };
  }

  return [
    buildShare('Checked in', ({ isCheckedIn }) => isCheckedIn),
    event.isOrganizer
      ? buildShare(event.route ? 'Route saved' : 'Plan saved', ({ readiness }) => readiness?.hasCurrentVersion === true)
      : { label: 'Going', value: String(attendees.length) },
    { label: 'Waitlist', value: String(event.attendees.length - attendees.length) },
  ];
}

/** The counts above the list of cars, and an organizer's offer to form run groups. */
export function EventCarsHeader({ event }: { event: Event }): ReactNode {
  const navigation = useNavigation();
  const replaceRunGroups = useReplaceRunGroups(event.id);

  function saveEvenSplit(): void {
    replaceRunGroups.mutate({
      version: event.version,
      runGroups: splitEvenly(event, suggestRunGroupCount(event.goingCount)),
    });
  }

  return (
    <Column gap="md">
      <Card>
        <StatStrip stats={buildStats(event)} />
      </Card>
      {canEditEvent(event) && event.runGroups.length === 0 && event.goingCount > 1 && (
        <Card>
          <Column gap="md">
            <Column>
              <Typography variant="rowTitle">Form run groups</Typography>
              <Typography variant="secondary" color="neutral">
                Each gets a lead, a sweep and its own departure time.
              </Typography>
            </Column>
            <Row gap="sm">
              <Button
                label="Split evenly"
                size="compact"
                isLoading={replaceRunGroups.isPending}
                style={styles.button}
                onPress={saveEvenSplit}
              />
              <Button
                label="By hand"
                size="compact"
                variant="secondary"
                style={styles.button}
                onPress={() => navigation.navigate('RunGroupEditor', { eventId: event.id })}
              />
            </Row>
          </Column>
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
