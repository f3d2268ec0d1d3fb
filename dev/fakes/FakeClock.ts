import type {Clock} from 'services/clock';

/** Stands still until `startTicking` is called. `sleep` never waits. */
export class FakeClock implements Clock {
  private tickingSince: number | null = null;

  constructor(
    private time: number,
    public timeZone: string,
  ) {}

  getTime(): number {
    return this.time + (this.tickingSince === null ? 0 : Date.now() - this.tickingSince);
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  sleep(): Promise<void> {
    return Promise.resolve();
  }

  startTicking(): void {
    this.tickingSince = Date.now();
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
  }

  setTime(time: number): void {
    this.advanceTime(time - this.getTime());
  }
}
