import { finished } from 'node:stream';

import type { RequestHandler } from 'express';
import pLimit from 'p-limit';

const MAX_UNQUEUED_BYTES = 1024 ** 2;

/** With two, one slow connection does not stop every other upload. */
const limitConcurrency = pLimit(2);

/** Bounds the memory that GPX uploads take: a request in the queue leaves its body unread. */
export const queueLargeUploads: RequestHandler = (request, response, next) => {
  if (Number(request.get('Content-Length')) <= MAX_UNQUEUED_BYTES) return next();
  void limitConcurrency(() => {
    next();
    return new Promise((resolve) => finished(response, resolve));
  });
};
