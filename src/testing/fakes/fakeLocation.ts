import type { LatLon } from '@/domain/geometry';
import type { LocationPermission, LocationProvider } from '@/services/device/location';

export class FakeLocationProvider implements LocationProvider {
  permission: LocationPermission = 'granted';
  position: LatLon = [42.5565, 1.533];
  hasRequestedBackgroundPermission = true;
  isUpdating = false;
  settingsOpenCount = 0;
  protected readonly watchers = new Set<(position: LatLon) => void>();

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async canRequestBackgroundPermission(): Promise<boolean> {
    return !this.hasRequestedBackgroundPermission;
  }

  async requestBackgroundPermission(): Promise<void> {
    this.hasRequestedBackgroundPermission = true;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount++;
  }

  watchPosition(listener: (position: LatLon) => void): () => void {
    this.watchers.add(listener);
    listener(this.position);
    return () => void this.watchers.delete(listener);
  }

  async startUpdates(): Promise<void> {
    this.isUpdating = true;
  }

  async stopUpdates(): Promise<void> {
    this.isUpdating = false;
  }
}
