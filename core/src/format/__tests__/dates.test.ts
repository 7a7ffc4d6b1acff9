import { afterEach, expect, test, vi } from 'vitest';

import { formatDateTime, formatPlainDate, formatStartWindow } from '../dates';

const START_WINDOW = {
  startWindowFrom: '2027-03-06T07:30:00Z',
  startWindowTo: '2027-03-06T08:30:00Z',
};

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Pacific/Auckland', 'Sun 7 Mar 2027, 03:00'],
  ['America/Los_Angeles', 'Sat 6 Mar 2027, 06:00'],
])('formats a timestamp in the local time of %s', (timeZone, expected) => {
  vi.stubEnv('TZ', timeZone);

  expect(formatDateTime('2027-03-06T14:00:00Z')).toBe(expected);
});

test.each(['Pacific/Auckland', 'America/Los_Angeles'])('keeps a plain date in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);

  expect(formatPlainDate('1990-06-01')).toBe('Fri 1 Jun 1990');
});

test('gives the date once for a window within one local day', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');

  expect(formatStartWindow(START_WINDOW)).toBe('Sat 6 Mar 2027, 20:30–21:30');
});

test('gives both dates for a window that crosses local midnight', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');

  expect(formatStartWindow(START_WINDOW)).toBe('Fri 5 Mar 2027, 23:30 – Sat 6 Mar 2027, 00:30');
});
