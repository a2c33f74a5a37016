import { randomUUID } from 'node:crypto';
import { getGroup, joinGroup } from '@/services/api/groups';
import { createTestGroup } from '@/testing/testGroup';
import { createTestAccount, expect, test } from '../support/fixtures';
import { closeSheet, createGroupEvent, createTestAccounts } from '../support/groups';

test('acceptance check 7: a private group’s events appear only after the owner approves', async ({ openApp }) => {
  const [owner, requester] = await createTestAccounts('Alex Morgan', 'Sara Lund');
  const group = await createTestGroup(owner);
  const event = await createGroupEvent(owner, group.id, 'Two Passes Breakfast Run');
  const requesterApp = await openApp(requester, `/g/${group.id}`);

  await requesterApp.pressButton('Request to join');
  await expect(requesterApp.getText('Request sent')).toBeVisible();
  await expect(requesterApp.page.getByText(event.title)).toHaveCount(0);
  await expect(requester.api.get(`/events/${event.id}`)).rejects.toThrow('not_found');

  const ownerApp = await openApp(owner, '/inbox');
  await ownerApp.pressButton(/asked to join/);
  await ownerApp.pressButton(`Approve ${requester.user.displayName}`);

  await expect(ownerApp.getText('Nobody is waiting')).toBeVisible();
  await expect(requesterApp.getText(event.title)).toBeVisible();
});

test('a newcomer’s group link survives sign-up, a restart and Profile Setup', async ({ openApp, apiServer }) => {
  const group = await createTestGroup(await createTestAccount('Alex Morgan'), [], { name: 'Night Owls' });
  const pageHtml = await (await fetch(`${apiServer.url}/g/${group.id}`)).text();
  const [, linkPath] = /href="camber:\/(\/[^"]+)">Open in Camber/.exec(pageHtml)!;

  const app = await openApp(null, linkPath);
  await app.pressButton('Create account');
  await app.fillField('E-mail', `${randomUUID()}@example.com`);
  await app.fillField('Password', 'a long password');
  await app.pressButton('Create account');
  await expect(app.getText('Set up your profile')).toBeVisible();
  await app.loadPath('/');
  await app.fillField('Display name', `Driver ${randomUUID().slice(0, 8)}`);
  await app.pressButton('Let’s drive');

  await expect(app.getText('Night Owls')).toBeVisible();
  await app.pressButton('Request to join');
  await expect(app.getText('Request sent')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.page.getByLabel('Groups tab')).toBeVisible();
});

test('an owner creates and shares a group, manages its members, hands it over and leaves', async ({
  openApp,
  apiServer,
}) => {
  const [owner, successor, member] = await createTestAccounts('Alex Morgan', 'Priya Shah', 'Tom Becker');
  const app = await openApp(owner, '/groups', { permissions: ['clipboard-read', 'clipboard-write'] });
  await app.pressButton('Create');
  await app.fillField('Name', 'Hairpin Club');
  await app.page.getByRole('radio', { name: 'Public' }).click();
  await app.pressButton('Create group');

  await app.pressButton('Invite drivers');
  await app.pressButton('Copy link');
  const link = await app.page.evaluate(() => navigator.clipboard.readText());
  const groupId = link.replace(`${apiServer.url}/g/`, '');
  await Promise.all([successor, member].map(({ api }) => joinGroup(api, groupId)));
  await closeSheet(app);

  await app.pressButton('See all members');
  await app.pressButton(`Manage ${successor.user.displayName}`);
  await app.pressButton(/^Make organizer/);
  await expect(app.getText(/^Organizer · Joined/)).toBeVisible();
  await app.pressButton(`Manage ${member.user.displayName}`);
  await app.pressButton('Remove from group');
  await app.pressDialogButton('Remove');
  await expect(app.getText('2 members')).toBeVisible();
  await app.pressButton('Back');

  await app.pressButton('More options');
  await app.pressButton('Leave group');
  await app.pressDialogButton('Choose owner');
  await app.pressButton(`Choose ${successor.user.displayName}`);
  await app.pressDialogButton('Make owner');
  await expect(app.getText('2 members')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('More options');
  await app.pressButton('Leave group');
  await app.pressDialogButton('Leave');

  await expect(app.getButton('Join Hairpin Club')).toBeVisible();
  expect(await getGroup(successor.api, groupId)).toMatchObject({ ownerId: successor.user.id, memberCount: 1 });
});

test('an owner declines a request, edits the group and deletes it', async ({ openApp }) => {
  const [owner, requester] = await createTestAccounts('Alex Morgan', 'Ken Ito');
  const group = await createTestGroup(owner);
  await joinGroup(requester.api, group.id);
  const app = await openApp(owner, '/groups');
  await app.pressButton(/1 request$/);

  await app.pressButton(/^1 person asked to join/);
  await app.pressButton(`Decline ${requester.user.displayName}`);
  await app.pressButton('Go to group');
  await app.pressButton('More options');
  await app.pressButton('Edit group');
  await app.fillField('Name', 'Dawn Patrol');
  await app.page.getByRole('radio', { name: 'Public' }).click();
  await app.pressButton('Save changes');
  await app.pressDialogButton('Make public');
  await expect(app.getText('Public group · 1 member')).toBeVisible();
  await expect(app.getText('Dawn Patrol')).toBeVisible();
  await app.pressButton('More options');
  await app.pressButton('Delete group');
  await app.pressDialogButton('Delete');

  await expect(app.getText('Drive with your people')).toBeVisible();
});
