import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { createPlainTextFiles, createTranslationFiles } from './quran-files';
import { createFiqhFiles, createHadithFiles, createSupplicationFiles } from './sample-files';
import { computeDigest, type Manifest } from '../../scripts/corpus/manifest';

const SAMPLE_CREDIT = 'Development sample, model-written translation';

const SOURCES = [
  { directory: 'tanzil', createFiles: createPlainTextFiles },
  { directory: 'quranenc', createFiles: createTranslationFiles, credit: 'Development corpus' },
  { directory: 'hadeethenc', createFiles: createHadithFiles, credit: SAMPLE_CREDIT },
  { directory: 'supplications', createFiles: createSupplicationFiles, credit: SAMPLE_CREDIT },
  { directory: 'fiqh', createFiles: createFiqhFiles, credit: SAMPLE_CREDIT },
];

/** Returns the file's digest. */
function writeJsonFile(filePath: string, value: object): string {
  const json = JSON.stringify(value);
  const content = filePath.endsWith('.gz') ? gzipSync(json) : json;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  return computeDigest(content);
}

/** Writes a source directory in the layout of the full corpus, and returns its manifest. */
export function writeDevelopmentSources(outputDirectory: string): Manifest {
  return SOURCES.map(({ directory, createFiles, credit }) => {
    const digests = Object.entries(createFiles()).map(([fileName, value]) => [
      fileName,
      writeJsonFile(path.join(outputDirectory, directory, fileName), value),
    ]);
    return { directory, credit, baseUrl: '', files: Object.fromEntries(digests) };
  });
}
