import type { Reminder, ReminderScheduler } from '@/services/device/reminders';

export class FakeReminderScheduler implements ReminderScheduler {
  scheduledReminders: readonly Reminder[] = [];
  private readonly listeners = new Set<(path: string) => void>();

  async requestPermission() {}

  async replaceReminders(reminders: readonly Reminder[]) {
    this.scheduledReminders = reminders;
  }

  subscribeToTaps(listener: (path: string) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  tapReminder({ path }: Reminder) {
    for (const listener of this.listeners) listener(path);
  }
}
