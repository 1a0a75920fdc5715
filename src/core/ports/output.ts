export interface Printer {
  /** Opens the system's print dialog for a whole HTML document. */
  print(html: string): Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Called once. Each chunk is awaited, so that a large file never sits in memory. */
  produce(write: (chunk: Uint8Array) => Promise<void>): Promise<void>;
}

export interface FileSharer {
  /** The share sheet on a phone, a download in a browser. The app keeps no copy. */
  share(file: OutgoingFile): Promise<void>;
}
