import { createGpx, createStraightLine } from '@chipless/core/test/geometry';
import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { INITIAL_NOW_MS, launchSignedInPhone, pressFirstStart, server } from '../../../../test';
import { fillRaceForm, launchOrganizerPhone, readLastSharedFile } from '../../../../test/organizer';
import { pickDateOrTime } from '../../../../test/pickers';

/** Zoë has bib 1 and Ben has bib 2. */
async function launchWithRace() {
  const phone = await launchOrganizerPhone();
  const race = await server.createRace({ name: 'Riverside Run' }, phone.user);
  const zoe = await server.createUser({ displayName: 'Zoë' });
  await server.registerRunner(zoe, race.id);
  await server.registerRunner(await server.createUser({ displayName: 'Ben' }), race.id);
  return { phone, race, zoe };
}

describe('My races', () => {
  test('leads a new organizer to Create race', async () => {
    const phone = await launchOrganizerPhone();
    await phone.pressControl('My races');
    expect(screen.getByText('No races yet')).toBeOnTheScreen();

    await phone.pressControl('Create race');

    expect(phone.getScreenName()).toBe('CreateRace');
  });

  test('reopens a draft at its preview', async () => {
    const phone = await launchOrganizerPhone();
    await phone.pressControl('My races');
    await fillRaceForm(phone);
    await phone.pressControl('Preview course');
    await phone.goBack();

    await phone.pressControl('Riverside Run');

    expect(screen.getByText('5 checkpoints + finish')).toBeOnTheScreen();
  });

  test("leads from a closed race to one Results screen, the organizer's", async () => {
    const { phone, race } = await launchWithRace();
    await phone.user.post(`/races/${race.id}/close`);
    await phone.pressControl('My races');
    await phone.pressControl('Riverside Run');

    await phone.pressControl(/results/i);

    expect(phone.getScreenName()).toBe('Results');
  });

  test('shows the last list while offline', async () => {
    const { phone } = await launchWithRace();
    await phone.pressControl('My races');
    await phone.goBack();
    await phone.setAirplaneMode(true);

    await phone.pressControl('My races');

    expect(screen.getByText('Riverside Run')).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });
});

describe('Registrations', () => {
  async function openRegistrations() {
    const { phone, race } = await launchWithRace();
    await phone.openScreen('Registrations', { raceId: race.id });
    return { phone, race };
  }

  test('offers a retry after a failed load', async () => {
    const phone = await launchOrganizerPhone();
    const race = await server.createRace({}, phone.user);
    phone.network.addFault({ type: 'serverError', count: 1 });
    await phone.openScreen('Registrations', { raceId: race.id });

    await phone.pressControl('Retry');

    expect(screen.getByText('No registrations yet')).toBeOnTheScreen();
  });

  test('renumbers a bib', async () => {
    const { phone } = await openRegistrations();

    await phone.pressControl('Change bib: Zoë');
    await phone.typeText('Bib', ' 101 ');
    await phone.pressControl('Save');

    expect(screen.getAllByLabelText(/^Bib /).map(({ props }) => props.children)).toEqual([2, 101]);
  });

  test('refuses a bib that is in use, and keeps what was typed', async () => {
    const { phone } = await openRegistrations();

    await phone.pressControl('Change bib: Zoë');
    await phone.typeText('Bib', '2');
    await phone.pressControl('Save');

    expect(screen.getByText(/^Bib 2 is/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('2')).toBeOnTheScreen();
  });

  test('withdraws an athlete', async () => {
    const { phone } = await openRegistrations();

    await phone.pressControl('Withdraw: Ben');
    await phone.pressControl('Withdraw athlete');

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Withdraw: Ben')).toBeNull();
  });

  test('shares the CSV file with its byte order mark and accents', async () => {
    const { phone, race } = await openRegistrations();

    await phone.pressControl('Export CSV');

    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringContaining(`/${race.publicSlug}-registrations.csv`),
      { mimeType: 'text/csv' },
    );
    expect((await readLastSharedFile()).toString()).toMatch(/^\ufeff.*Zoë/s);
  });
});

describe('Results', () => {
  async function openResultOfZoe() {
    const { phone, race, zoe } = await launchWithRace();
    const startedAt = INITIAL_NOW_MS - 1_800_000;
    await server.uploadRun(zoe, { line: createStraightLine(3000), startedAt, raceId: race.id });
    await phone.openScreen('Results', { raceId: race.id });
    await phone.pressControl(/Zoë/);
    return phone;
  }

  test('needs a reason for a disqualification', async () => {
    const phone = await openResultOfZoe();
    await phone.pressControl('Disqualify: Zoë');

    await phone.pressControl('Disqualify');

    expect(screen.getByText('Enter a reason')).toBeOnTheScreen();
  });

  test('restores the position when a disqualification is undone', async () => {
    const phone = await openResultOfZoe();
    await phone.pressControl('Disqualify: Zoë');
    await phone.typeText('Reason', 'Rode a bicycle');
    await phone.pressControl('Disqualify');
    expect(screen.queryByLabelText(/^Position 1, Zoë/)).toBeNull();

    await phone.pressControl('Undo DQ: Zoë');
    await phone.pressControl('Undo DQ');

    expect(screen.getByLabelText(/^Position 1, Zoë/)).toBeOnTheScreen();
  });
});

test('race day: create, publish, register, run, disqualify, publish results and export', async () => {
  const line = createStraightLine(600);
  let phone = await launchOrganizerPhone();
  const organizer = phone.user;
  await fillRaceForm(phone, createGpx(line));
  await pickDateOrTime(phone, 'Start window opens: date', '2027-03-06');
  await phone.typeText('Checkpoint spacing (km)', '0,3');
  await phone.pressControl('Preview course');
  await phone.pressControl('Publish');
  await phone.pressControl('Publish race');

  phone = await launchSignedInPhone({ user: await server.createUser({ displayName: 'Zoë' }) });
  await phone.pressControl('Races', 'tab');
  await phone.pressControl('Riverside Run');
  await pickDateOrTime(phone, 'Date of birth', '1990-06-01');
  await phone.pressControl('Female');
  await phone.pressControl('Register');
  await phone.pressControl('Start');
  await pressFirstStart(phone);
  await phone.lockScreen();
  await phone.moveAlongLine(createStraightLine(660), { speedMps: 4.5 });
  await phone.unlockScreen();
  await phone.holdControl('Finish', 1.2);
  await phone.advanceSeconds(5);

  phone = await launchSignedInPhone({ user: organizer });
  await phone.pressControl('My races');
  await phone.pressControl('Riverside Run');
  await phone.pressControl('Results');
  await phone.pressControl('Position 1, Zoë, Bib 1, 30–39, Finish, 2:14');
  await phone.pressControl('Disqualify: Zoë');
  await phone.typeText('Reason', 'Rode a bicycle');
  await phone.pressControl('Disqualify');
  await phone.pressControl('Publish results');
  await phone.pressControl('Publish results');
  expect(screen.getByText('The results are published.')).toBeOnTheScreen();

  await phone.goBack();
  await phone.pressControl('Registrations');
  await phone.pressControl('Export CSV');
  expect((await readLastSharedFile()).toString()).toMatch(/1,Zoë,30–39,.*Rode a bicycle/);
});
