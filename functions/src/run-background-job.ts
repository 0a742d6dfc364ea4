import { logError } from './log-error';

/** The runtime logs the message of a rejection, so a failure of `job` is rethrown without its own. */
export async function runBackgroundJob(name: string, job: () => Promise<void>): Promise<void> {
  await job().catch((error: unknown) => {
    logError(`${name} failed`, error);
    throw new Error(`${name} failed`);
  });
}
