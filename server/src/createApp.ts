import express, { type Express } from 'express';
import helmet from 'helmet';

import { requireToken } from './auth/middleware';
import { createAuthRouter } from './auth/routes';
import { createChallengesRouter } from './challenges/routes';
import type { AppContext } from './context';
import { createHealthRouter } from './health/routes';
import { createErrorHandler } from './http/createErrorHandler';
import { createNotFoundError } from './http/HttpError';
import { logRequests } from './logging/logRequests';
import { createUsersRouter } from './users/routes';

export function createApp(context: AppContext): Express {
  const app = express();
  app.use(logRequests(context.logger));
  // That directive makes a page served over plain HTTP request its script and data over HTTPS.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));

  app.use(createHealthRouter(context));
  app.use(createAuthRouter(context));

  // Every route below this line needs a token.
  app.use(requireToken(context));
  app.use(createUsersRouter(context));
  app.use(createChallengesRouter(context));

  app.use(() => {
    throw createNotFoundError('Route');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
