import { expect, test } from 'vitest';

import { getEpochMsAtElapsed, getMovingMs, getPausedMs } from '../segments';

const segments = [
  { startedAt: 10_000, endedAt: 15_000 },
  { startedAt: 17_000, endedAt: null },
];

test('counts an open segment up to the given time', () => {
  expect(getMovingMs(segments, 18_000)).toBe(6000);
});

test('holds the moving time still during a pause', () => {
  expect(getMovingMs(segments, 16_500)).toBe(5000);
});

test('maps a moving time after a pause back to its instant', () => {
  expect(getEpochMsAtElapsed(segments, 6000)).toBe(18_000);
});

test('counts only the pauses before the given moving time', () => {
  expect([getPausedMs(segments, 4000), getPausedMs(segments, 6000)]).toEqual([0, 2000]);
});
