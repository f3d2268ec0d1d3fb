import type {BackgroundScheduler} from 'services/scheduler';

export class FakeScheduler implements BackgroundScheduler {
  intervalMinutes: number | null = null;

  scheduleChecks(intervalMinutes: number): Promise<void> {
    this.intervalMinutes = intervalMinutes;
    return Promise.resolve();
  }
}
