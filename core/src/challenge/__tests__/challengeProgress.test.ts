import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { type EndedRun, getChallengeProgress } from '..';
import { MS_PER_MINUTE } from '../../time';

const CHALLENGE = { targetKm: 20, from: '2027-03-01', to: '2027-03-31' };
const BASE_MS = Date.parse('2027-03-06T09:00:00Z');

function createRun(startMinute: number, endMinute: number, distanceM: number): EndedRun {
  return {
    startedAtMs: BASE_MS + startMinute * MS_PER_MINUTE,
    endedAtMs: BASE_MS + endMinute * MS_PER_MINUTE,
    localDate: '2027-03-06',
    distanceM,
    movingSeconds: (endMinute - startMinute) * 60,
  };
}

function getKmDone(...runs: EndedRun[]) {
  return getChallengeProgress(CHALLENGE, runs).kmDone;
}

describe('kmDone', () => {
  test('is 0 with no runs', () => {
    expect(getKmDone()).toBe(0);
  });

  test('has no rounding error', () => {
    expect(getKmDone(createRun(0, 1, 100), createRun(2, 3, 200))).toBe(0.3);
  });

  test.each([
    ['2027-02-28', 0],
    ['2027-03-01', 5],
    ['2027-03-31', 5],
    ['2027-04-01', 0],
  ])('of a 5 km run on %s is %d in a March challenge', (localDate, expectedKm) => {
    expect(getKmDone({ ...createRun(0, 30, 5000), localDate })).toBe(expectedKm);
  });
});

describe('completedAt', () => {
  test('is null one metre before the target', () => {
    expect(getChallengeProgress(CHALLENGE, [createRun(0, 120, 19_999)]).completedAt).toBeNull();
  });

  test('is the end of the run that reached the target', () => {
    const runs = [createRun(240, 300, 10_000), createRun(0, 60, 12_000), createRun(120, 180, 9000)];

    expect(getChallengeProgress(CHALLENGE, runs).completedAt).toBe('2027-03-06T12:00:00.000Z');
  });

  test('is set at exactly 16.1 km, a target that binary arithmetic rounds up', () => {
    const challenge = { ...CHALLENGE, targetKm: 16.1 };

    expect(getChallengeProgress(challenge, [createRun(0, 90, 16_100)]).completedAt).not.toBeNull();
  });
});

describe('overlapping recordings', () => {
  test('count once, with the longer distance', () => {
    expect(getKmDone(createRun(0, 30, 5100), createRun(1, 31, 5000))).toBe(5.1);
  });

  test('do not include a run that starts as the previous one ends', () => {
    expect(getKmDone(createRun(0, 30, 5000), createRun(30, 60, 5000))).toBe(10);
  });

  test('count a workout in place of two shorter runs that it spans', () => {
    const runs = [createRun(0, 25, 4000), createRun(30, 60, 5000)];

    expect(getKmDone(...runs, createRun(1, 59, 10_000))).toBe(10);
  });

  test('count two runs in place of a shorter workout that spans both', () => {
    const runs = [createRun(0, 25, 4000), createRun(30, 60, 5000)];

    expect(getKmDone(...runs, createRun(10, 50, 7000))).toBe(9);
  });

  test('never lower the total', () => {
    const runArbitrary = fc
      .tuple(fc.nat(200), fc.integer({ min: 1, max: 60 }), fc.nat(15_000))
      .map(([start, duration, distanceM]) => createRun(start, start + duration, distanceM));

    fc.assert(
      fc.property(fc.array(runArbitrary), runArbitrary, (runs, addedRun) => {
        expect(getKmDone(...runs, addedRun)).toBeGreaterThanOrEqual(getKmDone(...runs));
      }),
      { seed: 1 },
    );
  });
});
