import { getLocalDate, timeZoneQuerySchema } from '@chipless/core';
import type { Request } from 'express';

import { parseInput } from './parseRequest';

/** Returns the date of `nowMs` in the zone that the `timeZone` query parameter names. */
export function getCallerDate(request: Request, nowMs: number): string {
  return getLocalDate(nowMs, parseInput(timeZoneQuerySchema, request.query).timeZone);
}
