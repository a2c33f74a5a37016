import type { ReactNode } from 'react';
import { Button, ListRow, Separator } from '@/components/ui';
import { listActiveAlerts } from '@/domain/liveDrive/alerts';
import type { ConvoyCar } from '@/domain/liveDrive/convoy';
import { canLead, type Participation } from '@/domain/liveDrive/participation';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { useServices } from '@/hooks/useServices';
import { useOpenRecorder } from '@/hooks/useStartRecording';
import { alertStyles, describeAlertOrigin } from './alertStyles';
import { buildNextStopNotice } from './convoyNotices';

/** The rows below the cars: uncleared alerts, the next stop, and the driver's own recording and sharing. */
export function ConvoyDetails({ participation, cars }: { participation: Participation; cars: ConvoyCar[] }): ReactNode {
  const { liveDrive } = useServices();
  const openRecorder = useOpenRecorder();
  const nextStop = buildNextStopNotice(participation, cars, useDistanceUnit());
  return (
    <>
      <Separator isInset />
      {listActiveAlerts(participation).map((alert) => {
        const { title, icon, tone } = alertStyles[alert.type];
        const clearButton = (
          <Button
            variant="secondary"
            label="Clear"
            accessibilityLabel={`Clear ${title}`}
            onPress={() => liveDrive.getClient()?.clearAlert(alert.id)}
          />
        );
        const canClear = alert.isOwn || canLead(participation);
        return (
          <ListRow
            key={alert.id}
            {...{ title, icon, tone }}
            subtitle={describeAlertOrigin(alert)}
            trailing={canClear && clearButton}
          />
        );
      })}
      {nextStop && <ListRow icon={nextStop.icon} title={nextStop.title} subtitle={nextStop.message} />}
      {participation.sharing.status === 'finished' && (
        <ListRow
          icon="radio-outline"
          tone="success"
          title="Share my location again"
          subtitle="If you haven’t finished after all"
          onPress={() => liveDrive.getClient()?.startSharing()}
        />
      )}
      <ListRow
        icon="radio-button-on"
        tone="error"
        title="Your recording"
        subtitle="Pause, resume or stop it"
        onPress={() => void openRecorder()}
      />
    </>
  );
}
