import { screen } from '@testing-library/react-native';

import { launchPhone, signInByCode } from '../../mobile/test';

test('1. First use: Home shows its empty states, and no location permission has been requested', async () => {
  const phone = await launchPhone();

  await signInByCode(phone, 'ada@example.test');
  await phone.typeText('Name', 'Ada Runner');
  await phone.pressControl('Continue');
  await phone.pressControl('Agree and continue');

  expect(screen.getByText('Find a race')).toBeOnTheScreen();
  expect(screen.getByText('Start a free run')).toBeOnTheScreen();
  expect(screen.getByText('No active challenges')).toBeOnTheScreen();
  expect(phone.permissionRequests).toEqual([]);
  expect(phone.gps.calls).toEqual([]);
});
