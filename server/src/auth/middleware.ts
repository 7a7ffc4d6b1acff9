import type { Role } from '@chipless/core';
import type { RequestHandler, Response } from 'express';

import type { AppContext } from '../context';
import { type Caller, selectOptionalCaller } from './tokens';
import { HttpError } from '../http/HttpError';

export function requireToken({ pool, clock }: AppContext): RequestHandler {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const caller = token && (await selectOptionalCaller(pool, token, clock.getNowMs()));
    if (!caller) throw new HttpError(401, 'unauthorized', 'Sign in to continue');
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
