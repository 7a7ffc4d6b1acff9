import { screen } from '@testing-library/react-native';

import { fillRaceForm, getOrganizedRace, launchOrganizerPhone } from '../../mobile/test/organizer';

const WAYPOINTS_ONLY_GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Chipless tests" xmlns="http://www.topografix.com/GPX/1/1">
<wpt lat="51.50" lon="-0.15"><name>Start</name></wpt>
<wpt lat="51.54" lon="-0.15"><name>Finish</name></wpt>
</gpx>`;

test('6. Bad GPX: a file with only waypoints shows "No track found" and creates no race', async () => {
  const phone = await launchOrganizerPhone();
  await fillRaceForm(phone, WAYPOINTS_ONLY_GPX);

  await phone.pressControl('Preview course');

  expect(screen.getByText(/^No track found.*waypoints/)).toBeOnTheScreen();
  expect(await getOrganizedRace(phone)).toBeUndefined();
});
