import { setTimeout as sleep } from 'node:timers/promises';
import { developmentApiUrl } from '../apiUrl';
import { fetchRegion, type Region } from '../region';
import { TEST_PASSWORD, testLogins } from '../testLogins';
import { ensureDrivers } from './community';
import { seedDriveSessions } from './driveSessions';
import { seedEvents } from './events';
import { seedGarages } from './garages';
import { seedGroups } from './groups';
import { runSimulatedDrive } from './liveDrive';
import { seedRoutes } from './routes';

// The first start compiles the server.
const SERVER_START_TIMEOUT_MS = 5 * 60_000;

async function waitForRegion(): Promise<Region> {
  const deadlineMs = Date.now() + SERVER_START_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const region = await fetchRegion(developmentApiUrl).catch(() => null);
    if (region) return region;
    await sleep(500);
  }
  throw new Error(`${developmentApiUrl} did not answer within ${SERVER_START_TIMEOUT_MS} ms`);
}

function printAddresses(): void {
  const loginLines = testLogins.map(({ email, description }) => `  ${email.padEnd(24)}${description}`);
  console.log(`
Camber is running.
  App in the browser      http://localhost:8081
  API                     ${developmentApiUrl}
  Sent mail               server/.data/mail

Test logins, with the password ${TEST_PASSWORD}
${loginLines.join('\n')}
`);
}

async function runSeed(): Promise<void> {
  const community = { region: await waitForRegion(), drivers: await ensureDrivers() };
  if (community.drivers.alex.isNew) {
    for (const seed of [seedGarages, seedGroups, seedRoutes, seedEvents, seedDriveSessions]) await seed(community);
  }
  printAddresses();
  await runSimulatedDrive(community);
}

void runSeed();
