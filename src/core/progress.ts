export interface Progress {
  /** What is being done, fit to show. */
  step: string;
  done: number;
  total: number;
}

/** Long work calls it between steps, so throwing from it cancels the work. */
export type ReportProgress = (progress: Progress) => void;
