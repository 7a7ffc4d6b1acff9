import { Router } from 'express';

import type { AppContext } from '../context';
import { HttpError } from '../http/HttpError';

export function createHealthRouter({ pool }: AppContext): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await pool.query('SELECT 1').catch(() => {
      throw new HttpError(503, 'database_unavailable', 'The database does not answer');
    });
    response.json({ status: 'ok' });
  });

  return router;
}
