import { expect, test } from 'vitest';

import { addCalendarDays, getLocalDate, isValidTimeZone } from '../plainDate';

test.each([
  ['2027-03-06T11:00:00Z', 'Pacific/Auckland', '2027-03-07'],
  ['2027-03-14T07:30:00Z', 'America/Los_Angeles', '2027-03-13'],
  ['2027-03-15T07:30:00Z', 'America/Los_Angeles', '2027-03-15'],
])('%s in %s is on %s', (timestamp, timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse(timestamp), timeZone)).toBe(expectedDate);
});

test('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each(['Mars/Olympus', '+02:00', ''])('refuses "%s" as a time zone', (timeZone) => {
  expect(isValidTimeZone(timeZone)).toBe(false);
});
