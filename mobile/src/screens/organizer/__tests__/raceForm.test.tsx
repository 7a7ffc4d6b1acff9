import { MAX_GPX_BYTES } from '@chipless/core';
import { createGpx, createStraightLine } from '@chipless/core/test/geometry';
import { screen } from '@testing-library/react-native';

import { fillRaceForm, getOrganizedRace, launchOrganizerPhone } from '../../../../test/organizer';
import { pickDateOrTime, pickFile } from '../../../../test/pickers';

async function openFilledForm(timeZone?: string) {
  const phone = await launchOrganizerPhone({ timeZone });
  await fillRaceForm(phone);
  return phone;
}

describe('fields', () => {
  test('shows each error beside its field', async () => {
    const phone = await launchOrganizerPhone();
    await phone.openScreen('CreateRace');
    await phone.typeText('Checkpoint spacing (km)', '0.1');
    await phone.typeText('Capacity', '51');

    await phone.pressControl('Preview course');

    expect(screen.getByText('Enter a race name')).toBeOnTheScreen();
    expect(screen.getByText('Choose a GPX file')).toBeOnTheScreen();
    expect(screen.getByText('Checkpoints must be at least 200 m apart')).toBeOnTheScreen();
    expect(screen.getByText('Enter a capacity from 1 to 50')).toBeOnTheScreen();
  });

  test('removes an error as soon as its field is corrected', async () => {
    const phone = await launchOrganizerPhone();
    await phone.openScreen('CreateRace');
    await phone.pressControl('Preview course');

    await phone.typeText('Race name', 'Riverside Run');

    expect(screen.queryByText('Enter a race name')).toBeNull();
    expect(screen.getByText('Choose a GPX file')).toBeOnTheScreen();
  });

  test('accepts a decimal comma and stray spaces', async () => {
    const phone = await openFilledForm();
    await phone.typeText('Checkpoint spacing (km)', ' 2,5 ');
    await phone.typeText('Capacity', '30 ');

    await phone.pressControl('Preview course');

    expect(await getOrganizedRace(phone)).toMatchObject({ checkpointSpacingM: 2500, capacity: 30 });
  });

  test('reads a spacing of "1.609" as a mile', async () => {
    const phone = await openFilledForm();
    await phone.typeText('Checkpoint spacing (km)', '1.609');

    await phone.pressControl('Preview course');

    expect(await getOrganizedRace(phone)).toMatchObject({ checkpointSpacingM: 1609 });
  });

  test('does not guess what "1,000" means', async () => {
    const phone = await openFilledForm();
    await phone.typeText('Capacity', '1,000');

    await phone.pressControl('Preview course');

    expect(screen.getByText('1,000 can be read in two ways. Enter 1000 or 1')).toBeOnTheScreen();
  });
});

describe('start window', () => {
  test.each([
    ['Pacific/Auckland', '2027-03-19T19:30:00.000Z', '2027-03-19T20:30:00.000Z'],
    ['America/Los_Angeles', '2027-03-20T15:30:00.000Z', '2027-03-20T16:30:00.000Z'],
  ])('is picked in the local time of %s', async (timeZone, startWindowFrom, startWindowTo) => {
    const phone = await openFilledForm(timeZone);
    await pickDateOrTime(phone, 'Start window opens: date', '2027-03-20');
    await pickDateOrTime(phone, 'Start window opens: time', '08:30');

    await phone.pressControl('Preview course');

    expect(screen.getByText('Sat 20 Mar 2027, 08:30–09:30')).toBeOnTheScreen();
    expect(await getOrganizedRace(phone)).toMatchObject({
      timeZone,
      startWindowFrom,
      startWindowTo,
    });
  });

  test('lasts two hours from 01:00 to 04:00 when daylight saving begins', async () => {
    const phone = await openFilledForm('America/Los_Angeles');
    await pickDateOrTime(phone, 'Start window opens: date', '2027-03-14');
    await pickDateOrTime(phone, 'Start window opens: time', '01:00');
    await pickDateOrTime(phone, 'Start window closes: time', '04:00');

    await phone.pressControl('Preview course');

    expect(await getOrganizedRace(phone)).toMatchObject({
      startWindowFrom: '2027-03-14T09:00:00.000Z',
      startWindowTo: '2027-03-14T11:00:00.000Z',
    });
  });

  test('must close after it opens', async () => {
    const phone = await openFilledForm();
    await pickDateOrTime(phone, 'Start window closes: time', '08:00');

    await phone.pressControl('Preview course');

    expect(screen.getByText('The start window must close after it opens')).toBeOnTheScreen();
  });
});

describe('GPX file', () => {
  const accentedGpx = createGpx(createStraightLine(5000)).replace('Test course', 'Forêt en été');

  test.each([
    ['Latin-1', 'FORET.GPX', Buffer.from(accentedGpx.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    ['a byte order mark', 'forêt.gpx.xml', Buffer.from(`\ufeff${accentedGpx}`)],
  ])('saved with %s as %s gives the same course', async (_, fileName, bytes) => {
    const phone = await launchOrganizerPhone();
    await fillRaceForm(phone, bytes, fileName);

    await phone.pressControl('Preview course');

    expect(screen.getByText('5.00 km')).toBeOnTheScreen();
  });

  test('is refused past 10 MB without being read', async () => {
    const file = { name: 'video.mp4', sizeBytes: MAX_GPX_BYTES + 1, readBytes: jest.fn() };
    const phone = await launchOrganizerPhone({
      device: { filePicker: { pickFile: async () => file } },
    });
    await phone.openScreen('CreateRace');

    await phone.pressControl('GPX file');

    expect(screen.getByText(/^video.mp4 is larger than 10 MB/)).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('clears the refusal of the file that it replaces', async () => {
    const phone = await launchOrganizerPhone();
    await fillRaceForm(phone, '<kml></kml>', 'course.kml');
    await phone.pressControl('Preview course');
    expect(screen.getByText(/^No track found/)).toBeOnTheScreen();

    await pickFile(phone, 'GPX file', 'course.gpx', accentedGpx);

    expect(screen.queryByText(/^No track found/)).toBeNull();
  });

  test('stays chosen when the picker is cancelled', async () => {
    const phone = await openFilledForm();

    await phone.pressControl('GPX file');

    expect(screen.getByText('course.gpx')).toBeOnTheScreen();
  });
});

describe('age brackets', () => {
  test('are saved as the organizer edited the usual set', async () => {
    const phone = await openFilledForm();
    await phone.pressControl('Remove Under 20');
    await phone.pressControl('Edit 20–29');
    await phone.typeText('Label', 'Women U30');
    await phone.pressControl('Female');
    await phone.typeText('From age', '16');
    await phone.pressControl('Save');

    await phone.pressControl('Preview course');

    expect((await getOrganizedRace(phone))?.categories).toMatchObject([
      { label: 'Women U30', sex: 'F', minAge: 16, maxAge: 29 },
      { label: '30–39' },
      { label: '40–49' },
      { label: '50–59' },
      { label: '60+' },
    ]);
  });

  test('must not overlap', async () => {
    const phone = await openFilledForm();
    await phone.pressControl('Add bracket');
    await phone.typeText('Label', 'Juniors');
    await phone.typeText('From age', '12');
    await phone.typeText('To age', '17');

    await phone.pressControl('Save');

    expect(screen.getByText('The age brackets Under 20 and Juniors overlap')).toBeOnTheScreen();
  });
});

describe('typed input', () => {
  test('survives a failed request', async () => {
    const phone = await openFilledForm();
    await phone.setAirplaneMode(true);
    await phone.pressControl('Preview course');
    expect(screen.getByText(/can't reach the server/)).toBeOnTheScreen();
    await phone.setAirplaneMode(false);

    await phone.pressControl('Preview course');

    expect(await getOrganizedRace(phone)).toMatchObject({ name: 'Riverside Run', distanceM: 5000 });
  });

  test('creates one race on a double tap', async () => {
    const phone = await openFilledForm();

    await phone.doublePressControl('Preview course');

    expect((await phone.user.get('/me/organized-races')).body.items).toHaveLength(1);
  });

  test('stays when the organizer goes back and then cancels', async () => {
    const phone = await openFilledForm();

    await phone.goBack();
    await phone.pressControl('Cancel');

    expect(screen.getByDisplayValue('Riverside Run')).toBeOnTheScreen();
  });

  test('is dropped when the organizer goes back and confirms', async () => {
    const phone = await openFilledForm();

    await phone.goBack();
    await phone.pressControl('Discard changes');

    expect(phone.getScreenName()).toBe('Home');
  });
});
