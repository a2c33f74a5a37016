import * as Notifications from 'expo-notifications';

export interface Reminder {
  id: string;
  title: string;
  body: string;
  triggerAtMs: number;
  /** The link path that a tap opens. */
  path: string;
}

export interface ReminderScheduler {
  /** Shows the system's prompt if it may still be shown. */
  requestPermission(): Promise<void>;
  /** Makes reminders, soonest first, the only scheduled ones. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Reports each tap, the one that launched the app included. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}

const CHANNEL_ID = 'event-reminders';
// iOS keeps at most this many pending notifications.
const MAX_REMINDER_COUNT = 64;

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Event reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission(): Promise<void> {
  // Android 13 shows its prompt only once a channel exists.
  await createChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return;
  await createChannel();
  for (const { id, title, body, triggerAtMs, path } of reminders.slice(0, MAX_REMINDER_COUNT)) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAtMs, channelId: CHANNEL_ID },
    });
  }
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(path);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNativeReminderScheduler(): ReminderScheduler {
  // Without a handler, a reminder is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });
  return { requestPermission, replaceReminders, subscribeToTaps };
}
