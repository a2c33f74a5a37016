import { useState, type ReactElement, type ReactNode } from 'react';
import { DriveLogFilters } from '@/components/driveSession/DriveLogFilters';
import { MonthHeading, SESSION_THUMBNAIL_SIZE, SessionCard } from '@/components/driveSession/DriveLogRows';
import { Button, Notice, PagedList, Screen, SkeletonCards, TabHeader, type StatusMessageProps } from '@/components/ui';
import type { DriveLogFilter, DriveLogRow } from '@/domain/driveLog';
import { useCars } from '@/hooks/cars';
import { useLocationAccess } from '@/hooks/location';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDriveLog, useDriveLogMonths } from '@/hooks/useDriveLog';
import { useOpenRecorder } from '@/hooks/useStartRecording';
import { useRecorderStore } from '@/store/recorder.store';

export function DriveLogScreen(): ReactNode {
  const openRecorder = useOpenRecorder();
  const { permission } = useLocationAccess();
  const isRecording = useRecorderStore((state) => state.recording !== null);
  const { data: cars = [] } = useCars(useCurrentUser().id);
  const monthTotals = useDriveLogMonths();
  const [selection, setSelection] = useState<DriveLogFilter>({});
  // A selected car or month can have been deleted since.
  const filter = {
    carId: cars.find(({ id }) => id === selection.carId)?.id,
    month: monthTotals.find(({ month }) => month === selection.month)?.month,
  };
  const log = useDriveLog(filter);
  const isLocationRefused = permission === 'denied' || permission === 'approximate';

  function renderRow(row: DriveLogRow): ReactElement {
    if (row.type === 'month') return <MonthHeading month={row.month} total={row.total} />;
    return <SessionCard session={row.session} car={cars.find(({ id }) => id === row.session.carId)} />;
  }

  const noMatchMessage: StatusMessageProps = {
    icon: 'funnel-outline',
    title: 'No drives match',
    message: 'Try another car or month.',
    action: { label: 'Show all drives', onPress: () => setSelection({}) },
  };
  const noDrivesMessage: StatusMessageProps = {
    icon: 'speedometer-outline',
    title: isRecording ? 'Your first drive is under way' : 'No drives yet – tap Record',
    message: 'Every drive you record lands here with its map and graphs, and earns you XP. No signal needed.',
    action: { label: isRecording ? 'Open the recorder' : 'Record a drive', onPress: () => void openRecorder() },
  };

  return (
    <Screen>
      <TabHeader title="Drives">
        {!isRecording && (
          <Button
            label="Record"
            icon={isLocationRefused ? 'lock-closed' : 'radio-button-on'}
            variant={isLocationRefused ? 'secondary' : 'gradient'}
            size="compact"
            onPress={() => void openRecorder()}
          />
        )}
      </TabHeader>
      <PagedList
        query={log}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        empty={filter.carId || filter.month ? noMatchMessage : noDrivesMessage}
        skeleton={<SkeletonCards count={5} thumbnailSize={SESSION_THUMBNAIL_SIZE} />}
        header={
          monthTotals.length > 0 && (
            <>
              <DriveLogFilters filter={filter} cars={cars} monthTotals={monthTotals} onChange={setSelection} />
              {log.isLoadingError && log.data && (
                <Notice
                  tone="warning"
                  message="Only drives waiting to sync are shown. The rest couldn’t load."
                  action={{ label: 'Retry', onPress: () => void log.refetch() }}
                />
              )}
            </>
          )
        }
      />
    </Screen>
  );
}
