import { MS_PER_MINUTE } from '@chipless/core';
import { createDetourLine, createGpx, createStraightLine } from '@chipless/core/test/geometry';
import { screen } from '@testing-library/react-native';

import { INITIAL_NOW_MS, launchSignedInPhone, server } from '../../mobile/test';

test('4. Checkpoint order: a run that skips the second of 3 is rejected with "Checkpoint 2 missing"', async () => {
  const user = await server.createUser();
  await server.createRegisteredRace(user, { gpx: createGpx(createStraightLine(4000)) });
  const run = await server.uploadRun(user, {
    line: createDetourLine(4000, 2000, 100),
    startedAt: INITIAL_NOW_MS - 30 * MS_PER_MINUTE,
  });
  const phone = await launchSignedInPhone({ user });
  await phone.openScreen('RunSummary', { runId: run.id });

  await phone.pressControl('Submit to race');
  await phone.pressControl('Submit');

  expect(screen.getByText(/Checkpoint 2 missing/)).toBeOnTheScreen();
  expect((await user.get(`/runs/${run.id}`)).body).toMatchObject({
    status: 'rejected',
    missingCheckpointOrders: [2],
  });
});
