import WebSocket from 'ws';
import type { Event, LiveDrive } from '@/domain/apiTypes';
import { buildDrivePlan } from '@/domain/liveDrive/drivePlan';
import { createParticipation } from '@/domain/liveDrive/participation';
import { buildLiveSocketUrl } from '@/services/api/liveDrives';
import type { Socket } from '@/services/device/socket';
import type { TestAccount } from '../testAccount';
import { SimulatedDriver } from './simulatedDriver';

/** Returns a driver who is joining drive on the real server. It runs only while it is given fixes. */
export function connectSimulatedDriver(
  { api, token, user }: Pick<TestAccount, 'api' | 'token' | 'user'>,
  drive: LiveDrive,
  event?: Event,
): SimulatedDriver {
  const url = buildLiveSocketUrl(api.getUri());
  const participation = createParticipation(drive, user.id, event ? buildDrivePlan(event) : null, Date.now());
  const openSocket = () => new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } }) as unknown as Socket;
  const driver = new SimulatedDriver(participation, openSocket);
  driver.client.runDueWork();
  return driver;
}
