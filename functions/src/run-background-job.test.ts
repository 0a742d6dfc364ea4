import { inspect } from 'node:util';

import { expect, it } from 'vitest';

import { runBackgroundJob } from './run-background-job';

it("rejects without the text of the job's error", async () => {
  const result = runBackgroundJob('Export', () => Promise.reject(new Error('SENTINEL')));

  await expect(result).rejects.toSatisfy((error) => !inspect(error).includes('SENTINEL'));
});
