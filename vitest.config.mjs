import { availableParallelism } from 'node:os';

import { defaultExclude, defineConfig } from 'vitest/config';

/** These call `vi.mock`, which cannot replace a module that another file has loaded. */
const MOCKING = ['src/core/store/entries/reread.test.ts', 'src/platform/phone/__tests__/sqlite.test.ts'];

// The tests that need only Node. Those of components are Jest's.
export default defineConfig({
  test: {
    globals: true,
    // One more than there are cores, since a test often waits for PostgreSQL or the disk.
    maxWorkers: Math.min(4, availableParallelism() + 1),
    execArgv: ['--max-semi-space-size=64'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        // Files share a process, so each module is loaded and compiled once.
        test: {
          name: 'node',
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, ...MOCKING],
          isolate: false,
        },
      },
      { extends: true, test: { name: 'mocking', include: MOCKING } },
    ],
  },
});
