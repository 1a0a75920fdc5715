export type PhotoOutcome = { status: 'taken'; jpeg: Uint8Array } | { status: 'canceled' | 'denied' };

export interface PhotoCamera {
  /** Camera only. The photo is scaled down and leaves no file behind. */
  take(longestSide: number): Promise<PhotoOutcome>;
}
