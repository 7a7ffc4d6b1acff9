import { type CreateChallengeRequest, MS_PER_HOUR } from '@chipless/core';
import { createStraightLine } from '@chipless/core/test/geometry';
import { screen } from '@testing-library/react-native';

import { INITIAL_NOW_MS, launchSignedInPhone, server, setTime } from '../../../../test';

async function createChallenge(overrides: Partial<CreateChallengeRequest> = {}) {
  const organizer = await server.createOrganizer();
  const defaults = { name: 'March 10', targetKm: 10, from: '2027-03-01', to: '2027-03-31' };
  await organizer.post('/challenges', { ...defaults, ...overrides });
}

async function createUserWithRun(distanceM: number) {
  const user = await server.createUser();
  const startedAt = INITIAL_NOW_MS - MS_PER_HOUR;
  await server.uploadRun(user, { line: createStraightLine(distanceM), startedAt });
  return user;
}

async function openChallenges(options?: Parameters<typeof launchSignedInPhone>[0]) {
  const phone = await launchSignedInPhone(options);
  await phone.pressControl('Challenges', 'tab');
  return phone;
}

test('shows a runner the empty state with no way to create a challenge', async () => {
  await openChallenges();

  expect(screen.getByText('No challenges yet')).toBeOnTheScreen();
  expect(screen.queryByText('Create challenge')).toBeNull();
});

test('leads an organizer to Create challenge', async () => {
  const phone = await openChallenges({ user: await server.createOrganizer() });

  await phone.pressControl('Create challenge');

  expect(phone.getScreenName()).toBe('CreateChallenge');
});

test('shows the progress after Join', async () => {
  await createChallenge();
  const phone = await openChallenges({ user: await createUserWithRun(1205) });

  await phone.pressControl('Join');

  expect(screen.getByText('1.20 / 10 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Progress of March 10')).toHaveAccessibilityValue({ now: 12 });
});

test('marks a challenge whose target is reached as completed', async () => {
  await createChallenge({ targetKm: 1 });
  const phone = await openChallenges({ user: await createUserWithRun(1205) });

  await phone.pressControl('Join');

  expect(screen.getByText('Completed')).toBeOnTheScreen();
});

test('reports a failed Join', async () => {
  await createChallenge();
  const phone = await openChallenges();
  await phone.setAirplaneMode(true);

  await phone.pressControl('Join');

  expect(screen.getByText(/can't reach the server/)).toBeOnTheScreen();
});

// Daylight saving starts in Los Angeles on 14 March 2027, and ends in Auckland on 4 April.
test.each([
  ['America/Los_Angeles', '2027-03-15', '2027-03-15T06:59:30Z'],
  ['Pacific/Auckland', '2027-04-05', '2027-04-04T11:59:30Z'],
])('starts a challenge at midnight in %s after a clock change', async (timeZone, from, now) => {
  setTime(now);
  await createChallenge({ from, to: '2027-04-30' });
  const phone = await openChallenges({ timeZone });
  expect(screen.getByText('Upcoming')).toBeOnTheScreen();

  await phone.advanceSeconds(31);

  expect(screen.queryByText('Upcoming')).toBeNull();
});
