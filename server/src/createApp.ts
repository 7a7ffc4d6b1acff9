import express, { type Express } from 'express';
import helmet from 'helmet';

import { requireToken } from './auth/middleware';
import { createAuthRouter } from './auth/routes';
import { createChallengesRouter } from './challenges/routes';
import type { AppContext } from './context';
import { createDashboardRouter } from './dashboard/routes';
import { createHealthRouter } from './health/routes';
import { createErrorHandler } from './http/createErrorHandler';
import { createNotFoundError } from './http/HttpError';
import { preventCaching } from './http/preventCaching';
import { logRequests } from './logging/logRequests';
import { createRacesRouter } from './races/routes';
import { createRankingRouter } from './ranking/routes';
import { createRegistrationsRouter } from './registrations/routes';
import { createRetentionRouter } from './retention/routes';
import { createRunsRouter } from './runs/routes';
import { createUsersRouter } from './users/routes';

interface AppOptions {
  /** 0 disables the cache. */
  rankingCacheTtlMs?: number;
}

export function createApp(context: AppContext, { rankingCacheTtlMs }: AppOptions = {}): Express {
  const app = express();
  app.use(logRequests(context.logger));
  // With `upgradeInsecureRequests`, a page served over plain HTTP requests its script over HTTPS.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));

  app.use(createRankingRouter(context, rankingCacheTtlMs));

  app.use(preventCaching);
  app.use(createHealthRouter(context));
  app.use(createAuthRouter(context));

  // Every route below this line needs a token.
  app.use(requireToken(context));
  app.use(createRunsRouter(context));
  app.use(createRacesRouter(context));
  app.use(createRegistrationsRouter(context));
  app.use(createChallengesRouter(context));
  app.use(createDashboardRouter(context));
  app.use(createUsersRouter(context));
  app.use(createRetentionRouter(context));

  app.use(() => {
    throw createNotFoundError('Route');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
