import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { GroupInput } from '@/domain/apiTypes';
import { getGroup, joinGroup, listMyGroups } from '@/services/api/groups';
import { listBlockedUsers } from '@/services/api/moderation';
import { countUnreadNotifications } from '@/services/api/notifications';
import { fillField, pressButton, renderApp } from '@/testing/renderApp';
import { createTestAccount, type TestAccount } from '@/testing/testAccount';
import { createTestGroup } from '@/testing/testGroup';

async function createGroupWithMember(input?: Partial<GroupInput>) {
  const [owner, member] = await Promise.all([createTestAccount('Alex Morgan'), createTestAccount('Tom Becker')]);
  const group = await createTestGroup(owner, [member], { name: `Owls ${crypto.randomUUID()}`, ...input });
  return { owner, member, group };
}

async function openGroupsTab(account: TestAccount) {
  const app = await renderApp(account);
  fireEvent.press(await screen.findByLabelText('Groups tab'));
  return app;
}

async function openGroupDetail(account: TestAccount, groupName: string) {
  const app = await openGroupsTab(account);
  await pressButton(new RegExp(`^${groupName}`));
  return app;
}

it('keeps the description when the name is missing, then creates a private group', async () => {
  const account = await createTestAccount('Alex Morgan');
  await openGroupsTab(account);
  await pressButton('Create');
  await fillField('Description', 'Empty roads');

  await pressButton('Create group');
  expect(await screen.findByText('Give your group a name.')).toBeOnTheScreen();
  await fillField('Name', ' Night Owls ');
  await pressButton('Create group');

  expect(await screen.findByText('Private group · 1 member')).toBeOnTheScreen();
  expect((await listMyGroups(account.api)).items).toMatchObject([{ name: 'Night Owls', description: 'Empty roads' }]);
});

it('joins a public group from the search results', async () => {
  const { group } = await createGroupWithMember({ privacy: 'public' });
  await openGroupsTab(await createTestAccount('Sara Lund'));

  await fillField('Search groups', group.name.toUpperCase());
  await pressButton(`Join ${group.name}`);

  expect(await screen.findByLabelText(`${group.name} · No drive planned · 3 members`)).toBeOnTheScreen();
});

it('hands the group’s link to the system share sheet', async () => {
  const { member, group } = await createGroupWithMember();
  const { device } = await openGroupDetail(member, group.name);
  const shareLink = jest.spyOn(device.shareSheet, 'shareLink');

  await pressButton('Share');
  await pressButton('Send link');

  expect(shareLink).toHaveBeenCalledWith(`${group.name} on Camber`, `${device.apiBaseUrl}/g/${group.id}`);
});

it('declines a join request', async () => {
  const { owner, group } = await createGroupWithMember();
  const requester = await createTestAccount('Sara Lund');
  await joinGroup(requester.api, group.id);
  await openGroupDetail(owner, group.name);

  await pressButton(/1 person asked to join/);
  await pressButton(`Decline ${requester.user.displayName}`);

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  expect((await getGroup(requester.api, group.id)).membership).toBeUndefined();
});

it('returns to an updated list after deleting the group', async () => {
  const { owner, group } = await createGroupWithMember();
  await openGroupDetail(owner, group.name);

  await pressButton('More options');
  await pressButton('Delete group');
  await pressButton('Delete');

  expect(await screen.findByText('Drive with your people')).toBeOnTheScreen();
});

it('requires details for a report with the reason "Something else"', async () => {
  const { member, group } = await createGroupWithMember();
  await openGroupDetail(member, group.name);
  await pressButton('More options');
  await pressButton('Report group');
  fireEvent.press(await screen.findByRole('radio', { name: 'Something else' }));

  await pressButton('Send report');
  expect(await screen.findByText('Tell us what’s wrong.')).toBeOnTheScreen();
  await fillField('Details', 'It copies our club’s name.');
  await pressButton('Send report');

  expect(await screen.findByText('Thanks, your report was sent')).toBeOnTheScreen();
});

it('blocks a member from their profile after a confirmation', async () => {
  const { owner, member, group } = await createGroupWithMember();
  await openGroupDetail(owner, group.name);
  await pressButton(member.user.displayName);
  await screen.findByLabelText('Share profile');

  await pressButton('More options');
  await pressButton('Block');
  await screen.findByText(`Block ${member.user.displayName}?`);
  await pressButton('Block');

  expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
  expect((await listBlockedUsers(owner.api)).items).toMatchObject([{ id: member.user.id }]);
});

it('marks a notification as read and opens its group', async () => {
  const { member } = await createGroupWithMember();
  await renderApp(member);

  await pressButton('Inbox, 1 unread');
  await pressButton(/You’re now a member/);

  expect(await screen.findByText('Private group · 2 members')).toBeOnTheScreen();
  await waitFor(async () => expect(await countUnreadNotifications(member.api)).toBe(0));
});
