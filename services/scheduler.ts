export interface BackgroundScheduler {
  /** Asks the operating system to run the alert check every `intervalMinutes`. It may run later than that. */
  scheduleChecks(intervalMinutes: number): Promise<void>;
}
