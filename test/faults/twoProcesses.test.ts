import { MS_PER_HOUR, type Race } from '@chipless/core';
import { createGpx, createLapLine, createStraightLine } from '@chipless/core/test/geometry';
import { createDeployment, createOpenStartWindow } from '@chipless/server/test/deployment';
import {
  countConcurrentStatuses,
  createHttpClient,
  getSuccessBody,
  type HttpClient,
} from '@chipless/server/test/httpClient';
import {
  createPublishedRace,
  registerRunner,
  REGISTRATION_REQUEST,
} from '@chipless/server/test/races';
import { countPoints, startRun, uploadRun } from '@chipless/server/test/runs';
import { createEmail, requestCode } from '@chipless/server/test/signIn';
import { afterAll, expect, test } from 'vitest';

const deployment = await createDeployment();
afterAll(() => deployment.stop());
// They start together on an empty database, so both try to migrate it.
const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
const [firstServer, secondServer] = servers;

/** Sends each request to the other process than the last, as a round-robin proxy does. */
function createBalancedClient(token?: string, firstServerIndex = 0): HttpClient {
  let requestIndex = firstServerIndex;
  const getClient = () => createHttpClient(servers[requestIndex++ % servers.length]!.url, token);
  return {
    get: (path) => getClient().get(path),
    post: (path, body) => getClient().post(path, body),
    put: (path, body) => getClient().put(path, body),
    patch: (path, body) => getClient().patch(path, body),
    delete: (path) => getClient().delete(path),
  };
}

async function enterNewRace() {
  const race = await deployment.createRace(firstServer);
  const runner = createBalancedClient((await deployment.createUser(firstServer)).token);
  await registerRunner(runner, race.id);
  const startedAt = Date.now() - MS_PER_HOUR;
  const startAttempt = (speedMps: number) =>
    startRun(runner, { raceId: race.id, line: createStraightLine(3100), startedAt, speedMps });
  return { race, startAttempt };
}

async function getRankingEntries({ publicSlug }: Race) {
  return (await createHttpClient(secondServer.url).get(`/races/${publicSlug}/ranking`)).body
    .entries;
}

/** One process mails the code, and the other verifies it. */
async function signInByCode(displayName: string, role: string): Promise<HttpClient> {
  const email = createEmail();
  const anonymous = createBalancedClient();
  const code = await requestCode({ anonymous, sentMessages: firstServer.sentMessages }, email);
  const { token } = getSuccessBody(await anonymous.post('/auth/verify', { email, code }));
  const user = createBalancedClient(token);
  getSuccessBody(await user.patch('/me', { displayName, roles: [role], locationConsent: true }));
  return user;
}

test('times a whole race through HTTP alone, from sign-in to the ranking', async () => {
  const organizer = await signInByCode('Olga Organizer', 'organizer');
  const gpx = createGpx(createLapLine(1500, 2));
  const race = await createPublishedRace(organizer, { ...createOpenStartWindow(), gpx });
  const runOptions = { raceId: race.id, line: createLapLine(1500, 2.05), startedAt: Date.now() };

  for (const [name, speedMps] of Object.entries({ Ada: 4.001, Grace: 5.001 })) {
    const runner = await signInByCode(name, 'runner');
    await registerRunner(runner, race.id);
    await uploadRun(runner, { ...runOptions, speedMps });
  }

  expect(await getRankingEntries(race)).toMatchObject([
    { position: 1, bib: 2, name: 'Grace', status: 'finished', elapsedSeconds: 600 },
    { position: 2, bib: 1, name: 'Ada', status: 'finished', elapsedSeconds: 750 },
  ]);
});

test('fills a race exactly, with bibs in sequence', async () => {
  const race = await deployment.createRace(firstServer, { capacity: 20 });
  const users = await Promise.all(
    Array.from({ length: 30 }, () => deployment.createUser(firstServer)),
  );

  const replies = await Promise.all(
    users.map(({ token }, index) =>
      createBalancedClient(token, index).post(
        `/races/${race.id}/registrations`,
        REGISTRATION_REQUEST,
      ),
    ),
  );

  const bibs = replies
    .flatMap(({ body }) => body.bib ?? [])
    .sort((first, second) => first - second);
  expect(bibs).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
  expect(replies.filter(({ body }) => body.message === 'Race full')).toHaveLength(10);
});

test('stores each point once when both processes receive every batch', async () => {
  const { race, startAttempt } = await enterNewRace();
  const run = await startAttempt(5.001);

  await Promise.all(
    [0, 0, 250, 250, 500, 500].map((index) =>
      run.uploadPoints(run.points.slice(index, index + 250)),
    ),
  );

  expect(await countPoints(deployment.pool, run.id)).toBe(run.points.length);
  expect(await getRankingEntries(race)).toMatchObject([{ elapsedSeconds: 600 }]);
});

test('makes one result of two valid attempts that finish at once', async () => {
  const { race, startAttempt } = await enterNewRace();
  const runs = [await startAttempt(5.001), await startAttempt(6.001)];

  await Promise.all(runs.map((run) => run.uploadPoints()));
  const finishedRuns = await Promise.all(runs.map((run) => run.finishRun()));

  const [{ elapsedSeconds }] = await getRankingEntries(race);
  expect(finishedRuns.flatMap(({ result }) => result ?? [])).toMatchObject([{ elapsedSeconds }]);
});

test('counts the requests to both processes against one rate limit', async () => {
  const anonymous = createBalancedClient();
  const email = createEmail();

  const counts = await countConcurrentStatuses(10, () => anonymous.post('/auth/code', { email }));

  expect(counts).toEqual({ 204: 5, 429: 5 });
});
