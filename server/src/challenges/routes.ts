import { createChallengeSchema } from '@chipless/core';
import { Router } from 'express';

import { createChallenge, joinChallenge, listChallenges } from './service';
import { getCaller, requireRole } from '../auth/middleware';
import type { AppContext } from '../context';
import { getCallerDate } from '../http/getCallerDate';
import { parseId, parseInput, readJsonBody } from '../http/parseRequest';

export function createChallengesRouter(context: AppContext): Router {
  const { pool, clock } = context;
  const router = Router();

  router.get('/challenges', async (request, response) => {
    const today = getCallerDate(request, clock.getNowMs());
    response.json(await listChallenges(pool, getCaller(response).userId, today));
  });

  router.post('/challenges', requireRole('organizer'), readJsonBody, async (request, response) => {
    const input = parseInput(createChallengeSchema, request.body);
    response.status(201).json(await createChallenge(context, input));
  });

  router.post('/challenges/:id/join', async (request, response) => {
    const challengeId = parseId(request.params.id, 'Challenge');
    response.json(await joinChallenge(context, getCaller(response).userId, challengeId));
  });

  return router;
}
