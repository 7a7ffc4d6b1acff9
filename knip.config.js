module.exports = {
  workspaces: {
    '.': {
      entry: ['bench/*/index.ts', 'test/**/*.test.{ts,tsx}'],
      project: ['bench/**', 'test/**'],
      // Jest's configuration refers to the copies that the app declares.
      ignoreDependencies: ['@expo/vector-icons', 'react-native-gesture-handler'],
    },
    core: { entry: ['src/**/*.test.ts'], includeEntryExports: true },
    server: {
      entry: [
        'src/index.ts',
        'src/races/gpxProcess.cjs',
        'src/ranking/assets/live.js',
        'src/**/*.test.ts',
      ],
      includeEntryExports: true,
    },
    mobile: {
      entry: ['**/*.test.{ts,tsx}', 'test/{jest,__mocks__}/**', 'test/serverHost/index.mts'],
      // The simulated phone must mock React's own copy.
      ignoreDependencies: ['scheduler'],
    },
    dev: {
      entry: ['*/index.ts'],
      // The dev entry runs inside the development build of `mobile`, which has the native modules.
      ignoreDependencies: ['expo-system-ui'],
    },
  },
};
