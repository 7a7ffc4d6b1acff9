import { createStraightLine } from '@chipless/core/test/geometry';
import type { Router } from 'express';
import { describe, expect, test } from 'vitest';

import { getSuccessBody, type HttpClient } from '../../test/httpClient';
import { createDraftRace } from '../../test/races';
import { type Access, type RequestValues, resolveRoute, ROUTE_TABLE } from '../../test/routeTable';
import { uploadRun } from '../../test/runs';
import { setUpTestServer } from '../../test/setUpTestServer';
import { INITIAL_NOW_MS } from '../../test/testServer';
import { createTestUser, type TestUser } from '../../test/users';

const server = await setUpTestServer();

const createRunner = () => createTestUser(server, { roles: ['runner'] });
const createOrganizer = () => createTestUser(server, { roles: ['runner', 'organizer'] });

function listRoutes({ stack }: Router): string[] {
  return stack.flatMap(({ route, handle }) => {
    if (route) return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
    return 'stack' in handle ? listRoutes(handle as Router) : [];
  });
}

function selectRows(...accesses: Access[]) {
  return ROUTE_TABLE.filter(([, access]) => accesses.includes(access));
}

function sendRequest(client: HttpClient, route: string, { parameter, body }: RequestValues) {
  const { method, path } = resolveRoute(route, parameter);
  return client[method.toLowerCase() as keyof HttpClient](path, body);
}

function createLeastPrivilegedCaller(access: Access, owner: TestUser) {
  if (access === 'public') return server.anonymous;
  if (access === 'user') return createRunner();
  return access === 'organizer' ? createOrganizer() : owner;
}

test('the table has every route of the app, and no other', () => {
  const tableRoutes = ROUTE_TABLE.map(([route]) => route);

  expect(new Set(listRoutes(server.app.router))).toEqual(new Set(tableRoutes));
});

test.each(ROUTE_TABLE)('%s succeeds with %s access', async (route, access, prepareRequest) => {
  const owner = await createOrganizer();
  const caller = await createLeastPrivilegedCaller(access, owner);

  const reply = await sendRequest(caller, route, await prepareRequest(owner, server));

  expect(reply.status).toBeOneOf([200, 201, 204]);
});

test.each(ROUTE_TABLE.filter(([route]) => !route.includes(':slug')))(
  '%s must not be stored in an HTTP cache',
  async (route, _access, prepareRequest) => {
    const owner = await createOrganizer();

    const { headers } = await sendRequest(owner, route, await prepareRequest(owner, server));

    expect(headers.get('Cache-Control')).toBe('no-store');
  },
);

describe.each([
  ['no token', 401, selectRows('user', 'organizer', 'owner'), async () => server.anonymous],
  ["another organizer's token", 404, selectRows('owner'), createOrganizer],
  ["another runner's token", 404, selectRows('owner'), createRunner],
  ['the wrong role', 403, selectRows('organizer'), createRunner],
])('with %s', (_title, expectedStatus, rows, createCaller) => {
  test.each(rows)(`%s is a ${expectedStatus}`, async (route, _access, prepareRequest) => {
    const values = await prepareRequest(await createOrganizer(), server);

    const reply = await sendRequest(await createCaller(), route, values);

    expect(reply.status).toBe(expectedStatus);
  });
});

describe("another user's profile, run and draft", async () => {
  const owner = await createOrganizer();
  const draft = await createDraftRace(owner);
  const sourceId = 'private-workout';
  const run = await uploadRun(owner, {
    line: createStraightLine(400),
    startedAt: INITIAL_NOW_MS,
    source: 'health_import',
    sourceId,
  });
  const privateValues = [owner.id, owner.email, draft.id, run.id, sourceId];
  const privatePaths = ['/me', `/races/${draft.id}`, `/runs/${run.id}`];
  const readPrivateData = () =>
    Promise.all(privatePaths.map((path) => owner.get(path).then(getSuccessBody)));
  const initialData = await readPrivateData();

  test.each(selectRows('user'))(
    'are out of the reach of %s',
    async (route, _access, prepareRequest) => {
      const values = await prepareRequest(owner, server);

      const { body } = await sendRequest(await createOrganizer(), route, values);

      expect(privateValues.filter((value) => JSON.stringify(body).includes(value))).toEqual([]);
      expect(await readPrivateData()).toEqual(initialData);
    },
  );
});
