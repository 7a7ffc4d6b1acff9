import { createStraightLine } from '@chipless/core/test/geometry';
import { screen } from '@testing-library/react-native';

import { launchSignedInPhone, pressFirstStart, server } from '../../mobile/test';

test('10. Offline sync: a race run in airplane mode uploads on reconnection, and its passages appear in the results', async () => {
  const user = await server.createUser();
  const race = await server.createRegisteredRace(user);
  const getResults = async () =>
    (await server.anonymous.get(`/races/${race.publicSlug}/ranking`)).body.entries;
  const phone = await launchSignedInPhone({ user });
  await phone.setAirplaneMode(true);
  await phone.relaunchApp();

  await phone.openScreen('Run', { raceId: race.id });
  await pressFirstStart(phone);
  await phone.lockScreen();
  await phone.moveAlongLine(createStraightLine(3020), { speedMps: 4.5, intervalMs: 5000 });
  await phone.unlockScreen();
  await phone.holdControl('Finish', 1.2);
  await phone.advanceSeconds(3);

  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
  expect(await getResults()).not.toContainEqual(expect.objectContaining({ status: 'finished' }));

  await phone.setAirplaneMode(false);

  expect(screen.getByText('Official')).toBeOnTheScreen();
  expect(await getResults()).toMatchObject([
    {
      position: 1,
      status: 'finished',
      elapsedSeconds: 667,
      splits: [{ seconds: 216 }, { seconds: 222 }, { seconds: 229 }],
    },
  ]);
});
