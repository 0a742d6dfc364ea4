import { ensureCorpus } from '../../dev/corpus/ensure-corpus';

export default async function buildFullCorpus() {
  if (!process.env.CORPUS_SOURCE_DIRECTORY)
    throw new Error('Set CORPUS_SOURCE_DIRECTORY to the output directory of corpus:download');
  process.env.CORPUS_PATH = await ensureCorpus();
}
