import { createRegistrationSchema, disqualificationSchema, updateBibSchema } from '@chipless/core';
import { type Request, type Response, Router } from 'express';

import { formatRegistrationsCsv } from './formatRegistrationsCsv';
import {
  changeRegistration,
  listRegistrations,
  type RegistrationAccess,
} from './manageRegistrations';
import { registerAthlete } from './registerAthlete';
import { getCaller } from '../auth/middleware';
import type { AppContext } from '../context';
import { parseId, parseInput, readJsonBody } from '../http/parseRequest';
import { getOwnRace, parseRaceAccess } from '../races/access';

function parseRegistrationAccess(request: Request, response: Response): RegistrationAccess {
  return {
    registrationId: parseId(request.params.id, 'Registration'),
    userId: getCaller(response).userId,
  };
}

export function createRegistrationsRouter(context: AppContext): Router {
  const router = Router();

  router.post('/races/:id/registrations', readJsonBody, async (request, response) => {
    const access = parseRaceAccess(request, response);
    const athlete = parseInput(createRegistrationSchema, request.body);
    response.json(await registerAthlete(context, access, athlete));
  });

  router.get('/races/:id/registrations', async (request, response) => {
    const race = await getOwnRace(context.pool, parseRaceAccess(request, response));
    response.json(await listRegistrations(context, race));
  });

  router.get('/races/:id/registrations.csv', async (request, response) => {
    const race = await getOwnRace(context.pool, parseRaceAccess(request, response));
    const csv = formatRegistrationsCsv(await listRegistrations(context, race));
    response.attachment(`${race.publicSlug ?? 'draft'}-registrations.csv`).send(csv);
  });

  router.put('/registrations/:id/bib', readJsonBody, async (request, response) => {
    const access = parseRegistrationAccess(request, response);
    const { bib } = parseInput(updateBibSchema, request.body);
    response.json(await changeRegistration(context, access, { bib }));
  });

  router.post('/registrations/:id/withdraw', async (request, response) => {
    const access = parseRegistrationAccess(request, response);
    response.json(await changeRegistration(context, access, { isWithdrawn: true }));
  });

  router.put('/registrations/:id/disqualification', readJsonBody, async (request, response) => {
    const access = parseRegistrationAccess(request, response);
    const { reason } = parseInput(disqualificationSchema, request.body);
    response.json(await changeRegistration(context, access, { dqReason: reason }));
  });

  router.delete('/registrations/:id/disqualification', async (request, response) => {
    const access = parseRegistrationAccess(request, response);
    response.json(await changeRegistration(context, access, { dqReason: null }));
  });

  return router;
}
