import { createLine, createStraightLine } from '@chipless/core/test/geometry';

import { getMetric, launchOnRunScreen, pressFirstStart } from '../../mobile/test';

/** 10:25 for each kilometre. */
const WALK = { speedMps: 1.6 };

test('2. Live metrics: distance, time and pace update over a 200 m walk, and go on with the screen locked', async () => {
  const phone = await launchOnRunScreen();
  await pressFirstStart(phone);
  expect(getMetric('Time')).toBe('0:00');
  expect(getMetric('Distance')).toBe('0.00 km');

  await phone.moveAlongLine(createStraightLine(200), WALK);

  expect(getMetric('Time')).toBe('2:05');
  expect(getMetric('Distance')).toMatch(/^0\.(19|20) km$/);
  expect(getMetric('Current pace')).toBe('10:25 /km');
  expect(getMetric('Avg pace')).toMatch(/^10:\d\d \/km$/);

  await phone.lockScreen();
  await phone.moveAlongLine(createLine([0, 200], [0, 400]), WALK);
  await phone.unlockScreen();

  expect(getMetric('Time')).toBe('4:10');
  expect(getMetric('Distance')).toMatch(/^0\.(39|40) km$/);
});
