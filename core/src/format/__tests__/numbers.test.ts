import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createNumberTextSchema, numberTextSchema } from '../numbers';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 1, 5 ', 1.5],
  [',5', 0.5],
  ['2,', 2],
  ['0,250', 0.25],
  ['1 000', 1000],
  ['1\u202f000,5', 1000.5],
  ['５０', 50],
])('reads %j as %d', (text, expected) => {
  expect(numberTextSchema.parse(text)).toBe(expected);
});

test.each(['', ' ', ',', 'ten', '5 km', '1 5', '1,2,3', '1,000.5', '-1', '1e3', '0x10'])(
  'reads %j as NaN',
  (text) => {
    expect(numberTextSchema.parse(text)).toBeNaN();
  },
);

test.each([
  ['1,000', '1,000 can be read in two ways. Enter 1000 or 1'],
  ['2.500', '2.500 can be read in two ways. Enter 2500 or 2.5'],
  ['42,195', '42,195 can be read in two ways. Enter 42195 or 42.1950'],
])('refuses %j and offers both readings', (text, expectedMessage) => {
  expect(numberTextSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
});

test('reads three decimals as a fraction when thousands would exceed the maximum', () => {
  const property = fc.property(fc.integer({ min: 1, max: 400_000 }), (distanceM) => {
    expect(createNumberTextSchema(400).parse(String(distanceM / 1000))).toBe(distanceM / 1000);
  });

  fc.assert(property, { seed: 1 });
});
