import { once } from 'node:events';
import { request } from 'node:http';

import { MAX_GPX_BYTES } from '@chipless/core';
import { createGpx, createLapLine, createStraightLine } from '@chipless/core/test/geometry';
import { expect, test } from 'vitest';

import { createDraftRace, createRaceRequest } from '../../../test/races';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();
const organizer = await createTestUser(server, { roles: ['organizer'] });

/** Starts more uploads than the server reads at once. None of them sends its body. */
async function startStalledUploads() {
  const headers = {
    Authorization: `Bearer ${organizer.token}`,
    'Content-Type': 'application/json',
    'Content-Length': MAX_GPX_BYTES,
    Expect: '100-continue',
  };
  const uploads = Array.from({ length: 5 }, () =>
    request(`${server.url}/races`, { method: 'POST', headers }).on('error', () => {}),
  );
  await Promise.all(uploads.map((upload) => once(upload, 'continue')));
  return { abortUploads: () => uploads.forEach((upload) => upload.destroy()) };
}

test('imports a large file', async () => {
  const race = await createDraftRace(organizer, { gpx: createGpx(createLapLine(400, 60)) });

  expect(race.distanceM).toBe(24_000);
  expect(race.courseGeoJson.coordinates.length).toBeLessThanOrEqual(5000);
});

test('names the cause when a large file is truncated', async () => {
  const gpx = createGpx(createLapLine(400, 60)).slice(0, -100);

  const reply = await organizer.post('/races', createRaceRequest({ gpx }));

  expect(reply).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('incomplete') },
  });
});

test('accepts a 10 MB file whose JSON encoding is larger', async () => {
  const gpx = `${createGpx(createStraightLine(3000))}<!--`.padEnd(MAX_GPX_BYTES - 3, '"x') + '-->';

  expect((await createDraftRace(organizer, { gpx })).distanceM).toBe(3000);
});

test.each([MAX_GPX_BYTES + 1, 2 * MAX_GPX_BYTES])(
  'names the limit for a file of %i bytes',
  async (byteCount) => {
    const reply = await organizer.post('/races', createRaceRequest({ gpx: 'x'.repeat(byteCount) }));

    expect(reply).toMatchObject({
      status: 413,
      body: { message: 'The GPX file is larger than 10 MB' },
    });
  },
);

test('checks the role before it reads the body', async () => {
  const runner = await createTestUser(server);

  const reply = await runner.post('/races', { gpx: 'x'.repeat(MAX_GPX_BYTES + 1) });

  expect(reply.status).toBe(403);
});

test('imports a small file while large uploads are stalled', async () => {
  const { abortUploads } = await startStalledUploads();

  const race = await createDraftRace(organizer).finally(abortUploads);

  expect(race.distanceM).toBe(3000);
});

test('reads a large file after earlier uploads were aborted', async () => {
  const { abortUploads } = await startStalledUploads();
  abortUploads();

  const reply = await organizer.post(
    '/races',
    createRaceRequest({ gpx: 'x'.repeat(MAX_GPX_BYTES / 5) }),
  );

  expect(reply.body.code).toBe('no_track');
});
