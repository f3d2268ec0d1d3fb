export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** The device's time zone: an IANA name or a fixed offset. */
  getTimeZone(): string;
  sleep(durationMs: number): Promise<void>;
}
