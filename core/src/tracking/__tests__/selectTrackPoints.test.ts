import { expect, test } from 'vitest';

import { selectTrackPoints } from '../selectTrackPoints';

const segments = [
  { startedAt: 1000, endedAt: 5000 },
  { startedAt: 9000, endedAt: null },
];

function createFixes(times) {
  return times.map((t) => ({ t, lat: 0, lng: 0, accuracyM: 5 }));
}

function selectTimes(times, lastPointT = null) {
  return selectTrackPoints(createFixes(times), segments, lastPointT).map(({ t }) => t);
}

test('assigns each fix to the segment that contains its timestamp', () => {
  const points = selectTrackPoints(createFixes([2000, 10_000]), segments, null);

  expect(points.map(({ segment }) => segment)).toEqual([0, 1]);
});

test('discards a fix from before Start', () => {
  expect(selectTimes([0, 2000])).toEqual([2000]);
});

test('discards a fix from a pause', () => {
  expect(selectTimes([4000, 7000, 9000])).toEqual([4000, 9000]);
});

test('sorts an unordered batch', () => {
  expect(selectTimes([4000, 2000, 3000])).toEqual([2000, 3000, 4000]);
});

test('drops fixes that are not newer than the last stored point', () => {
  expect(selectTimes([2000, 3000, 4000], 3000)).toEqual([4000]);
});

test('thins a 2 Hz source to one point a second', () => {
  expect(selectTimes([1000, 1500, 2000, 2500, 3000])).toEqual([1000, 2000, 3000]);
});

test('keeps every fix of a 1 Hz source with jitter', () => {
  expect(selectTimes([1000, 2100, 2950, 4000])).toEqual([1000, 2100, 2950, 4000]);
});
