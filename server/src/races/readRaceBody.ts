import { MAX_GPX_BYTES } from '@chipless/core';
import { json, type RequestHandler } from 'express';

import { HttpError } from '../http/HttpError';

/** JSON doubles the size of each quote, tab and line break in the file. */
const readLargeJsonBody = json({ limit: 2 * MAX_GPX_BYTES });

/** The body parser of the routes that take a GPX file. Mount it after the access checks. */
export const readRaceBody: RequestHandler = (request, response, next) => {
  readLargeJsonBody(request, response, (error) => {
    const gpx: unknown = request.body?.gpx;
    const isTooLarge =
      error?.type === 'entity.too.large' ||
      (typeof gpx === 'string' && Buffer.byteLength(gpx) > MAX_GPX_BYTES);
    const message = `The GPX file is larger than ${MAX_GPX_BYTES / 1024 ** 2} MB`;
    next(isTooLarge ? new HttpError(413, 'too_large', message) : error);
  });
};
