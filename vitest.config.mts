import path from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@': path.resolve('src'),
      '@contracts': path.resolve('contracts'),
      '@functions': path.resolve('functions/src'),
    },
  },
  test: {
    include: [
      '{console,contracts,functions/src,plugins,scripts}/**/*.test.ts',
      'dev/{corpus,scripts,servers}/**/*.test.ts',
      'tests/{native,rules,server}/**/*.test.ts',
    ],
    globalSetup: 'tests/server/support/global-setup.ts',
    setupFiles: 'tests/server/support/setup.ts',
    isolate: false,
    maxWorkers: '100%',
    // Each test file registers its own functions.
    onConsoleLog: (log) => !log.includes('Setting onInit callback more than once'),
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
