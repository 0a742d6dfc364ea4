import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { importFiqh } from './import-fiqh';
import { importHadith } from './import-hadith';
import { importQuran, QURAN_EDITION } from './import-quran';
import { importSupplications } from './import-supplications';
import { importTafsir } from './import-tafsir';
import { importTerms } from './import-terms';
import { importTranslations } from './import-translations';
import type { ImportedData } from './imported-data';
import {
  findMismatchedFiles,
  getFullSourceDirectory,
  type Manifest,
  PRODUCTION_MANIFEST,
} from './manifest';
import { openSourceFiles, type SourceFiles } from './source-files';
import { writeDatabase } from './write-database';

function importSources(manifest: Manifest, sourceDirectory: string): ImportedData {
  const openFiles = (directory: string): SourceFiles =>
    openSourceFiles(manifest, sourceDirectory, directory);
  const verses = importQuran(openFiles('tanzil'));
  const verseEditions = [
    ...importTranslations(openFiles('quranenc')),
    ...importTafsir(openFiles('tafsir')),
  ];
  const collections = [
    importHadith(openFiles('hadeethenc')),
    importSupplications(openFiles('supplications')),
    importFiqh(openFiles('fiqh')),
  ];
  return {
    verses,
    verseEditions,
    entries: [...collections.flatMap(({ entries }) => entries), ...importTerms(openFiles('fiqh'))],
    editions: [
      QURAN_EDITION,
      ...verseEditions.map(({ edition }) => edition),
      ...collections.flatMap(({ editions }) => editions),
    ],
  };
}

/** Replaces `outputPath` atomically, so that a reader or a concurrent build never sees a partial file. */
export function buildCorpus(manifest: Manifest, sourceDirectory: string, outputPath: string): void {
  const data = importSources(manifest, sourceDirectory);
  const temporaryPath = `${outputPath}.${randomUUID()}.tmp`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  try {
    writeDatabase(data, temporaryPath);
    renameSync(temporaryPath, outputPath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}

/** Builds the corpus of a release, and only from exactly the files of the manifest. */
export function buildProductionCorpus(
  outputPath: string,
  sourceDirectory: string = getFullSourceDirectory(),
): void {
  const [firstFile, ...otherFiles] = findMismatchedFiles(PRODUCTION_MANIFEST, sourceDirectory);
  if (firstFile) {
    throw new Error(
      `${sourceDirectory} does not match scripts/corpus/manifest.json: ${firstFile.relativePath} and ${otherFiles.length} other files are missing or altered. Run "npm run corpus:download".`,
    );
  }
  buildCorpus(PRODUCTION_MANIFEST, sourceDirectory, outputPath);
}
