import { ensureDevelopmentCorpus } from '../../../dev/corpus/ensure-corpus';
import { createEmulatorProcess } from '../../../dev/scripts/backend';
import { startProcesses } from '../../../dev/scripts/processes';
import { createLogStream } from '../../support/log-stream';

export default async function startEmulators() {
  const [emulators, corpusPath] = await Promise.all([
    startProcesses([createEmulatorProcess(['auth', 'firestore'])], createLogStream()),
    ensureDevelopmentCorpus(),
  ]);
  process.env.CORPUS_PATH = corpusPath;
  return emulators.stop;
}
