export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** Milliseconds since 1970. A device can hand back an old fix. */
  takenAt: number;
}

export interface Locator {
  /** Asks for permission if needed. Null on denial or failure; may never settle without a signal. */
  locate(): Promise<Fix | null>;
}
