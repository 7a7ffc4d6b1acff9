import { loginSchema, requestCodeSchema, verifyCodeSchema } from '@chipless/core';
import { type RequestHandler, Router } from 'express';

import type { AppContext } from '../context';
import { sendCode, signInWithCode } from './codes';
import { signInWithPassword } from './passwords';
import { consumeRateLimit, IP_ADDRESS_LIMIT } from './rateLimits';
import { parseInput, readJsonBody } from '../http/parseRequest';

export function createAuthRouter(context: AppContext): Router {
  const router = Router();

  const limitIpAddress: RequestHandler = async (request, _response, next) => {
    // `ip` is undefined when the client has already disconnected.
    await consumeRateLimit(context, IP_ADDRESS_LIMIT, request.ip ?? 'disconnected');
    next();
  };

  router.post('/auth/code', limitIpAddress, readJsonBody, async (request, response) => {
    await sendCode(context, parseInput(requestCodeSchema, request.body).email);
    response.sendStatus(204);
  });

  router.post('/auth/verify', limitIpAddress, readJsonBody, async (request, response) => {
    response.json(await signInWithCode(context, parseInput(verifyCodeSchema, request.body)));
  });

  router.post('/auth/login', limitIpAddress, readJsonBody, async (request, response) => {
    response.json(await signInWithPassword(context, parseInput(loginSchema, request.body)));
  });

  return router;
}
