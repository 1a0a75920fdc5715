/** HTML laid out for US Letter. */
export interface Printout {
  /** Names the print job and the file, which other people see, so it never names a signer. */
  title: string;
  orientation: 'portrait' | 'landscape';
  css: string;
  /** The body's markup, in runs of whole pages. Read once. */
  parts: Iterable<string> | AsyncIterable<string>;
}

export interface Printer {
  /** Opens the system's print dialog. Closing it without printing is no failure. */
  print(printout: Printout): Promise<void>;
  /** Absent in a browser, whose print dialog is what saves a PDF. */
  toPdf?(printout: Printout): OutgoingFile;
}

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Called once. Each chunk is awaited, so that a large file never sits in memory. */
  produce(write: WriteChunk): Promise<void>;
}

export interface Folder {
  /**
   * Never replaces a file. Resolves to the name that it got once all of it is there, or to nothing in a browser,
   * which does not tell what became of a download.
   */
  save(file: OutgoingFile): Promise<string | undefined>;
}

/** The ways out for a file. The app keeps no copy. */
export interface Files {
  /** Resolves to nothing if the notary chooses none. A browser has only its downloads, and does not ask. */
  chooseFolder(): Promise<Folder | undefined>;
  /** A phone's share sheet. It resolves whether the file was sent or the sheet was just closed. */
  share?(file: OutgoingFile): Promise<void>;
}
