import type { RequestHandler } from 'express';
import type { Logger } from '../logging/logger';

/** Omits the query, the headers and the body, which hold credentials and user content. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTimeMs = performance.now();
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request ended');
    });
    next();
  };
}
