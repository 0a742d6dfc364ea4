import path from 'node:path';

import firebaseConfig from '../firebase.json';
import { buildProductionCorpus } from './corpus/build';
import { stageFunctions } from './stage-functions';

async function buildFunctions(outputDirectory: string): Promise<void> {
  await stageFunctions(outputDirectory);
  buildProductionCorpus(path.join(outputDirectory, 'corpus.sqlite'));
  console.log(`The functions package is in ${outputDirectory}`);
}

void buildFunctions(firebaseConfig.functions.source);
