import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';

import { REFUSAL_STATUS } from '../../src/core/formats/wire/common';
import { loggable } from '../loggable';
import { Refusal } from '../refusal';

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;

  // Express and its body parsers mark the caller's mistakes with a status.
  const { status = 500, type, limit } = Object(error) as { status?: number; type?: string; limit?: number };
  if (status === 413) return new Refusal('too_large', `The request is over its limit of ${limit} bytes.`);
  if (type === 'entity.parse.failed') return new Refusal('invalid', 'The request is not valid JSON.');
  if (status < 500) return new Refusal('invalid', 'The request could not be read.');
  return new Refusal('server_fault', 'Sealbook had a problem on its side. Please try again.');
}

export const refuseUnknownPath: RequestHandler = () => {
  throw new Refusal('not_found', 'There is nothing at this address.');
};

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error, _request, response, _next) => {
    const { code, message, details, cause = error } = refusalFor(error);
    if (code === 'server_fault' || code === 'unavailable') log.error(loggable(cause), code);
    if (response.headersSent) return void response.destroy();

    if ('retryAfterSeconds' in details) response.set('Retry-After', String(details.retryAfterSeconds));
    response.status(REFUSAL_STATUS[code]).json({ code, message, ...details });
  };
