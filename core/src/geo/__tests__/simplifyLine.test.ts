import { expect, test } from 'vitest';

import { createLine } from '../../../test/geometry';
import { simplifyLine } from '../simplifyLine';

test('keeps the ends and the corner of a line', () => {
  const line = createLine([0, 0], [0, 50], [0, 100], [50, 100], [100, 100]);

  expect(simplifyLine(line, 3)).toEqual([line[0], line[2], line[4]]);
});

test('simplifies a zigzag of 86,400 points without exhausting the call stack', () => {
  const line = Array.from({ length: 86_400 }, (_, index) => [(index % 2) * 3e-5, index * 4e-5]);

  expect(simplifyLine(line, 1000).length).toBeLessThanOrEqual(1000);
});
