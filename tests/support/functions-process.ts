import { fork } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';

import type { ChatTimeouts } from '@functions/chat/chat-limits';

import type { InProcessBackend } from './in-process-backend';
import { bundleFunctions } from '../../scripts/bundle-functions';

const BUNDLE_DIRECTORY = '.local/functions-process';

export function buildFunctionsProcess() {
  return bundleFunctions('tests/support/functions-process-entry.ts', BUNDLE_DIRECTORY);
}

/** Starts one instance of the bundled functions as a child process, on the data and fakes of `backend`. */
export async function startFunctionsProcess(
  { projectId, fakeServicesUrl, dependencies }: InProcessBackend,
  chatTimeouts: ChatTimeouts = dependencies.chatTimeouts,
) {
  const options = { projectId, fakeServicesUrl, corpusPath: dependencies.corpusPath, chatTimeouts };
  const child = fork(`${BUNDLE_DIRECTORY}/functions-process-entry.mjs`, [JSON.stringify(options)], {
    execArgv: [],
    stdio: ['ignore', 'ignore', openSync(`${BUNDLE_DIRECTORY}/errors.log`, 'a'), 'ipc'],
  });
  const [functionsBaseUrl] = await once(child, 'message');
  return {
    functionsBaseUrl: functionsBaseUrl as string,
    async readPeakMemoryMb(): Promise<number> {
      child.send('memory');
      return (await once(child, 'message'))[0];
    },
    async kill() {
      child.kill('SIGKILL');
      await once(child, 'exit');
    },
  };
}
