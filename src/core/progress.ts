export interface Progress {
  /** What is being done, fit to show. */
  step: string;
  done: number;
  total: number;
  /** It is the notary's turn, as in a share sheet, so the screen may sleep. */
  waiting?: boolean;
}

/** Long work calls it between steps, so throwing from it cancels the work. */
export type ReportProgress = (progress: Progress) => void;
