import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';

export interface BodyReader {
  limit: number;
  /** Fills in `request.body`. */
  read(request: Request, response: Response): Promise<void>;
}

const readerOf =
  (parser: typeof express.raw) =>
  (limit: number): BodyReader => ({ limit, read: promisify(parser({ limit, inflate: false })) });

export const jsonBody = readerOf(express.json);
export const bytesBody = readerOf(express.raw);

/** The most that reading it can keep in memory. One that is announced as too large is never kept. */
export function bodyBytes({ headers }: Request, { limit }: BodyReader): number {
  const announced = headers['transfer-encoding'] ? limit : Number(headers['content-length'] ?? 0);
  return announced > limit ? 0 : announced;
}
