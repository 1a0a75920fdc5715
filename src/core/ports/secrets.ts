export interface Secrets {
  /** Null only when nothing is stored. A failed read rejects. */
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}
