import { MS_PER_HOUR, MS_PER_SECOND } from '@chipless/core';

import {
  createFix,
  createFixes,
  listSeconds,
  selectServerPointSeconds,
  startFreeRun,
  startShortRace,
  toEpochMs,
} from './scenarios';
import { type Phone, setTime } from '../../../../test';

const NEXT_DAY_SECOND = (20 * MS_PER_HOUR) / MS_PER_SECOND;

describe('a gap in the fixes', () => {
  async function killUntilSecond(phone: Phone, second: number) {
    await phone.replayFixes(createFixes(0, 20));
    await phone.killProcess();
    setTime(toEpochMs(second));
  }

  test('ends a run that is reopened the next day at its last point', async () => {
    const phone = await startFreeRun();
    await killUntilSecond(phone, NEXT_DAY_SECOND);

    await phone.relaunchApp();

    expect((await phone.finishRun()).movingSeconds).toBe(20);
  });

  test.each([
    ['free run after 11 minutes', startFreeRun, 680],
    ['race the next day', async () => (await startShortRace()).phone, NEXT_DAY_SECOND],
  ])(
    'turns GPS off and stores nothing when the OS restores a %s',
    async (_name, startRun, second) => {
      const phone = await startRun();
      await killUntilSecond(phone, second);

      await phone.relaunchHeadless();
      await phone.replayFixes([createFix(second)]);

      expect(phone.gps.isOn).toBe(false);
      expect(phone.getOpenRun()?.tracking.lastPointT).toBe(toEpochMs(20));
    },
  );

  test('goes on recording a race that the OS restores in a pocket after 11 minutes', async () => {
    const { phone } = await startShortRace();
    await killUntilSecond(phone, 680);

    await phone.relaunchHeadless();
    await phone.replayFixes(createFixes(680, 690));
    await phone.unlockScreen();

    expect((await phone.finishRun()).movingSeconds).toBe(690);
  });

  test('counts 10 minutes of process death as moving time', async () => {
    const phone = await startFreeRun();
    await killUntilSecond(phone, 620);

    await phone.relaunchApp();

    expect((await phone.finishRun()).movingSeconds).toBe(620);
  });

  test('counts 20 minutes of signal loss in a pocket as moving time', async () => {
    const phone = await startFreeRun();
    await phone.lockScreen();

    await phone.replayFixes([...createFixes(0, 5), ...createFixes(1205, 1210)]);
    await phone.unlockScreen();

    expect((await phone.finishRun()).movingSeconds).toBe(1210);
  });

  test('is no interruption once a late batch has filled it', async () => {
    const phone = await startFreeRun();
    await phone.lockScreen();
    await phone.advanceSeconds(700);
    await phone.unlockScreen();
    expect(phone.getOpenRun()?.isInterrupted).toBe(true);

    await phone.deliverFixes(createFixes(0, 700));

    expect(phone.getOpenRun()).toMatchObject({
      isInterrupted: false,
      tracking: { lastPointT: toEpochMs(700) },
    });
  });

  test.each([
    ['a pause in a free run', startFreeRun, 30],
    ['moving time in a race', async () => (await startShortRace()).phone, 7210],
  ])('becomes %s on Continue', async (_name, startRun, expectedMovingSeconds) => {
    const phone = await startRun();
    await killUntilSecond(phone, 7200);
    await phone.relaunchApp();
    await phone.replayFixes([createFix(7200)]);

    await phone.services.recorder.continueRun();
    await phone.replayFixes(createFixes(7201, 7210));

    expect((await phone.finishRun()).movingSeconds).toBe(expectedMovingSeconds);
    expect(await selectServerPointSeconds()).toEqual([
      ...listSeconds(0, 20),
      ...listSeconds(7201, 7210),
    ]);
  });
});
