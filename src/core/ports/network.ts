export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Path and query, relative to the API's address. */
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
  timeoutMs: number;
}

export interface HttpReply {
  status: number;
  body: Uint8Array;
}

/** Rejects when no whole reply arrives in time. */
export type Transport = (request: HttpRequest) => Promise<HttpReply>;

export interface NetworkState {
  /** Reports the current state soon, then each change. Returns a function that stops it. */
  watch(listener: (online: boolean) => void): () => void;
}
