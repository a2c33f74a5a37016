import { createTestEvent } from '@/testing/testEvent';
import { createTestGroup } from '@/testing/testGroup';
import { expect, test } from '../support/fixtures';
import { createTestAccounts } from '../support/groups';
import { waitForMail } from '../support/mail';

test('a driver reports a group to the operator and blocks its owner', async ({ openApp, apiServer }) => {
  const [owner, reporter] = await createTestAccounts('Rex Dalton', 'Mia Rossi');
  const group = await createTestGroup(owner, [], { name: 'Cheap Tyres Here', privacy: 'public' });
  const app = await openApp(reporter, '/groups');
  await app.fillField('Search groups', 'cheap TYRES');
  await app.pressButton(`Join ${group.name}`);
  await app.pressButton(`${group.name} · No drive planned · 2 members`);

  await app.pressButton('More options');
  await app.pressButton('Report group');
  await app.page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await app.pressButton('Send report');
  await waitForMail(apiServer.mailDirectory, 'operator@camber.example', new RegExp(`Reported group: ${group.id}`));

  await app.pressButton(`${owner.user.displayName} · Owner`);
  await expect(app.getButton('Share profile')).toBeVisible();
  await app.pressButton('More options');
  await app.pressButton('Block');
  await app.pressDialogButton('Block');
  await expect(app.getButton('Unblock')).toBeVisible();
});

test('a driver reports an event that has no group', async ({ openApp, apiServer }) => {
  const [creator, reporter] = await createTestAccounts('Rex Dalton', 'Mia Rossi');
  const event = await createTestEvent(creator);
  const app = await openApp(reporter, `/e/${event.id}`);

  await app.pressButton('More');
  await app.pressButton('Report event');
  await app.page.getByRole('radio', { name: 'Dangerous or illegal driving' }).click();
  await app.pressButton('Send report');

  await waitForMail(apiServer.mailDirectory, 'operator@camber.example', new RegExp(`Reported event: ${event.id}`));
});
