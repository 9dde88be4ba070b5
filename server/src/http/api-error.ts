import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export const MAX_BODY_BYTES = 2 * 1024 * 1024;

/** Messages are constants, because a library's message can quote the request or the completion. */
export const API_ERRORS = {
  invalid_request: { statusCode: 400, message: 'The request is malformed or fails validation.' },
  not_found: { statusCode: 404, message: 'No route matches the method and path.' },
  body_too_large: { statusCode: 413, message: `The body exceeds ${MAX_BODY_BYTES} bytes.` },
  provider_refused: { statusCode: 422, message: 'The AI provider refused the content.' },
  rate_limited: { statusCode: 429, message: 'The client exceeded its rate limit.' },
  budget_exhausted: { statusCode: 429, message: 'The daily request budget is exhausted.' },
  client_disconnected: { statusCode: 499, message: 'The client closed the connection.' },
  internal_error: { statusCode: 500, message: 'An unexpected error occurred.' },
  provider_failed: { statusCode: 502, message: 'The request to the AI provider failed.' },
  provider_truncated: { statusCode: 502, message: 'The completion reached the token limit.' },
  provider_unparsable: { statusCode: 502, message: 'The completion does not match the schema.' },
  provider_rate_limited: { statusCode: 503, message: 'The AI provider is rate limiting requests.' },
  database_unavailable: { statusCode: 503, message: 'The counter database is unavailable.' },
  provider_timeout: { statusCode: 504, message: 'The AI provider exceeded the timeout.' },
} as const;

type ApiErrorCode = keyof typeof API_ERRORS;

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
  invalidFields?: string[];
}

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly options: ApiErrorOptions = {},
  ) {
    super(API_ERRORS[code].message, options);
  }
}

export class ErrorResponse extends createZodDto(
  z.object({
    statusCode: z.number(),
    code: z.enum(Object.keys(API_ERRORS) as ApiErrorCode[]),
    message: z.string(),
    invalidFields: z.array(z.string()).optional(),
  }),
) {}
