import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Spectators and load balancers poll these routes, so only their failures are logged. */
const POLLED_ROUTES = new Set(['/health', '/races/:slug/ranking', '/live/:slug']);

/** Logs the route's pattern and not the URL, whose content the client controls. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const route: string = request.route?.path ?? 'unmatched';
      const status = response.statusCode;
      if (status < 400 && POLLED_ROUTES.has(route)) return;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ method: request.method, route, status, durationMs }, 'Request completed');
    });
    next();
  };
}
