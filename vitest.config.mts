import { defineConfig } from 'vitest/config';

// Vitest runs the tests that need only Node. Jest runs those on the simulated phone.
export default defineConfig({
  test: {
    include: ['{core,server,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
