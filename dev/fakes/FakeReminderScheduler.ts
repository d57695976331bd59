import type {
  Reminder,
  ReminderPermission,
  ReminderScheduler,
} from '../../src/platform/notifications';

export class FakeReminderScheduler implements ReminderScheduler {
  isPermissionGranted = true;
  areExactAlarmsAllowed = true;

  private readonly remindersById = new Map<string, Reminder>();

  async scheduleReminder(reminder: Reminder): Promise<boolean> {
    if (this.isPermissionGranted) {
      this.remindersById.set(reminder.id, reminder);
    }
    return this.isPermissionGranted;
  }

  async cancelReminder(id: string): Promise<void> {
    this.remindersById.delete(id);
  }

  async cancelAllReminders(): Promise<void> {
    this.remindersById.clear();
  }

  async getPermission(): Promise<ReminderPermission> {
    if (!this.isPermissionGranted) {
      return 'denied';
    }
    return this.areExactAlarmsAllowed ? 'granted' : 'inexact';
  }

  /** Simulates a user who allows exact alarms. */
  async openAlarmSettings(): Promise<void> {
    this.areExactAlarmsAllowed = true;
  }

  listReminders(): Reminder[] {
    return [...this.remindersById.values()];
  }

  /** Removes and returns the reminders that the OS would have shown by `nowMs`. */
  dequeueDueReminders(nowMs: number): Reminder[] {
    const dueReminders = this.listReminders().filter(
      reminder => reminder.fireAtMs <= nowMs,
    );
    dueReminders.forEach(reminder => this.remindersById.delete(reminder.id));
    return dueReminders;
  }
}
