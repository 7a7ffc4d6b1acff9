import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { type RequestValues, resolveRoute, ROUTE_TABLE } from '../../test/routeTable';
import { setUpTestServer } from '../../test/setUpTestServer';
import { createTestUser } from '../../test/users';

interface RawRequest {
  parameter?: string;
  query?: string;
  body?: string;
  headers?: Record<string, string>;
}

const WRONG_TYPES = [undefined, null, true, [], { toString: 1 }];
const BAD_NUMBERS = ['1', -1, 0, 0.5, 5e-324, 2 ** 31, 7e12, 1e308];
const BAD_TEXTS = [1, '', 'NUL \0 character', 'lone \ud800 surrogate', 'x'.repeat(10_000)];
const BAD_DATES = ['0000-01-01', '1900-01-01', '2027-02-30', '2199-12-31'];
const BAD_TIMESTAMPS = [
  ...BAD_DATES.map((date) => `${date}T00:00:00Z`),
  '2027-03-06T09:00:00+23:59',
  `2027-03-06T09:00:00.${'1'.repeat(130)}Z`,
];
const BAD_JSON = '{"truncated":';
const BAD_BODIES = [undefined, 'null', '[]', '['.repeat(50_000)];
const BAD_HEADERS: RawRequest['headers'][] = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=unknown' },
  { 'Content-Encoding': 'gzip' },
];
const BAD_PARAMETERS = ['1', randomUUID(), '%00', '%E0%A4%A', '%ED%A0%80', 'x'.repeat(5000)];
const BAD_CURSORS = [
  ...['', '_', '\0', 'x'.repeat(500)],
  ...BAD_TIMESTAMPS.map((timestamp) => `${timestamp}_${randomUUID()}`),
  ...['0_true_9e15', '7e12_false_-9e15', '1e99_true_1e99'].map((key) => `${key}_${randomUUID()}`),
];
const BAD_QUERIES = [
  ...BAD_CURSORS.map((cursor) => `cursor=${encodeURIComponent(cursor)}`),
  ...['cursor=%E0%A4%A', 'cursor=1&cursor=2'],
  ...['timeZone=', 'timeZone=%00', 'timeZone=%2B02:00', 'timeZone=UTC&timeZone=UTC'],
];

const server = await setUpTestServer();

function listBadTexts(validText: string): unknown[] {
  if (/^\d{4}-\d\d-\d\d$/.test(validText)) return [...BAD_TEXTS, ...BAD_DATES];
  return /^\d{4}-\d\d-\d\dT/.test(validText) ? [...BAD_TEXTS, ...BAD_TIMESTAMPS] : BAD_TEXTS;
}

/** Returns copies of `value`, each with one field, at any depth, replaced by a bad value. */
function listMutations(value: unknown): unknown[] {
  if (typeof value === 'number') return BAD_NUMBERS;
  if (typeof value === 'string') return listBadTexts(value);
  if (!(value instanceof Object)) return [];
  return Object.entries(value).flatMap(([key, field]) =>
    [...WRONG_TYPES, ...listMutations(field)].map((badField) =>
      Object.assign(structuredClone(value), { [key]: badField }),
    ),
  );
}

function listMalformedRequests(route: string, { parameter, body }: RequestValues): RawRequest[] {
  const changes: RawRequest[] = [];
  if (parameter) changes.push(...BAD_PARAMETERS.map((value) => ({ parameter: value })));
  else if (route.startsWith('GET')) changes.push(...BAD_QUERIES.map((query) => ({ query })));
  if (!route.startsWith('GET')) changes.push({ body: BAD_JSON });
  if (body) {
    changes.push(
      ...BAD_BODIES.map((badBody) => ({ body: badBody })),
      ...BAD_HEADERS.map((headers) => ({ headers })),
      ...listMutations(body).map((mutation) => ({ body: JSON.stringify(mutation) })),
    );
  }
  return changes.map((change) => ({ parameter, body: JSON.stringify(body), ...change }));
}

async function sendRawRequest(token: string, route: string, request: RawRequest) {
  const { method, path } = resolveRoute(route, request.parameter);
  const response = await fetch(`${server.url}${path}?${request.query ?? ''}`, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      ...request.headers,
    },
    body: request.body,
  });
  return { status: response.status, text: await response.text() };
}

test.each(ROUTE_TABLE)(
  '%s with %s access never replies 500',
  async (route, _access, prepareRequest) => {
    async function prepareMalformedRequests() {
      const owner = await createTestUser(server, { roles: ['runner', 'organizer'] });
      const requests = listMalformedRequests(route, await prepareRequest(owner, server));
      return { token: owner.token, requests };
    }

    const failedRequests: RawRequest[] = [];
    let { token, requests } = await prepareMalformedRequests();
    for (let index = 0; index < requests.length; index += 1) {
      const request = requests[index]!;
      const { status } = await sendRawRequest(token, route, request);
      if (status >= 500) failedRequests.push(request);
      // An accepted write, such as a finish, would make the server skip the later ones.
      if (status < 300 && !route.startsWith('GET'))
        ({ token, requests } = await prepareMalformedRequests());
    }

    expect(requests).not.toEqual([]);
    expect(failedRequests).toEqual([]);
  },
);

describe('the reply', () => {
  test.each([
    ['bad JSON', BAD_JSON, 400, 'The request is malformed'],
    ['a wrong type', '{"displayName":1}', 400, 'Enter your name (displayName)'],
    ['a NUL', '{"displayName":"A\\u0000"}', 400, 'Remove the control characters (displayName)'],
    ['a large body', ' '.repeat(600_000), 413, 'The request is larger than 512 KB'],
  ])('to %s names the cause', async (_title, body, expectedStatus, expectedMessage) => {
    const { token } = await createTestUser(server);

    const { status, text } = await sendRawRequest(token, 'PATCH /me', { body });

    expect([status, JSON.parse(text).message]).toEqual([expectedStatus, expectedMessage]);
  });
});
