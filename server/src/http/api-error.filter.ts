import { type ArgumentsHost, Catch, type ExceptionFilter, Logger } from '@nestjs/common';
import { ThrottlerException } from '@nestjs/throttler';
import type { Response } from 'express';
import { ZodValidationException } from 'nestjs-zod';
import { ZodError } from 'zod';
import { API_ERRORS, ApiError, type ErrorResponse } from './api-error';

/** Replaces Nest's default filter, which returns and logs error messages that can quote content. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const { code, cause, options } = toApiError(exception);
    const { statusCode, message } = API_ERRORS[code];
    if (statusCode >= 500) this.logger.error({ code, cause: describeCause(cause) });

    const response = host.switchToHttp().getResponse<Response<ErrorResponse>>();
    if (options.retryAfterSeconds) response.setHeader('Retry-After', options.retryAfterSeconds);
    response
      .status(statusCode)
      .json({ statusCode, code, message, invalidFields: options.invalidFields });
  }
}

function toApiError(exception: unknown): ApiError {
  if (exception instanceof ApiError) return exception;
  if (exception instanceof ThrottlerException) return new ApiError('rate_limited');
  if (exception instanceof ZodValidationException) {
    return new ApiError('invalid_request', { invalidFields: getInvalidFields(exception) });
  }

  // Nest's exceptions and the body parser's errors both carry an HTTP status.
  const status = getNumericProperty(exception, 'status') ?? 500;
  if (status === 404) return new ApiError('not_found');
  if (status === 413) return new ApiError('body_too_large');
  if (status < 500) return new ApiError('invalid_request');
  return new ApiError('internal_error', { cause: exception });
}

/** Issue paths hold the schema's property names only: unknown properties are stripped. */
function getInvalidFields(exception: ZodValidationException): string[] {
  const error = exception.getZodError();
  const issues = error instanceof ZodError ? error.issues : [];
  return [...new Set(issues.map((issue) => issue.path.join('.') || 'body'))];
}

/** Only the class name and numeric codes are safe to log; the message and the stack are not. */
function describeCause(cause: unknown): object | undefined {
  if (!(cause instanceof Error)) return undefined;
  return {
    type: cause.constructor.name,
    status: getNumericProperty(cause, 'status'),
    errno: getNumericProperty(cause, 'errno'),
  };
}

function getNumericProperty(error: unknown, name: string): number | undefined {
  const value: unknown = Reflect.get(Object(error), name);
  return typeof value === 'number' ? value : undefined;
}
