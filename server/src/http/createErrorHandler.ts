import type { ErrorBody } from '@chipless/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { HttpError } from './HttpError';

/** The errors that Express and its body parser raise for a malformed request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.int().optional(),
});

function toHttpError(error: unknown): HttpError | null {
  if (error instanceof HttpError) return error;
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return null;
  return clientError.limit === undefined
    ? new HttpError(clientError.status, 'invalid_request', 'The request is malformed')
    : new HttpError(413, 'too_large', `The request is larger than ${clientError.limit / 1024} KB`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const httpError = toHttpError(error);
    if (!httpError) logger.error({ err: error }, 'Request failed');
    const { status, code, message, headers } =
      httpError ?? new HttpError(500, 'internal_error', 'Something went wrong. Try again.');
    response
      .status(status)
      .set(headers)
      .json({ code, message } satisfies ErrorBody);
  };
}
