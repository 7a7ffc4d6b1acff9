import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import express, { Router } from 'express';

import { renderNotFoundPage } from './livePage';
import { sendPreparedReply } from './preparedReply';
import { createRankingCache } from './rankingCache';
import type { AppContext } from '../context';
import { createNotFoundError } from '../http/HttpError';

const DEFAULT_CACHE_TTL_MS = 500;
const ASSET_DIRECTORY = join(import.meta.dirname, 'assets');
const FONT_DIRECTORY = dirname(createRequire(import.meta.url).resolve('@fontsource/barlow'));

/** The public ranking, as JSON and as a page. Mount it before the routers that change a race. */
export function createRankingRouter(
  context: AppContext,
  cacheTtlMs: number = DEFAULT_CACHE_TTL_MS,
): Router {
  const cache = createRankingCache(context, cacheTtlMs);
  const router = Router();

  router.get('/races/:slug/ranking', async (request, response) => {
    const reply = await cache.getReply(request.params.slug, 'json');
    if (!reply) throw createNotFoundError('Race');
    sendPreparedReply(request, response, reply);
  });

  router.get('/live/:slug', async (request, response) => {
    const reply = await cache.getReply(request.params.slug, 'html');
    if (reply) sendPreparedReply(request, response, reply);
    else response.status(404).send(renderNotFoundPage());
  });

  router.use('/live/assets', express.static(ASSET_DIRECTORY));
  router.use('/live/fonts', express.static(FONT_DIRECTORY, { maxAge: '30d' }));

  // A user sees their own change at once. Run uploads are too frequent to clear the cache.
  router.use(['/me', '/races', '/registrations'], (request, response, next) => {
    if (request.method === 'GET' || request.method === 'HEAD') return next();
    response.once('finish', () => {
      if (response.statusCode < 400) cache.clear();
    });
    next();
  });

  return router;
}
