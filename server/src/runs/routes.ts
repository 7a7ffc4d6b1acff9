import {
  createRunSchema,
  finishRunSchema,
  pageQuerySchema,
  pointBatchSchema,
  submitRunSchema,
} from '@chipless/core';
import { type Request, type Response, Router } from 'express';

import { createRun } from './createRun';
import { deleteRun } from './deleteRun';
import { getRun, listImportedSourceIds, listRuns } from './history';
import { submitRun } from './submitRun';
import type { RunKey } from './types';
import { finishRun, storePointBatch } from './upload';
import { getCaller } from '../auth/middleware';
import type { AppContext } from '../context';
import { parseId, parseInput, readJsonBody } from '../http/parseRequest';

function getRunKey(request: Request, response: Response): RunKey {
  return { id: parseId(request.params.id, 'Run'), userId: getCaller(response).userId };
}

export function createRunsRouter(context: AppContext): Router {
  const { pool, clock } = context;
  const router = Router();

  router.post('/runs', readJsonBody, async (request, response) => {
    const { userId } = getCaller(response);
    const body = parseInput(createRunSchema, request.body);
    await createRun(context, userId, body);
    response.json(await getRun(pool, { id: body.id, userId }));
  });

  router.post('/runs/:id/points', readJsonBody, async (request, response) => {
    const key = getRunKey(request, response);
    await storePointBatch(pool, key, parseInput(pointBatchSchema, request.body));
    response.status(204).end();
  });

  router.post('/runs/:id/finish', readJsonBody, async (request, response) => {
    const key = getRunKey(request, response);
    await finishRun(pool, key, parseInput(finishRunSchema, request.body).segments);
    response.json(await getRun(pool, key));
  });

  router.post('/runs/:id/submit', readJsonBody, async (request, response) => {
    const key = getRunKey(request, response);
    await submitRun(pool, key, parseInput(submitRunSchema, request.body).raceId);
    response.json(await getRun(pool, key));
  });

  router.get('/runs', async (request, response) => {
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(await listRuns(pool, getCaller(response).userId, cursor));
  });

  router.get('/runs/:id', async (request, response) => {
    response.json(await getRun(pool, getRunKey(request, response)));
  });

  router.delete('/runs/:id', async (request, response) => {
    await deleteRun(pool, getRunKey(request, response));
    response.status(204).end();
  });

  router.get('/me/imported-source-ids', async (_request, response) => {
    response.json(await listImportedSourceIds(pool, getCaller(response).userId, clock.getNowMs()));
  });

  return router;
}
