import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice, OptionsSheet, Pill } from '@/components/ui';
import type { RouteInput, Sample } from '@/domain/apiTypes';
import type { LoggedSession } from '@/domain/driveLog';
import { toLatLon } from '@/domain/geometry';
import { selectRouteSamples } from '@/domain/track/trackAnalysis';
import { useDeleteDriveSession } from '@/hooks/driveSessions';
import { useCreateRoute } from '@/hooks/routes';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useExportGpx } from '@/hooks/useExportGpx';
import { requestConfirmation, showFailureToast } from '@/services/feedback';
import { formatDistanceInUnit, formatNumber } from '@/utils/units';

interface SessionActionsSheetProps {
  session: LoggedSession;
  samples: readonly Sample[] | undefined;
  isOpen: boolean;
  onClose: () => void;
}

function buildRouteInput(name: string, samples: readonly Sample[]): RouteInput {
  const routeSamples = selectRouteSamples(samples);
  const elevationsM = routeSamples.flatMap(({ altM }) => altM ?? []);
  return {
    name,
    geometry: routeSamples.map(toLatLon),
    ...(elevationsM.length === routeSamples.length && { elevationsM }),
  };
}

/** The session's menu, and a notice while one of its actions is running. */
export function SessionActionsSheet({ session, samples, ...sheetProps }: SessionActionsSheetProps): ReactNode {
  const navigation = useNavigation();
  const { isPro, unit } = useCurrentUser();
  const { exportGpx, isExporting } = useExportGpx();
  const routeCreation = useCreateRoute();
  const deletion = useDeleteDriveSession(() => navigation.isFocused() && navigation.goBack());

  function exportSession(): void {
    if (session.syncState) showFailureToast('You can export this drive once it has synced.');
    else exportGpx({ resource: 'sessions', id: session.id, name: session.title });
  }

  async function deleteSession(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${session.title}”?`,
      message: `Its ${formatNumber(session.xpEarned)} XP and ${formatDistanceInUnit(session.distanceKm, unit)} come off your totals. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(session.id);
  }

  return (
    <>
      {isExporting && <Notice tone="primary" icon="download-outline" message="Preparing your GPX file…" />}
      {routeCreation.isPending && <Notice tone="primary" icon="map-outline" message="Saving your route…" />}
      {deletion.isPending && <Notice tone="primary" icon="trash-outline" message="Deleting this drive…" />}
      <OptionsSheet
        {...sheetProps}
        options={[
          {
            title: 'Edit title and car',
            icon: 'create-outline',
            onPress: () => navigation.navigate('DriveSessionEditor', { sessionId: session.id }),
          },
          samples !== undefined && {
            title: 'Save as a route',
            subtitle: 'Drive it again, or plan an event on it',
            icon: 'map-outline',
            tone: 'success',
            onPress: () =>
              routeCreation.mutate(buildRouteInput(session.title, samples), {
                onSuccess: (route) => navigation.navigate('RouteDetail', { routeId: route.id }),
              }),
          },
          {
            title: 'Export GPX',
            titleAccessory: !isPro && <Pill label="Pro" tone="purple" />,
            subtitle: session.syncState && 'Available once this drive has synced',
            icon: 'download-outline',
            tone: 'purple',
            onPress: exportSession,
          },
          { title: 'Delete drive', icon: 'trash-outline', isDestructive: true, onPress: () => void deleteSession() },
        ]}
      />
    </>
  );
}
