import { expect, test } from 'vitest';

import { findCategory } from '../category';

const CATEGORIES = [
  { label: '18–29', sex: null, minAge: 18, maxAge: 29 },
  { label: '30–39', sex: null, minAge: 30, maxAge: 39 },
  { label: 'F 30–39', sex: 'F', minAge: 30, maxAge: 39 },
];

function findLabel({
  birthDate,
  sex = 'M',
  startWindowFrom = '2030-05-01T09:00:00Z',
  timeZone = 'UTC',
}) {
  return findCategory(CATEGORIES, { birthDate, sex }, { startWindowFrom, timeZone })?.label ?? null;
}

test('counts a birthday on race day', () => {
  expect(findLabel({ birthDate: '2000-05-01' })).toBe('30–39');
});

test('does not count a birthday on the day after the race', () => {
  expect(findLabel({ birthDate: '2000-05-02' })).toBe('18–29');
});

test.each([
  ['Pacific/Auckland', '30–39'],
  ['America/Los_Angeles', '18–29'],
])('takes race day from the date in %s', (timeZone, expectedLabel) => {
  const startWindowFrom = '2030-04-30T21:00:00Z';

  expect(findLabel({ birthDate: '2000-05-01', startWindowFrom, timeZone })).toBe(expectedLabel);
});

test('moves a 29 February birthday to 1 March in a common year', () => {
  const birthDate = '2000-02-29';

  expect(findLabel({ birthDate, startWindowFrom: '2030-02-28T09:00:00Z' })).toBe('18–29');
  expect(findLabel({ birthDate, startWindowFrom: '2030-03-01T09:00:00Z' })).toBe('30–39');
});

test("prefers a bracket for the runner's sex to a mixed one", () => {
  expect(findLabel({ birthDate: '1995-01-01', sex: 'F' })).toBe('F 30–39');
});

test('returns null when no bracket matches', () => {
  expect(findLabel({ birthDate: '1990-05-01' })).toBeNull();
});
