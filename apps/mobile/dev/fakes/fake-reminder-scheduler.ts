import type { ReminderNotification, ReminderScheduler } from '../../src/dependencies';

export class FakeReminderScheduler implements ReminderScheduler {
  pending: ReminderNotification[] = [];
  isPermitted = true;
  promptCount = 0;
  settingsOpenCount = 0;

  async requestPermission(): Promise<boolean> {
    this.promptCount += 1;
    return this.isPermitted;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async replacePending(notifications: ReminderNotification[]): Promise<void> {
    this.pending = notifications;
  }

  openSettings = () => {
    this.settingsOpenCount += 1;
  };
}
