import { defineConfig } from 'vitest/config';

import projectConfig from '../../vitest.config.mts';

/** Checks the full corpus in CORPUS_SOURCE_DIRECTORY. The retrieval tests hold for both corpora. */
export default defineConfig({
  resolve: projectConfig.resolve,
  test: {
    include: ['tests/corpus/*.test.ts', 'functions/src/retrieval/retrieve-passages.test.ts'],
    globalSetup: 'tests/corpus/global-setup.ts',
    testTimeout: 120_000,
  },
});
