import { screen } from '@testing-library/react-native';

import { launchOrganizerPhone } from '../../../../test/organizer';
import { pickDateOrTime } from '../../../../test/pickers';

async function openFilledForm(timeZone?: string) {
  const phone = await launchOrganizerPhone({ timeZone });
  await phone.openScreen('CreateChallenge');
  await phone.typeText('Challenge name', 'April Marathon');
  await phone.typeText('Target (km)', '42,2');
  await pickDateOrTime(phone, 'First day', '2027-04-04');
  await pickDateOrTime(phone, 'Last day', '2027-04-30');
  return phone;
}

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'saves the picked days in %s',
  async (timeZone) => {
    const phone = await openFilledForm(timeZone);

    await phone.pressControl('Publish challenge');

    expect((await phone.user.get('/challenges')).body).toMatchObject([
      { name: 'April Marathon', targetKm: 42.2, from: '2027-04-04', to: '2027-04-30' },
    ]);
  },
);

test('refuses a last day before the first', async () => {
  const phone = await openFilledForm();
  await pickDateOrTime(phone, 'Last day', '2027-04-03');

  await phone.pressControl('Publish challenge');

  expect(screen.getByText('The last day is before the first day')).toBeOnTheScreen();
});

test('leads to the new challenge in the list', async () => {
  const phone = await openFilledForm();
  await phone.pressControl('Publish challenge');

  await phone.pressControl('See challenges');

  expect(screen.getByText('April Marathon')).toBeOnTheScreen();
});
