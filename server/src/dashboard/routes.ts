import { Router } from 'express';

import { getHomeSummary } from './homeSummary';
import { getWeeklySummary } from './weeklySummary';
import { getCaller } from '../auth/middleware';
import type { AppContext } from '../context';
import { getCallerDate } from '../http/getCallerDate';

export function createDashboardRouter(context: AppContext): Router {
  const { pool, clock } = context;
  const router = Router();

  router.get('/me/week', async (request, response) => {
    const today = getCallerDate(request, clock.getNowMs());
    response.json(await getWeeklySummary(pool, getCaller(response).userId, today));
  });

  router.get('/me/home', async (request, response) => {
    const today = getCallerDate(request, clock.getNowMs());
    response.json(await getHomeSummary(context, getCaller(response).userId, today));
  });

  return router;
}
