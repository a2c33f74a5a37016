export type ReminderScheduler = object;

export function createNativeReminderScheduler(): ReminderScheduler {
  return {};
}
