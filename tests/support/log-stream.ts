import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';

/** The output of the emulators and the functions during the latest test run. */
export const BACKEND_LOG_PATH = '.local/test-backend.log';

export function createLogStream() {
  mkdirSync(path.dirname(BACKEND_LOG_PATH), { recursive: true });
  return createWriteStream(BACKEND_LOG_PATH);
}
