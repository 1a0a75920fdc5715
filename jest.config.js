const { availableParallelism } = require('node:os');

// Jest's resolver cannot read these packages' `exports`.
const entryPoints = {
  '^chrono-node/en$': require.resolve('chrono-node/en'),
  '^cborg$': '<rootDir>/node_modules/cborg/cborg.js',
};

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These two come only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!mrz/|cborg/)'],
  moduleNameMapper: entryPoints,
  // Hashing reads it constantly, and a global is slow to reach through Jest's sandbox.
  sandboxInjectedGlobals: ['Math'],
};

// Tests of components (*.test.tsx) run on each phone's own code paths.
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  // Metro takes this source too. In the compiled build, Babel cannot find the gestures' worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    ...entryPoints,
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|standard-navigation|@shopify/flash-list|uuid/|mrz/|cborg/)',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/platform/phone/__tests__/native-modules.ts'],
});

module.exports = {
  projects: [node, phone('ios'), phone('android')],
  // The default leaves a core idle, which is half of a small machine.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 60_000,
};
