import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { launchOnRunScreen, pressFirstStart } from '../../../../test';

const isAndroid = Platform.OS === 'android';
const BACKGROUND_WARNING = /this run can stop when the screen locks/;

describe('before Start', () => {
  test('requests no permission and leaves GPS off', async () => {
    const phone = await launchOnRunScreen();

    expect(screen.getByText('Your time starts when you tap Start.')).toBeOnTheScreen();
    expect(screen.queryByText('Before you start')).toBeNull();
    expect(phone.permissionRequests).toEqual([]);
    expect(phone.gps.calls).toEqual([]);
  });

  test('disables Start until consent is given again', async () => {
    const phone = await launchOnRunScreen();
    await phone.services.accountActions.withdrawConsent();
    await phone.waitUntilIdle();
    expect(phone.getControl('Start')).toBeDisabled();

    await phone.pressControl('Location consent is off');
    await phone.pressControl('Give consent');

    expect(phone.getControl('Start')).toBeEnabled();
  });

  test('a double tap on Close goes back once', async () => {
    const phone = await launchOnRunScreen();

    await phone.doublePressControl('Close');

    expect(phone.getScreenName()).toBe('Home');
  });

  test('a double tap on Start and on the explanation starts one run', async () => {
    const phone = await launchOnRunScreen();

    await phone.doublePressControl('Start');
    await phone.doublePressControl('Continue');

    expect(phone.permissionRequests.filter((name) => name !== 'notifications')).toEqual([
      'location',
      'background',
    ]);
    expect(phone.gps.calls).toEqual(['start']);
  });

  test('says so when the run cannot be stored', async () => {
    const phone = await launchOnRunScreen();
    await phone.changeSettings({ locationPermission: 'precise', hasBackgroundPermission: true });
    phone.storage.failsWrites = true;

    await phone.pressControl('Start');

    expect(screen.getByText(/couldn't be saved on this phone/)).toBeOnTheScreen();
    expect(phone.gps.isOn).toBe(false);
  });
});

describe('permissions', () => {
  test.each([
    ['denied', 'Location access is off'],
    ['approximate', 'Precise location is off'],
  ])('%s location starts no run and leads to the settings', async (answer, issueLabel) => {
    const phone = await launchOnRunScreen();
    phone.promptAnswers.location = answer;

    await phone.pressControl('Start');
    await phone.doublePressControl(issueLabel);

    expect(phone.getOpenRun()).toBeNull();
    expect(phone.openedSettings).toEqual(['app']);
  });

  test('Location switched off starts no run and leads to the settings', async () => {
    const phone = await launchOnRunScreen();
    phone.settings.isLocationEnabled = false;

    await phone.pressControl('Start');
    await phone.pressControl('Location is switched off');

    expect(phone.getOpenRun()).toBeNull();
    expect(phone.openedSettings).toEqual([
      isAndroid ? 'android.settings.LOCATION_SOURCE_SETTINGS' : 'app',
    ]);
  });

  test('removes the issue once location is allowed in the settings', async () => {
    const phone = await launchOnRunScreen();
    phone.promptAnswers.location = 'denied';
    await phone.pressControl('Start');

    await phone.changeSettings({ locationPermission: 'precise' });

    expect(screen.queryByText('Location access is off')).toBeNull();
  });

  test('records with a warning until background location is allowed', async () => {
    const phone = await launchOnRunScreen();
    phone.promptAnswers.background = false;
    await pressFirstStart(phone);
    expect(screen.getByText('Recording')).toBeOnTheScreen();
    expect(screen.getByText(BACKGROUND_WARNING)).toBeOnTheScreen();

    await phone.changeSettings({ hasBackgroundPermission: true });

    expect(screen.queryByText(BACKGROUND_WARNING)).toBeNull();
  });

  test('declining the explanation starts the run without the system prompt', async () => {
    const phone = await launchOnRunScreen();

    await phone.pressControl('Start');
    await phone.pressControl('Not now');

    expect(screen.getByText('Recording')).toBeOnTheScreen();
    expect(phone.permissionRequests).not.toContain('background');
  });

  test('location revoked during a run keeps the run and leads to the settings', async () => {
    const phone = await launchOnRunScreen();
    await pressFirstStart(phone);

    await phone.changeSettings({ locationPermission: 'denied' });
    await phone.pressControl('Open settings');

    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
    expect(phone.getOpenRun().status).toBe('recording');
    expect(phone.openedSettings).toEqual(['app']);
  });

  test('a start that the system refuses can be tried again', async () => {
    const phone = await launchOnRunScreen();
    phone.gps.refusesStart = true;
    await pressFirstStart(phone);
    expect(screen.getByText(/GPS didn't start/)).toBeOnTheScreen();
    expect(phone.getOpenRun()).toBeNull();

    phone.gps.refusesStart = false;
    await phone.pressControl('Start');

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });
});

describe('battery advice', () => {
  async function launchWithRestrictedBattery() {
    const phone = await launchOnRunScreen();
    await phone.changeSettings({ isPowerSavingEnabled: true, isBatteryOptimized: true });
    return phone;
  }

  test('appears only on Android and never blocks Start', async () => {
    const phone = await launchWithRestrictedBattery();

    expect(screen.queryAllByText(/^Battery .* is on$/)).toHaveLength(isAndroid ? 2 : 0);
    expect(phone.getControl('Start')).toBeEnabled();
  });

  if (isAndroid) {
    test('opens the setting of each row', async () => {
      const phone = await launchWithRestrictedBattery();

      await phone.pressControl('Battery Saver is on');
      await phone.pressControl('Battery optimization is on');

      expect(phone.openedSettings).toEqual([
        'android.settings.BATTERY_SAVER_SETTINGS',
        'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
      ]);
    });

    test('disappears once the settings are changed', async () => {
      const phone = await launchWithRestrictedBattery();

      await phone.changeSettings({ isPowerSavingEnabled: false, isBatteryOptimized: false });

      expect(screen.queryByText('Before you start')).toBeNull();
    });
  }
});
