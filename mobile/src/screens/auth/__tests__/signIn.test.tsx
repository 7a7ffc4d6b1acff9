import { screen } from '@testing-library/react-native';

import { launchPhone, server, submitSignInCode } from '../../../../test';

const EMAIL = 'ada@example.test';
const PASSWORD = 'correct horse';

async function createUserWithPassword() {
  const user = await server.createUser();
  await user.put('/me/password', { password: PASSWORD });
  return user;
}

async function launchAndRequestCode(typedEmail = EMAIL) {
  const phone = await launchPhone();
  await phone.typeText('E-mail', typedEmail);
  await phone.pressControl('E-mail me a code');
  return phone;
}

async function launchFirstUse() {
  const phone = await launchAndRequestCode();
  await submitSignInCode(phone, EMAIL);
  return phone;
}

describe('password', () => {
  test('accepts the e-mail address in any letter case and with stray spaces', async () => {
    const user = await createUserWithPassword();
    const phone = await launchPhone();

    await phone.typeText('E-mail', `  ${user.email.toUpperCase()} `);
    await phone.typeText('Password', PASSWORD);
    await phone.pressControl('Sign in');

    expect(phone.getScreenName()).toBe('Home');
  });

  test('reports a wrong password and keeps the address', async () => {
    const user = await createUserWithPassword();
    const phone = await launchPhone();

    await phone.typeText('E-mail', user.email);
    await phone.typeText('Password', 'wrong horse');
    await phone.pressControl('Sign in');

    expect(screen.getByText(/e-mail address or password is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
  });

  test('names each invalid field without sending a request', async () => {
    const phone = await launchPhone();

    await phone.typeText('E-mail', 'ada@');
    await phone.pressControl('Sign in');

    expect(screen.getByText('Enter a valid e-mail address')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(phone.network.requests).toEqual([]);
  });

  test('removes an error as soon as its field is corrected', async () => {
    const phone = await launchPhone();
    await phone.pressControl('Sign in');

    await phone.typeText('E-mail', EMAIL);

    expect(screen.queryByText('Enter a valid e-mail address')).toBeNull();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });
});

describe('e-mail code', () => {
  test('opens the existing account for an address in any letter case and with stray spaces', async () => {
    const user = await server.createUser({ displayName: 'Ada Runner' });
    const phone = await launchAndRequestCode(` ${user.email.toUpperCase()}  `);

    await submitSignInCode(phone, user.email);

    expect(screen.getByText('Ada Runner')).toBeOnTheScreen();
  });

  test('accepts a code pasted with spaces', async () => {
    const phone = await launchAndRequestCode();
    const code = await server.readSignInCode(EMAIL);

    await phone.typeText('Code', ` ${code.slice(0, 3)} ${code.slice(3)} `);
    await phone.pressControl('Verify code');

    expect(phone.getScreenName()).toBe('Onboarding');
  });

  test('reports an expired code', async () => {
    const phone = await launchAndRequestCode();
    await phone.advanceSeconds(601);

    await submitSignInCode(phone, EMAIL);

    expect(screen.getByText(/The code is wrong or has expired/)).toBeOnTheScreen();
  });

  test('replaces an expired code with a new one', async () => {
    const phone = await launchAndRequestCode();
    await phone.advanceSeconds(601);

    await phone.pressControl('Send a new code');
    await submitSignInCode(phone, EMAIL);

    expect(phone.getScreenName()).toBe('Onboarding');
  });

  test('requests one code for a double tap', async () => {
    const phone = await launchPhone();
    await phone.typeText('E-mail', EMAIL);

    await phone.doublePressControl('E-mail me a code');

    expect(phone.network.requests).toHaveLength(1);
  });

  test('keeps the typed address on the way back', async () => {
    const phone = await launchAndRequestCode();

    await phone.doublePressControl('Back to sign-in');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  test("returns to the address on the system's Back", async () => {
    const phone = await launchAndRequestCode();

    await phone.goBack();

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  test('reports that the server cannot be reached', async () => {
    const phone = await launchPhone();
    await phone.setAirplaneMode(true);

    await phone.typeText('E-mail', EMAIL);
    await phone.pressControl('E-mail me a code');

    expect(screen.getByText(/can't reach the server/)).toBeOnTheScreen();
  });
});

describe('first use', () => {
  test.each([
    ['Agree and continue', true],
    ['Continue without location', false],
  ])('saves the name and roles on "%s", with consent %s', async (label, locationConsent) => {
    const phone = await launchFirstUse();

    await phone.typeText('Name', ' Zoë  Müller ');
    await phone.pressControl('Both');
    await phone.pressControl('Continue');
    await phone.pressControl(label);

    expect(await server.runSql('SELECT display_name, roles, location_consent FROM users')).toEqual([
      {
        display_name: 'Zoë Müller',
        roles: ['runner', 'organizer'],
        location_consent: locationConsent,
      },
    ]);
  });

  test('requires a name', async () => {
    const phone = await launchFirstUse();

    await phone.typeText('Name', '  ');
    await phone.pressControl('Continue');

    expect(screen.getByText('Enter your name')).toBeOnTheScreen();
  });

  test('keeps the name when saving fails', async () => {
    const phone = await launchFirstUse();
    await phone.typeText('Name', 'Ada Runner');
    await phone.pressControl('Continue');
    await phone.setAirplaneMode(true);

    await phone.pressControl('Agree and continue');
    await phone.pressControl('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada Runner');
  });

  test("returns from the consent step to the name on the system's Back", async () => {
    const phone = await launchFirstUse();
    await phone.typeText('Name', 'Ada Runner');
    await phone.pressControl('Continue');

    await phone.goBack();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada Runner');
  });

  test('returns to Sign-in for another account', async () => {
    const phone = await launchFirstUse();

    await phone.pressControl('Use another account');

    expect(phone.getScreenName()).toBe('SignIn');
  });
});
