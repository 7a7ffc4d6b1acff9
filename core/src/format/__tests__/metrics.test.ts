import { expect, test } from 'vitest';

import { formatDuration, formatKilometres } from '../metrics';

test.each([
  [0, '0:00'],
  [359.9, '5:59'],
  [3600, '1:00:00'],
  [90_061, '25:01:01'],
])('formats %s seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

test('rounds kilometres down', () => {
  expect(formatKilometres(4999)).toBe('4.99');
});
