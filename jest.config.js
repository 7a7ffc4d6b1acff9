const { availableParallelism } = require('node:os');

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Otherwise jest-expo installs a `fetch` that resolves and sends nothing.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const SOURCE_PATTERN = '\\.[jt]sx?$';

const ALL_TESTS = ['<rootDir>/mobile/**/*.test.{ts,tsx}', '<rootDir>/test/acceptance/*.test.tsx'];

/** The code that behaves differently on the two platforms. */
const PLATFORM_TESTS = [
  '<rootDir>/mobile/src/native/**/*.test.{ts,tsx}',
  '<rootDir>/mobile/src/services/{account,tracking,upload}/**/*.test.{ts,tsx}',
  '<rootDir>/mobile/src/screens/run/**/*.test.{ts,tsx}',
  '<rootDir>/test/acceptance/{02,10}-*.test.tsx',
];

function createProject({ watchPlugins, ...preset }, testMatch) {
  const [transformer, { caller }] = preset.transform[SOURCE_PATTERN];
  return {
    ...preset,
    testMatch,
    roots: ['<rootDir>/mobile', '<rootDir>/test'],
    testEnvironment: '<rootDir>/mobile/test/jest/environment.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/mobile/test/jest/setup.ts'],
    // The renderer is plain JavaScript, and a fifth of all the code that Babel would compile.
    transformIgnorePatterns: [...preset.transformIgnorePatterns, '/Renderer/implementations/'],
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: [
        transformer,
        { presets: ['babel-preset-expo'], caller: { ...caller, engine: 'hermes' } },
      ],
    },
  };
}

// Jest runs the tests on the simulated phone. Vitest runs those that need only Node.
module.exports = {
  projects: [
    createProject(getAndroidPreset(), ALL_TESTS),
    createProject(getIOSPreset(), PLATFORM_TESTS),
  ],
  globalSetup: '<rootDir>/mobile/test/jest/globalSetup.js',
  globalTeardown: '<rootDir>/mobile/test/jest/globalTeardown.js',
  // The default leaves one of two cores idle. The cap bounds the database connections.
  maxWorkers: Math.min(availableParallelism(), 8),
  // The first test that renders a screen also compiles it.
  testTimeout: 180_000,
};
