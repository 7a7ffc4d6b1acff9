import { type LinePosition, MS_PER_DAY, MS_PER_MINUTE } from '@chipless/core';
import { createFixesAlongLine } from '@chipless/core/test/fixes';
import { createDetourLine, createStraightLine } from '@chipless/core/test/geometry';
import { screen } from '@testing-library/react-native';
import { ExerciseSegmentType } from 'react-native-health-connect';

import {
  INITIAL_NOW_MS,
  launchSignedInPhone,
  listLabels,
  server,
  type SignedInPhone,
} from '../../../../test';
import {
  addSession,
  healthConnectStore,
  resetHealthConnect,
} from '../../../../test/stores/healthConnect';

const STARTED_AT = INITIAL_NOW_MS - 30 * MS_PER_MINUTE;
const TEN_MINUTES = { startedAt: STARTED_AT, endedAt: STARTED_AT + 10 * MS_PER_MINUTE };
const WORKOUT_LABEL = /^Sat 6 Mar 2027, 08:30/;
const COURSE = createStraightLine(3000);

let phone: SignedInPhone;

beforeEach(async () => {
  resetHealthConnect();
  phone = await launchSignedInPhone();
});

function addSessionAlongLine(line: LinePosition[], options = {}) {
  const fixes = createFixesAlongLine(line, { startedAt: STARTED_AT, accuracyM: null });
  addSession({
    startedAt: STARTED_AT,
    endedAt: fixes.at(-1)!.t,
    distanceM: 3100,
    fixes,
    ...options,
  });
}

async function registerForRace() {
  return server.createRegisteredRace(phone.user, { name: 'Harbour 3K' });
}

async function openWorkout() {
  await phone.openScreen('ImportWorkout');
  await phone.pressControl(WORKOUT_LABEL);
}

describe('the list', () => {
  test('shows the workouts of the last 30 days, newest first', async () => {
    for (const dayCount of [31, 29, 1]) {
      const startedAt = INITIAL_NOW_MS - dayCount * MS_PER_DAY;
      const endedAt = startedAt + 25 * MS_PER_MINUTE;
      addSession({ id: `session-${dayCount}`, startedAt, endedAt, distanceM: 5000 });
    }

    await phone.pressControl('Dashboard');
    await phone.pressControl('Import workout');

    expect(listLabels(/ 2027, /)).toEqual([
      'Fri 5 Mar 2027, 09:00, 5.00 km, 25:00, 5:00 /km',
      'Fri 5 Feb 2027, 09:00, 5.00 km, 25:00, 5:00 /km',
    ]);
  });

  test('links to settings when access is denied', async () => {
    addSession(TEN_MINUTES);
    healthConnectStore.promptAnswers.recordTypes = [];
    await phone.openScreen('ImportWorkout');

    await phone.pressControl('Open settings');

    expect(phone.openedSettings).toEqual(['androidx.health.ACTION_HEALTH_CONNECT_SETTINGS']);
  });

  test('does not prompt again when a refused prompt returns to the app', async () => {
    healthConnectStore.promptAnswers.recordTypes = [];

    await phone.openScreen('ImportWorkout');

    expect(healthConnectStore.prompts).toEqual(['recordTypes']);
  });

  test('appears on return from granting access in settings', async () => {
    addSession(TEN_MINUTES);
    healthConnectStore.promptAnswers.recordTypes = [];
    await phone.openScreen('ImportWorkout');

    healthConnectStore.grantedTypes = ['ExerciseSession'];
    await phone.changeSettings({});

    expect(phone.getControl(WORKOUT_LABEL)).toBeOnTheScreen();
  });
});

describe('a workout with a route', () => {
  test('is measured from its route, with no race unless one is chosen', async () => {
    await registerForRace();
    addSessionAlongLine(COURSE);
    await openWorkout();

    await phone.pressControl('Import');

    expect(screen.getByText('Imported workout')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 3.00 km')).toBeOnTheScreen();
  });

  test('leaves a pause out of its time and distance', async () => {
    const pause = { startedAt: STARTED_AT + 100_000, endedAt: STARTED_AT + 200_000 };
    addSessionAlongLine(createStraightLine(1200), {
      segments: [{ ...pause, segmentType: ExerciseSegmentType.PAUSE }],
    });
    await openWorkout();

    await phone.pressControl('Import');

    expect(screen.getByLabelText('Time: 3:20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 0.80 km')).toBeOnTheScreen();
  });

  test('makes a result in the chosen race', async () => {
    const race = await registerForRace();
    addSessionAlongLine(COURSE);
    await openWorkout();

    await phone.pressControl('Harbour 3K');
    await phone.pressControl('Import and submit');

    const { body: ranking } = await server.anonymous.get(`/races/${race.publicSlug}/ranking`);
    expect(ranking.entries).toMatchObject([{ position: 1, status: 'finished' }]);
  });

  test('is rejected when it misses a checkpoint', async () => {
    await registerForRace();
    addSessionAlongLine(createDetourLine(3000, 2000, 150));
    await openWorkout();

    await phone.pressControl('Harbour 3K');
    await phone.pressControl('Import and submit');

    expect(screen.getByText('Checkpoint 2 missing')).toBeOnTheScreen();
  });

  test('offers the race once a refused route is allowed', async () => {
    await registerForRace();
    addSessionAlongLine(COURSE);
    healthConnectStore.promptAnswers.route = false;
    await openWorkout();
    healthConnectStore.promptAnswers.route = true;

    await phone.pressControl('Allow');

    expect(phone.getControl('Harbour 3K')).toBeOnTheScreen();
  });

  test('cannot be imported when reading the route fails', async () => {
    addSessionAlongLine(COURSE);
    await phone.openScreen('ImportWorkout');
    healthConnectStore.sessions = [];

    await phone.pressControl(WORKOUT_LABEL);

    expect(screen.getByText("Couldn't read this workout's route.")).toBeOnTheScreen();
    expect(screen.queryByLabelText('Import')).toBeNull();
  });
});

describe('a workout without a route', () => {
  test('offers no race and says why', async () => {
    await registerForRace();
    addSession({ ...TEN_MINUTES, distanceM: 2000 });

    await openWorkout();

    expect(screen.getByText(/counts only toward challenges/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Harbour 3K')).toBeNull();
  });

  test('counts toward a joined challenge', async () => {
    const organizer = await server.createOrganizer();
    const challenge = { name: 'March 50', targetKm: 50, from: '2027-03-01', to: '2027-03-31' };
    await phone.user.post(
      `/challenges/${(await organizer.post('/challenges', challenge)).body.id}/join`,
    );
    addSession({ ...TEN_MINUTES, distanceM: 2000 });
    await openWorkout();

    await phone.pressControl('Import');

    expect((await phone.user.get('/challenges')).body).toMatchObject([{ entry: { kmDone: 2 } }]);
  });

  test('cannot be imported without a distance', async () => {
    addSession(TEN_MINUTES);

    await openWorkout();

    expect(phone.getControl('Import')).toBeDisabled();
  });
});

describe('duplicates', () => {
  beforeEach(() => addSession({ id: 'watch-1', ...TEN_MINUTES, distanceM: 2000 }));

  test('blocks a workout that the server already has', async () => {
    const options = { source: 'health_import', sourceId: 'watch-1' } as const;
    await server.uploadRun(phone.user, { line: COURSE, startedAt: STARTED_AT, ...options });

    await phone.openScreen('ImportWorkout');

    expect(screen.getByText('Imported')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: WORKOUT_LABEL })).toBeNull();
  });

  test('blocks a workout that waits for upload', async () => {
    await openWorkout();
    await phone.setAirplaneMode(true);
    await phone.pressControl('Import');

    await phone.goBack();

    expect(screen.getByText('Imported')).toBeOnTheScreen();
  });

  test('allows a workout again after its run is deleted', async () => {
    await openWorkout();
    await phone.pressControl('Import');

    await phone.pressControl('Delete run');
    await phone.pressControl('Delete');

    expect(phone.getControl(WORKOUT_LABEL)).toBeEnabled();
  });
});
