import { setPasswordSchema, updateUserSchema } from '@chipless/core';
import { Router } from 'express';

import { deleteAccount } from './deleteAccount';
import { getProfile, updateProfile } from './profile';
import { getCaller } from '../auth/middleware';
import { setPassword } from '../auth/passwords';
import { revokeToken } from '../auth/tokens';
import type { AppContext } from '../context';
import { parseInput, readJsonBody } from '../http/parseRequest';

export function createUsersRouter(context: AppContext): Router {
  const { pool, clock } = context;
  const router = Router();

  router.get('/me', async (_request, response) => {
    response.json(await getProfile(pool, getCaller(response).userId));
  });

  router.patch('/me', readJsonBody, async (request, response) => {
    const changes = parseInput(updateUserSchema, request.body);
    response.json(await updateProfile(pool, getCaller(response).userId, changes, clock.getNowMs()));
  });

  router.put('/me/password', readJsonBody, async (request, response) => {
    const { password } = parseInput(setPasswordSchema, request.body);
    await setPassword(context, getCaller(response), password);
    response.sendStatus(204);
  });

  router.delete('/me/token', async (_request, response) => {
    await revokeToken(pool, getCaller(response));
    response.sendStatus(204);
  });

  router.delete('/me', async (_request, response) => {
    await deleteAccount(context, getCaller(response).userId);
    response.sendStatus(204);
  });

  return router;
}
