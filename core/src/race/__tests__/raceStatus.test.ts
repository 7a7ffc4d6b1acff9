import { expect, test } from 'vitest';

import { getRaceStatus } from '../raceStatus';

const race = {
  startWindowFrom: '2027-03-06T09:00:00Z',
  startWindowTo: '2027-03-06T10:00:00Z',
  publishedAt: '2027-03-01T00:00:00Z',
  closedAt: null,
};

test.each([
  ['2027-03-06T08:59:59Z', 'published'],
  ['2027-03-06T09:00:00Z', 'live'],
  ['2027-03-08T09:59:59Z', 'live'],
  ['2027-03-08T10:00:00Z', 'closed'],
])('at %s a published race is %s', (now, expectedStatus) => {
  expect(getRaceStatus(race, Date.parse(now))).toBe(expectedStatus);
});
