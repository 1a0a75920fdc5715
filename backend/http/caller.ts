import type { Request } from 'express';

/** Whom a rate limit counts. */
export const callerOf = (request: Request): string => request.ip ?? 'unknown';
