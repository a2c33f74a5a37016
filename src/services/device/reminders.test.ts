import * as Notifications from 'expo-notifications';
import { createNativeReminderScheduler } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types').AndroidImportance,
  SchedulableTriggerInputTypes: jest.requireActual('expo-notifications/build/Notifications.types')
    .SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const scheduler = createNativeReminderScheduler();
const reminder = { id: 'a', title: 'Breakfast Run', body: 'Meet 8:30', triggerAtMs: 1_900_000_000_000, path: '/e/a' };

beforeEach(() => {
  jest.clearAllMocks();
  library.getPermissionsAsync.mockResolvedValue({ granted: true } as never);
});

it('schedules a date trigger on the channel that it created', async () => {
  await scheduler.replaceReminders([reminder]);

  const [channelId] = library.setNotificationChannelAsync.mock.calls[0];
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Breakfast Run', body: 'Meet 8:30', sound: true, data: { path: '/e/a' } },
    trigger: { type: 'date', date: reminder.triggerAtMs, channelId },
  });
});

it('only cancels while the permission is denied', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: false } as never);

  await scheduler.replaceReminders([reminder]);

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('schedules no more reminders than iOS keeps', async () => {
  await scheduler.replaceReminders(Array(70).fill(reminder));

  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(64);
});

it('creates the channel before it asks for permission', async () => {
  await scheduler.requestPermission();

  const [channelCallIndex] = library.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(library.requestPermissionsAsync.mock.invocationCallOrder[0]);
});

it('reports and clears the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { path: '/e/a' } } } },
  } as never);
  const listener = jest.fn();

  scheduler.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('/e/a');
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
