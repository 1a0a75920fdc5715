import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';

/** Fills in `request.body`. */
export type BodyReader = (request: Request, response: Response) => Promise<void>;

export const jsonBody = (limit: number): BodyReader => promisify(express.json({ limit, inflate: false }));
export const bytesBody = (limit: number): BodyReader => promisify(express.raw({ limit, inflate: false }));
