import { expect, test } from 'vitest';

import { rankAthletes } from '../ranking';

const CHECKPOINTS = [0, 1000, 2000, 2500].map((distanceFromStartM) => ({ distanceFromStartM }));

function createAthlete(bib, rankedElapsedMs, status = 'started') {
  return { bib, name: 'Ada', categoryLabel: 'Open', status, rankedElapsedMs, pausedSeconds: 0 };
}

function getStandings(...athletes) {
  return rankAthletes(athletes, CHECKPOINTS).map(({ position, bib }) => ({ position, bib }));
}

test('ranks a later checkpoint above a shorter time', () => {
  const standings = getStandings(
    createAthlete(1, [0, 200_000]),
    createAthlete(2, [0, 300_000, 600_000]),
  );

  expect(standings).toEqual([
    { position: 1, bib: 2 },
    { position: 2, bib: 1 },
  ]);
});

test('ranks on milliseconds within the same official second', () => {
  const standings = getStandings(createAthlete(1, [0, 200_002]), createAthlete(2, [0, 200_001]));

  expect(standings).toEqual([
    { position: 1, bib: 2 },
    { position: 2, bib: 1 },
  ]);
});

test('gives an exact tie one position and skips the next', () => {
  const standings = getStandings(
    createAthlete(3, [0, 200_000]),
    createAthlete(2, [0, 200_000]),
    createAthlete(1, [0, 210_000]),
  );

  expect(standings).toEqual([
    { position: 1, bib: 2 },
    { position: 1, bib: 3 },
    { position: 3, bib: 1 },
  ]);
});

test('lists non-starters, DNF and DQ last and without a position', () => {
  const standings = getStandings(
    createAthlete(1, [0, 100_000, 200_000, 250_000], 'dq'),
    createAthlete(2, [0, 100_000], 'dnf'),
    createAthlete(3, [], 'registered'),
    createAthlete(4, [0]),
  );

  expect(standings).toEqual([
    { position: 1, bib: 4 },
    { position: null, bib: 3 },
    { position: null, bib: 2 },
    { position: null, bib: 1 },
  ]);
});

test('leaves out a withdrawn athlete', () => {
  expect(getStandings(createAthlete(1, [0, 100_000], 'withdrawn'))).toEqual([]);
});

test('rounds the official time up', () => {
  const [entry] = rankAthletes([createAthlete(1, [0, 200_001])], CHECKPOINTS);

  expect(entry.elapsedSeconds).toBe(201);
});

test('takes the pace from the course distance', () => {
  const [entry] = rankAthletes(
    [createAthlete(1, [0, 310_000, 620_000, 750_000], 'finished')],
    CHECKPOINTS,
  );

  expect(entry.paceSecPerKm).toBe(300);
});

test('gives no checkpoint, time or pace before the first passage', () => {
  const [entry] = rankAthletes([createAthlete(1, [])], CHECKPOINTS);

  expect(entry).toMatchObject({
    lastCheckpointOrder: null,
    elapsedSeconds: null,
    paceSecPerKm: null,
  });
});
