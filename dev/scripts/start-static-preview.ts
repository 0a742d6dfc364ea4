/** Serves the exported browser preview with a fresh backend, for the browser tests. Its port opens last. */
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { LOOPBACK_HOST, PORTS } from '../addresses';
import { prepareBackend } from './backend';
import { OFFLINE_ENVIRONMENT } from './offline-environment';
import { startProcesses } from './processes';
import { ensureDevelopmentCorpus } from '../corpus/ensure-corpus';

const OUTPUT_DIRECTORY = path.resolve('dev/dist');

async function startStaticPreview(): Promise<void> {
  const [corpusPath] = await Promise.all([
    ensureDevelopmentCorpus(),
    promisify(execFile)('expo', ['export', '--platform', 'web'], {
      cwd: 'dev',
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    }),
  ]);
  const backendProcesses = await prepareBackend({
    functionsEnvironment: { CORPUS_PATH: corpusPath, AI_API_KEY: '' },
  });
  const backend = await startProcesses(backendProcesses, process.stdout);

  express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(PORTS.staticPreview, LOOPBACK_HOST);
  await backend.exit;
  process.exit();
}

void startStaticPreview();
