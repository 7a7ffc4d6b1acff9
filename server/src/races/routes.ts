import {
  CourseError,
  createRaceSchema,
  pageQuerySchema,
  updateCheckpointsSchema,
  updateRaceSchema,
} from '@chipless/core';
import { type ErrorRequestHandler, type RequestHandler, Router } from 'express';

import { getOwnRace, parseRaceAccess } from './access';
import { createDraft, deleteDraft, updateDraft, updateDraftCheckpoints } from './drafts';
import { getRace } from './getRace';
import { listRaces, listRegisteredRaces } from './listRaces';
import { closeRace, publishRace } from './publishing';
import { queueLargeUploads } from './queueLargeUploads';
import { readRaceBody } from './readRaceBody';
import { getCaller, requireRole } from '../auth/middleware';
import type { AppContext } from '../context';
import { HttpError } from '../http/HttpError';
import { parseInput, readJsonBody } from '../http/parseRequest';

function requireOwnRace({ pool }: AppContext): RequestHandler {
  return async (request, response, next) => {
    await getOwnRace(pool, parseRaceAccess(request, response));
    next();
  };
}

const convertCourseError: ErrorRequestHandler = (error: unknown, _request, _response, next) => {
  next(error instanceof CourseError ? new HttpError(422, error.code, error.message) : error);
};

export function createRacesRouter(context: AppContext): Router {
  const { pool, clock } = context;
  const router = Router();

  router.get('/races', async (request, response) => {
    const { userId } = getCaller(response);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(await listRaces(context, { userId, organizerId: null, cursor }));
  });

  router.get('/me/organized-races', async (request, response) => {
    const { userId } = getCaller(response);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(await listRaces(context, { userId, organizerId: userId, cursor }));
  });

  router.get('/me/registered-races', async (_request, response) => {
    response.json(await listRegisteredRaces(pool, getCaller(response).userId, clock.getNowMs()));
  });

  router.post(
    '/races',
    requireRole('organizer'),
    queueLargeUploads,
    readRaceBody,
    async (request, response) => {
      const { userId } = getCaller(response);
      const raceId = await createDraft(pool, userId, parseInput(createRaceSchema, request.body));
      response.status(201).json(await getRace(context, { raceId, userId }));
    },
  );

  router.get('/races/:id', async (request, response) => {
    response.json(await getRace(context, parseRaceAccess(request, response)));
  });

  router.put(
    '/races/:id',
    requireOwnRace(context),
    queueLargeUploads,
    readRaceBody,
    async (request, response) => {
      const access = parseRaceAccess(request, response);
      await updateDraft(pool, access, parseInput(updateRaceSchema, request.body));
      response.json(await getRace(context, access));
    },
  );

  router.put('/races/:id/checkpoints', readJsonBody, async (request, response) => {
    const access = parseRaceAccess(request, response);
    const { distancesFromStartM } = parseInput(updateCheckpointsSchema, request.body);
    await updateDraftCheckpoints(pool, access, distancesFromStartM);
    response.json(await getRace(context, access));
  });

  router.delete('/races/:id', async (request, response) => {
    await deleteDraft(pool, parseRaceAccess(request, response));
    response.status(204).end();
  });

  router.post('/races/:id/publish', async (request, response) => {
    const access = parseRaceAccess(request, response);
    await publishRace(context, access);
    response.json(await getRace(context, access));
  });

  router.post('/races/:id/close', async (request, response) => {
    const access = parseRaceAccess(request, response);
    await closeRace(context, access);
    response.json(await getRace(context, access));
  });

  router.use(convertCourseError);
  return router;
}
