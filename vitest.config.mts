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
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
