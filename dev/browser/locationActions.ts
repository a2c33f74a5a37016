import { groupConvoyCars, listConvoyCars } from '@/domain/liveDrive/convoy';
import type { Participation } from '@/domain/liveDrive/participation';
import { buildRouteIndex, findSegmentIndex, getPointAtProgress } from '@/domain/routeIndex';
import { invalidateResources } from '@/services/api/queryClient';
import type { AppServices } from '@/services/appServices';
import { showFailureToast } from '@/services/feedback';
import type { MenuAction } from '../menuActions';
import { fetchRegion } from '../region';
import { CONVOY_SPEED_KMH } from '../simulatedConvoy';
import type { SimulatedLocationProvider } from './simulatedLocation';

const HEAD_START_M = 150;

/** A lead starts ahead of their run group, and anyone else in its middle. */
function chooseConvoyProgressM(participation: Participation): number {
  const [{ cars }] = groupConvoyCars(listConvoyCars(participation, Date.now()), participation.plan);
  const isLead = cars.some(({ isViewer, participant }) => isViewer && participant.role === 'lead');
  const otherCars = cars.filter(({ isViewer, routeProgressM }) => !isViewer && routeProgressM !== null);
  return (otherCars.at(isLead ? 0 : otherCars.length / 2)?.routeProgressM ?? 0) + HEAD_START_M;
}

export function buildLocationActions(services: AppServices, location: SimulatedLocationProvider): MenuAction[] {
  async function simulateDrive(): Promise<void> {
    location.driveAlong((await fetchRegion(services.device.apiBaseUrl)).sampleLoop, CONVOY_SPEED_KMH);
  }

  function driveWithConvoy(): void {
    const client = services.liveDrive.getClient();
    const participation = client?.getParticipation();
    if (!client || !participation?.plan?.route || participation.admission !== 'admitted') {
      return showFailureToast('Join a live drive with a route first.');
    }
    const route = buildRouteIndex(participation.plan.route.geometry);
    const progressM = chooseConvoyProgressM(participation);
    const remainingPoints = route.points.slice(findSegmentIndex(route, progressM) + 1);
    location.driveAlong([getPointAtProgress(route, progressM), ...remainingPoints], CONVOY_SPEED_KMH);
    client.startSharing();
  }

  function togglePermission(): void {
    location.permission = location.permission === 'granted' ? 'denied' : 'granted';
    invalidateResources(services.queryClient, ['location']);
  }

  return [
    { name: 'Simulate a drive', run: simulateDrive },
    { name: 'Drive with the convoy', run: driveWithConvoy },
    { name: 'Park', run: () => location.parkAt(location.position) },
    { name: 'Deny or allow location', run: togglePermission },
  ];
}
