const { availableParallelism } = require('node:os');

// Babel is many times slower. It gets the code that has worklets, and the mocks whose exports a test replaces.
const LEFT_TO_BABEL = '/(react-native-(gesture-handler|sortables)/|SignaturePad|mocks/)';

const FLOW = { syntax: 'flow', jsx: true, all: true, enums: true, components: true };

const swc = (platform, parser) => [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser,
      transform: {
        react: { runtime: 'automatic' },
        useDefineForClassFields: false,
        optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
      },
    },
    // As under Metro, a module runs when it is first used.
    module: { lazy: { patterns: ['.'] } },
  },
];

// Tests of components (*.test.tsx) run on each phone's own code paths.
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  transform: {
    [`^(?!.*${LEFT_TO_BABEL}).*\\.tsx?$`]: swc(platform),
    [`^(?!.*${LEFT_TO_BABEL}).*\\.js$`]: swc(platform, FLOW),
  },
  // A global is slow to reach through Jest's sandbox.
  sandboxInjectedGlobals: 'Array BigInt JSON Math Number Object RegExp Set String Uint8Array'.split(' '),
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    // Metro takes this source too. In the compiled build, Babel cannot find the gestures' worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    // Jest's resolver cannot read these packages' `exports`.
    '^chrono-node/en$': require.resolve('chrono-node/en'),
    '^cborg$': '<rootDir>/node_modules/cborg/cborg.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|standard-navigation|uuid/|mrz/|cborg/)',
    '/react-native(/Libraries/Renderer/implementations|-(svg|screens)/lib/commonjs)/',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/platform/phone/__tests__/native-modules.ts'],
});

module.exports = {
  projects: [phone('ios'), phone('android')],
  maxWorkers: Math.min(4, availableParallelism()),
};
