import { idSchema } from '@chipless/core';
import { json, type RequestHandler } from 'express';
import type { ZodType } from 'zod';

import { createNotFoundError, HttpError } from './HttpError';

/** The body parser of every route but the GPX upload. The limit fits a full point batch. */
export const readJsonBody: RequestHandler = json({ limit: '512kb' });

/** Validates a request's body or query. A failure is a 400 that names the first invalid field. */
export function parseInput<Output>(schema: ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new HttpError(
    400,
    'invalid_request',
    `${issue?.message} (${issue?.path.join('.') || 'body'})`,
  );
}

/** A path parameter that is not a UUID identifies nothing, so it is a 404. */
export function parseId(parameter: unknown, resourceName: string): string {
  const result = idSchema.safeParse(parameter);
  if (!result.success) throw createNotFoundError(resourceName);
  return result.data;
}
