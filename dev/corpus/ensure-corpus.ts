import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeDevelopmentSources } from './write-development-sources';
import { buildCorpus } from '../../scripts/corpus/build';
import {
  computeDigest,
  listManifestFiles,
  PRODUCTION_MANIFEST,
} from '../../scripts/corpus/manifest';

const OUTPUT_DIRECTORY = '.local/corpus';

/** The code and the pinned packages that decide a corpus's content. */
const BUILD_INPUT_PATHS = [
  'package.json',
  'scripts/corpus',
  'dev/corpus',
  'contracts/text-normalization.ts',
  'functions/src/corpus/search-index.ts',
  'functions/src/retrieval/arabic-morphology.ts',
  'functions/src/retrieval/glossary',
  'functions/src/retrieval/search-terms.ts',
  'functions/src/retrieval/stemming.ts',
  'functions/src/retrieval/verse-references.ts',
];

function readInputs(inputPath: string): string[] {
  if (statSync(inputPath).isFile()) return [readFileSync(inputPath, 'utf8')];
  return readdirSync(inputPath)
    .filter((name) => !name.endsWith('.test.ts'))
    .flatMap((name) => readInputs(path.join(inputPath, name)));
}

function computeFingerprint(sourcePaths: string[]): string {
  const inputs = BUILD_INPUT_PATHS.flatMap(readInputs);
  const sourceStates = sourcePaths.map((filePath) => {
    const stats = statSync(filePath, { throwIfNoEntry: false });
    return `${filePath} ${stats?.size} ${stats?.mtimeMs}`;
  });
  return computeDigest([...inputs, ...sourceStates].join('\n'));
}

function buildIfStale(
  name: string,
  sourcePaths: string[],
  writeCorpus: (corpusPath: string) => void,
): string {
  const corpusPath = path.resolve(OUTPUT_DIRECTORY, `${name}.sqlite`);
  const fingerprintPath = `${corpusPath}.fingerprint`;
  const fingerprint = computeFingerprint(sourcePaths);
  const isCurrent =
    [corpusPath, fingerprintPath].every(existsSync) &&
    readFileSync(fingerprintPath, 'utf8') === fingerprint;
  if (!isCurrent) {
    // Standard output belongs to the caller: eval:predict prints only its rows there.
    console.error(`Building the ${name} corpus`);
    writeCorpus(corpusPath);
    writeFileSync(fingerprintPath, fingerprint);
  }
  return corpusPath;
}

/** Builds the development corpus if stale, and returns its path. */
export async function ensureDevelopmentCorpus(): Promise<string> {
  return buildIfStale('development', [], (corpusPath) => {
    const sourceDirectory = mkdtempSync(path.join(tmpdir(), 'tabayyun-sources-'));
    try {
      buildCorpus(writeDevelopmentSources(sourceDirectory), sourceDirectory, corpusPath);
    } finally {
      rmSync(sourceDirectory, { recursive: true });
    }
  });
}

/** Builds the corpus that `CORPUS_SOURCE_DIRECTORY` selects (default: development) if stale, and returns its path. */
export async function ensureCorpus(): Promise<string> {
  const sourceDirectory = process.env.CORPUS_SOURCE_DIRECTORY;
  if (!sourceDirectory) return ensureDevelopmentCorpus();
  const sourcePaths = listManifestFiles(PRODUCTION_MANIFEST).map(({ relativePath }) =>
    path.resolve(sourceDirectory, relativePath),
  );
  return buildIfStale('full', sourcePaths, (corpusPath) =>
    buildCorpus(PRODUCTION_MANIFEST, sourceDirectory, corpusPath),
  );
}
