import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the path, query, headers or caller's address. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - start);
      log.info({ method: request.method, route: request.route?.path, status: response.statusCode, ms });
    });
    next();
  };
