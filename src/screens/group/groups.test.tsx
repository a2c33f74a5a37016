import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listMembers, listMyGroups } from '@/services/api/groups';
import { countUnreadNotifications } from '@/services/api/notifications';
import { fillField, pressButton, renderApp } from '@/testing/renderApp';
import { createTestAccount, type TestAccount } from '@/testing/testAccount';
import { createTestGroup } from '@/testing/testGroup';

async function createGroupWithMember() {
  const [owner, member] = await Promise.all([createTestAccount('Alex Morgan'), createTestAccount('Tom Becker')]);
  const group = await createTestGroup(owner, [member], { name: 'Night Owls' });
  return { member, group };
}

async function openGroupsTab(account: TestAccount) {
  const app = await renderApp(account);
  fireEvent.press(await screen.findByLabelText('Groups tab'));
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

it('hands the group’s link to the system share sheet', async () => {
  const { member, group } = await createGroupWithMember();
  const { device } = await openGroupsTab(member);
  fireEvent.press(await screen.findByText(group.name));
  const shareLink = jest.spyOn(device.shareSheet, 'shareLink');

  await pressButton('Share');
  await pressButton('Send link');

  expect(shareLink).toHaveBeenCalledWith(`${group.name} on Camber`, `${device.apiBaseUrl}/g/${group.id}`);
});

it('marks a notification as read and opens its group', async () => {
  const { member } = await createGroupWithMember();
  await renderApp(member);

  await pressButton('Inbox, 1 unread');
  await pressButton(/You’re now a member/);

  expect(await screen.findByText('Private group · 2 members')).toBeOnTheScreen();
  await waitFor(async () => expect(await countUnreadNotifications(member.api)).toBe(0));
});

it('shows a cached list of 2,000 members at once, and mounts only the visible rows', async () => {
  const { member, group } = await createGroupWithMember();
  const [template] = (await listMembers(member.api, group.id, { status: 'active' })).items;
  const items = Array.from({ length: 2000 }, (_, index) => ({
    ...template,
    user: { id: String(index), displayName: `Driver ${index}` },
  }));
  const { services } = await openGroupsTab(member);
  fireEvent.press(await screen.findByText(group.name));
  const seeAllButton = await screen.findByLabelText('See all members');
  const queryKey = ['groups', 'members', group.id, 'active', ''];
  services.queryClient.setQueryData(queryKey, { pages: [{ items }], pageParams: [null] });

  fireEvent.press(seeAllButton);

  expect(screen.getByText('Driver 0')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Driver \d+$/).length).toBeLessThan(40);
});
