import { existsSync, mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { LOOPBACK_HOST, PORTS } from '../addresses';
import { prepareBackend } from './backend';
import { seedModerator } from './development-console';
import { findLanAddress, forwardPorts } from './lan-access';
import { applyEmulatorEnvironment, OFFLINE_ENVIRONMENT } from './offline-environment';
import { type ServerProcess, startProcesses } from './processes';
import { ensureCorpus } from '../corpus/ensure-corpus';
import { readProviderModels } from '../functions/provider-models';

const DATA_DIRECTORY = '.local/emulator-data';

function createMetroProcess(host: string): ServerProcess {
  return {
    name: 'metro',
    command: `expo start dev --go --port ${PORTS.metro} --host ${host === LOOPBACK_HOST ? 'localhost' : 'lan'}`,
    env: {
      ...OFFLINE_ENVIRONMENT,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    ports: [PORTS.metro],
  };
}

async function startDevelopment(): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = lan ? findLanAddress() : LOOPBACK_HOST;
  if (existsSync('.env')) process.loadEnvFile();
  applyEmulatorEnvironment();
  const answerModel = readProviderModels(process.env)?.answer;

  console.log('Preparing the corpus and the functions…');
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const backend = await prepareBackend({
    functionsEnvironment: { CORPUS_PATH: await ensureCorpus() },
    dataDirectory: DATA_DIRECTORY,
  });
  const processes = await startProcesses([...backend, createMetroProcess(host)], process.stdout);
  try {
    if (lan) forwardPorts(host, [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.fakeServices]);
    console.log(`
Tabayyun is running. Ctrl-C stops it and saves its data.

  Browser preview: http://localhost:${PORTS.metro}
  Expo Go: exp://${host}:${PORTS.metro}
  Answers: ${answerModel ? `${answerModel.provider}, ${answerModel.modelId}` : 'the development model'}
  ${await seedModerator()}
`);
    await processes.exit;
  } finally {
    await processes.stop();
  }
}

startDevelopment().then(
  () => process.exit(),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
