import { afterAll, afterEach, vi } from 'vitest';

import { startInProcessBackend } from '../../support/in-process-backend';

/** Starts a backend for one test file. The clock, `dependencies` and spies are restored after each test. */
export async function startTestServer() {
  const server = await startInProcessBackend(process.env.CORPUS_PATH);
  const initialDependencies = { ...server.dependencies };
  afterEach(() => {
    vi.restoreAllMocks();
    server.clock.reset();
    server.model.requests.length = 0;
    Object.assign(server.dependencies, initialDependencies);
  });
  afterAll(server.stop);
  return server;
}
