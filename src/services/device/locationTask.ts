import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { LocationFix } from '@/domain/locationFix';
import type { AppServices } from '../appServices';
import { LOCATION_TASK_NAME } from './location';

type TaskServices = Pick<AppServices, 'ready' | 'locationStream'>;

/** Must be called while the entry module loads: an event for an undefined task unregisters it. */
export function registerLocationTask(services: TaskServices | Promise<TaskServices>): void {
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, async ({ data }) => {
    // iOS also reports transient errors, which carry no data.
    if (!data?.locations) return;
    const { ready, locationStream } = await services;
    await ready;
    await locationStream.dispatchFixes(data.locations.filter(hasValidCoordinate).map(convertLocation));
  });
}

function hasValidCoordinate({ coords }: LocationObject): boolean {
  return (coords.accuracy ?? 0) >= 0;
}

function convertLocation({ timestamp, coords }: LocationObject): LocationFix {
  const hasAltitude = Platform.OS === 'android' ? coords.altitude !== 0 : (coords.altitudeAccuracy ?? -1) >= 0;
  return {
    timestampMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: readMeasurement(coords.accuracy),
    altitudeM: hasAltitude ? coords.altitude : null,
    speedMps: readMeasurement(coords.speed),
    headingDeg: readMeasurement(coords.heading),
  };
}

/** iOS reports a missing value as -1. Android reports it as 0, which a measured 0 cannot be told from. */
function readMeasurement(value: number | null): number | null {
  const isMissing = value === null || value < 0 || (Platform.OS === 'android' && value === 0);
  return isMissing ? null : value;
}
