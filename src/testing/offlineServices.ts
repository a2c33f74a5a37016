import { getUnreachableUrl } from './apiServerProcess';
import { createTestAccount } from './testAccount';
import { createFakeDevice, startServices } from './testServices';

/** Starts the services of a signed-in phone that cannot reach the server. */
export async function startOfflineServices() {
  const account = await createTestAccount('Driver');
  const device = { ...createFakeDevice(), apiBaseUrl: await getUnreachableUrl() };
  return { ...(await startServices(device, account)), device, account };
}
