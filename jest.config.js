const { availableParallelism } = require('node:os');

// Jest's resolver cannot read these packages' `exports`.
const entryPoints = {
  '^chrono-node/en$': require.resolve('chrono-node/en'),
  '^cborg$': '<rootDir>/node_modules/cborg/cborg.js',
};

const swc = (transform) => ['@swc/jest', { jsc: { target: 'es2022', transform } }];

// A global is slow to reach through Jest's sandbox.
const sandboxInjectedGlobals = 'Array BigInt JSON Math Number Object RegExp Set String Uint8Array'.split(' ');

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: { '\\.[jt]sx?$': swc() },
  // These two come only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!mrz/|cborg/)'],
  moduleNameMapper: entryPoints,
  sandboxInjectedGlobals,
};

// Tests of components (*.test.tsx) run on each phone's own code paths.
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  // Babel is many times slower, so it gets only the code that needs Expo's preset.
  transform: {
    '/(src/core|backend|cborg|mrz|expo-router/build)/.+\\.[jt]s$': swc({
      optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
    }),
  },
  sandboxInjectedGlobals,
  resolver: 'react-native-worklets/jest/resolver',
  // Metro takes this source too. In the compiled build, Babel cannot find the gestures' worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    ...entryPoints,
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|standard-navigation|uuid/|mrz/|cborg/)',
    '/react-native(/Libraries/Renderer/implementations|-(svg|screens)/lib/commonjs)/',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/platform/phone/__tests__/native-modules.ts'],
});

module.exports = {
  projects: [node, phone('ios'), phone('android')],
  // One more than there are cores, since a test often waits for PostgreSQL or the disk.
  maxWorkers: Math.min(4, availableParallelism() + 1),
  testTimeout: 60_000,
};
