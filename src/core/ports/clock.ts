export interface Clock {
  now(): Date;
  /** Minutes ahead of UTC where the device is: -300 in New York in winter. */
  utcOffsetMinutes(at: Date): number;
  /** The IANA name of the device's time zone, such as `America/Chicago`. */
  timeZone(): string | undefined;
  /** Returns a function that cancels the task. */
  after(milliseconds: number, task: () => void): () => void;
}
