export interface PickedFile {
  name: string;
  /** Absent when the file is too large, and so was not read. */
  bytes?: Uint8Array;
}

export interface FilePicker {
  /** Resolves to nothing if the notary chooses none. The app keeps no copy. */
  pickCsv(mostBytes: number): Promise<PickedFile | undefined>;
}
