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
  sharePdf?(printout: Printout): Promise<void>;
}

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Called once. Each chunk is awaited, so that a large file never sits in memory. */
  produce(write: WriteChunk): Promise<void>;
}

export interface FileSharer {
  /** The share sheet on a phone, a download in a browser. The app keeps no copy. */
  share(file: OutgoingFile): Promise<void>;
}
