import { vi } from 'vitest';

// Test files share a worker, so that large packages load once. Our own modules load afresh.
vi.resetModules();
vi.unstubAllEnvs();
vi.unstubAllGlobals();

vi.mock('firebase-functions/logger', () => ({ write: vi.fn() }));
