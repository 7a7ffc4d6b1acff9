import type { RequestHandler } from 'express';

/** A phone's HTTP cache is on disk, where a token or a route would outlast its deletion. */
export const preventCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};
