import { Logger } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';
import { API_ERRORS } from './api-error';

const logger = new Logger('Request');

/** Logs the route's pattern, not the URL: the path and the query string are client input. */
export function logRequest(request: Request, response: Response, next: NextFunction): void {
  const startTime = performance.now();
  response.once('close', () => {
    const route = request.route as { path: string } | undefined;
    logger.log({
      method: request.method,
      route: route?.path,
      statusCode: response.writableEnded
        ? response.statusCode
        : API_ERRORS.client_disconnected.statusCode,
      durationMs: Math.round(performance.now() - startTime),
    });
  });
  next();
}
