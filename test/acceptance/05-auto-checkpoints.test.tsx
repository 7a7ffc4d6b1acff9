import { createGpx, createStraightLine } from '@chipless/core/test/geometry';
import { screen } from '@testing-library/react-native';

import { fillRaceForm, launchOrganizerPhone } from '../../mobile/test/organizer';

test('5. Auto-checkpoints: a 5 km GPX file with 1 km spacing previews 5 checkpoints plus the finish', async () => {
  const phone = await launchOrganizerPhone();
  await fillRaceForm(phone, createGpx(createStraightLine(5000)));
  await phone.typeText('Checkpoint spacing (km)', '1');

  await phone.pressControl('Preview course');

  expect(screen.getByText('5 checkpoints + finish')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Start',
    'Checkpoint 1',
    'Checkpoint 2',
    'Checkpoint 3',
    'Checkpoint 4',
    'Finish',
  ]);
});
