import express, { type Express } from 'express';
import helmet from 'helmet';

import { requireToken } from './auth/middleware';
import type { AppContext } from './context';
import { createHealthRouter } from './health/routes';
import { createErrorHandler } from './http/createErrorHandler';
import { createNotFoundError } from './http/HttpError';

export function createApp(context: AppContext): Express {
  const app = express();
  app.use(helmet());

  app.use(createHealthRouter(context));

  // Every route below this line needs a token.
  app.use(requireToken(context));

  app.use(() => {
    throw createNotFoundError('Route');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
