import { Router } from 'express';

import { purgeUserTracks } from './purgeTracks';
import { getCaller } from '../auth/middleware';
import type { AppContext } from '../context';

export function createRetentionRouter(context: AppContext): Router {
  const router = Router();

  router.delete('/me/tracks', async (_request, response) => {
    await purgeUserTracks(context, getCaller(response).userId);
    response.status(204).end();
  });

  return router;
}
