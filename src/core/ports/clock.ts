export interface Clock {
  now(): Date;
  /** Minutes ahead of UTC where the device is: -300 in New York in winter. */
  utcOffsetMinutes(at: Date): number;
  /** Returns a function that cancels the task. */
  after(milliseconds: number, task: () => void): () => void;
}
