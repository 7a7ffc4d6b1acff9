import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

// Vitest runs the tests that need only Node. Jest runs those on the simulated phone.
export default defineConfig({
  test: {
    include: ['{core,server,dev,test}/**/*.test.ts'],
    // The default leaves one of two cores idle. The cap bounds the database connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
