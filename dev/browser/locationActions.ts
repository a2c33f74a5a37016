import { invalidateResources } from '@/services/api/queryClient';
import type { AppServices } from '@/services/appServices';
import type { MenuAction } from '../menuActions';
import { fetchRegion } from '../region';
import type { SimulatedLocationProvider } from './simulatedLocation';

const SIMULATED_SPEED_KMH = 50;

export function buildLocationActions(services: AppServices, location: SimulatedLocationProvider): MenuAction[] {
  async function simulateDrive(): Promise<void> {
    location.driveAlong((await fetchRegion(services.device.apiBaseUrl)).sampleLoop, SIMULATED_SPEED_KMH);
  }

  function togglePermission(): void {
    location.permission = location.permission === 'granted' ? 'denied' : 'granted';
    invalidateResources(services.queryClient, ['location']);
  }

  return [
    { name: 'Simulate a drive', run: simulateDrive },
    { name: 'Park', run: () => location.parkAt(location.position) },
    { name: 'Deny or allow location', run: togglePermission },
  ];
}
