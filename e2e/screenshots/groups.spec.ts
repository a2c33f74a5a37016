import type { Group } from '@/domain/apiTypes';
import { updateCurrentUser } from '@/services/api/account';
import { createComment, setCommentPin } from '@/services/api/eventComments';
import { cancelEvent, saveRsvp } from '@/services/api/events';
import { joinGroup, setMemberRole } from '@/services/api/groups';
import { blockUser } from '@/services/api/moderation';
import { createTestGroup } from '@/testing/testGroup';
import { purchaseFakePro } from '../../dev/fakeReceipt';
import type { AppPage } from '../support/appPage';
import { captureScreen } from '../support/captureScreen';
import { createTestAccount, expect, test, type TestAccount } from '../support/fixtures';
import { closeSheet, createGroupEvent, createTestAccounts, uploadStraightSession } from '../support/groups';

const LONG_GROUP_NAME = 'Real Automóvil Club de los Pirineos Orientales y la Cerdanya';

let alex: TestAccount;
let priya: TestAccount;
let roadsters: Group;

async function captureWithText(app: AppPage, text: string | RegExp, name: string) {
  await expect(app.getText(text)).toBeVisible();
  await captureScreen(app, `groups/${name}`);
}

test.beforeAll(async () => {
  [alex, priya] = await createTestAccounts('Alex Morgan', 'Priya Shah');
  const others = await createTestAccounts(
    'Tom Becker',
    'Mia Rossi',
    'Kai Ibarra',
    'Maximiliana Featherstonehaugh',
    'Sofia Leal',
  );
  const [tom, mia, kai, maximiliana] = others;
  const description = 'Roof down, early start, breakfast at the top.';
  roadsters = await createTestGroup(alex, [priya, ...others], { name: 'Pyrenees Roadsters', description });
  await setMemberRole(alex.api, roadsters.id, priya.user.id, 'organizer');
  const owls = await createTestGroup(kai, [alex, mia, tom], { name: 'Night Owls' });
  await createTestGroup(tom, [priya, ...others], {
    name: 'Air-Cooled Andorra',
    description: 'Classics, coffee and cols',
    privacy: 'public',
  });
  await createTestGroup(maximiliana, [mia], {
    name: LONG_GROUP_NAME,
    description: `${description} `.repeat(4),
    privacy: 'public',
  });

  const event = await createGroupEvent(alex, roadsters.id, 'Two Passes Breakfast Run', 7, { carLimit: 24 });
  await createGroupEvent(priya, roadsters.id, 'Envalira at Sunset', 20);
  const cancelledEvent = await createGroupEvent(alex, roadsters.id, 'Snow Tyre Sunday', 8);
  await cancelEvent(priya.api, cancelledEvent.id);
  await Promise.all(others.map(({ api }) => saveRsvp(api, event.id)));
  const comment = await createComment(priya.api, event.id, 'Arrive with a full tank. The station in Ordino is closed.');
  await setCommentPin(priya.api, event.id, { id: comment.id, isPinned: true });
  await kai.api.post('/live-drives', { groupId: owls.id });
  for (const { api } of await createTestAccounts('Sara Lund', 'Ken Ito')) await joinGroup(api, roadsters.id);
  await Promise.all(
    [tom, priya, maximiliana, alex, mia, kai].map((account, index) => uploadStraightSession(account, 70 - index * 11)),
  );
  await blockUser(alex.api, maximiliana.user.id);
});

test('an owner’s screens', async ({ openApp }) => {
  const app = await openApp(alex, '/groups');
  await captureWithText(app, 'Air-Cooled Andorra', 'list');
  await app.pressButton(/^Pyrenees Roadsters/);
  await captureWithText(app, 'Two Passes Breakfast Run', 'detail');
  await app.pressButton('Share');
  await captureWithText(app, 'Copy link', 'share');
  await closeSheet(app);
  await app.pressButton(/asked to join/);
  await captureWithText(app, 'Approve', 'requests');
  await app.pressButton('Back');
  await app.pressButton('See all members');
  await captureWithText(app, /^Owner · Joined/, 'members');
  await app.pressButton(/^Manage Tom Becker/);
  await captureWithText(app, 'Make organizer', 'member-options');
  await closeSheet(app);
  await app.pressButton('Back');
  await app.pressButton(/^Leaderboard/);
  await captureWithText(app, 'You are 4th', 'leaderboard');
  await app.pressButton('Back');
  await app.pressButton('More options');
  await app.pressButton('Edit group');
  await app.page.getByRole('radio', { name: 'Public' }).click();
  await captureScreen(app, 'groups/editor');
  await app.pressButton('Save changes');
  await captureWithText(app, /^Anyone will see/, 'editor-privacy-change');
});

test('inbox and blocked drivers', async ({ openApp }) => {
  const app = await openApp(alex, '/inbox');
  await app.pressButton(/New event/);
  await app.pressButton('Back');
  await captureWithText(app, /^Announcement/, 'inbox');
  await app.loadPath('/profile');
  await app.pressButton('Settings');
  await app.pressButton(/^Blocked/);
  await captureWithText(app, 'Unblock', 'blocked');
  await app.pressButton(/^Unblock/);
  await captureWithText(app, 'You haven’t blocked anyone', 'blocked-empty');
});

test('a newcomer’s screens', async ({ openApp }) => {
  const app = await openApp(await createTestAccount('Noor Rahman'), '/groups');
  await captureWithText(app, 'Drive with your people', 'list-empty');
  await app.pressButton(new RegExp(`^${LONG_GROUP_NAME}`));
  await captureWithText(app, 'No drive planned', 'detail-public');
  await app.pressButton('More options');
  await app.pressButton('Report group');
  await app.pressButton('Send report');
  await captureWithText(app, 'Choose a reason.', 'report');
  await app.loadPath(`/g/${roadsters.id}`);
  await captureWithText(app, 'This group is private', 'detail-private');
  await app.pressButton('Request to join');
  await captureWithText(app, 'Request sent', 'detail-pending');
});

test('empty, loading, error and offline states', async ({ openApp }) => {
  const account = await createTestAccount('Greta Holm');
  await purchaseFakePro(account);
  await updateCurrentUser(account.api, { ghostMode: true });
  await createTestGroup(account, [], { name: 'Fjord Runners', privacy: 'public' });
  const app = await openApp(account, '/inbox');
  await captureWithText(app, 'Nothing new', 'inbox-empty');

  const restoreApi = await app.interruptApi(/\/groups$/, 'fail');
  await app.pressButton('Browse groups');
  await captureWithText(app, 'Couldn’t load this', 'list-error');
  await restoreApi();
  await app.pressButton('Retry');
  await app.pressButton(/^Fjord Runners/);
  await captureWithText(app, 'Invite', 'detail-new');
  await app.pressButton(/^Leaderboard/);
  await captureWithText(app, 'No drives yet this week', 'leaderboard-empty');
  await app.interruptApi(/^\/leaderboard/, 'hang');
  await app.selectSegment('All time');
  await captureScreen(app, 'groups/leaderboard-loading');
  await app.pressButton('Back');
  await app.setOffline(true);
  await captureWithText(app, 'No connection', 'detail-offline');
});
