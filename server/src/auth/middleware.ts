import type { Role } from '@chipless/core';
import type { RequestHandler, Response } from 'express';

import type { AppContext } from '../context';
import { authenticateToken, type Caller } from './tokens';
import { createUnauthorizedError, HttpError } from '../http/HttpError';

export function requireToken({ pool, clock }: AppContext): RequestHandler {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const caller = token && (await authenticateToken(pool, token, clock.getNowMs()));
    if (!caller) throw createUnauthorizedError();
    response.locals.caller = caller;
    next();
  };
}

/** Valid in every router that is mounted after `requireToken`. */
export function getCaller(response: Response): Caller {
  return response.locals.caller;
}

export function requireRole(role: Role): RequestHandler {
  return (_request, response, next) => {
    if (!getCaller(response).roles.includes(role)) {
      throw new HttpError(403, 'role_required', `Add the ${role} role in your profile first`);
    }
    next();
  };
}
