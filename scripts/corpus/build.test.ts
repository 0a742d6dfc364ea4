import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { buildCorpus, buildProductionCorpus } from './build';
import { formatHadithNumbers } from './hadith-numbers';
import { PRODUCTION_MANIFEST } from './manifest';

let sourceDirectory;
let outputPath;

beforeEach(() => {
  sourceDirectory = mkdtempSync(path.join(tmpdir(), 'corpus-build-'));
  outputPath = path.join(sourceDirectory, 'corpus.sqlite');
  return () => rmSync(sourceDirectory, { recursive: true });
});

function writePlainTextFile(content) {
  mkdirSync(path.join(sourceDirectory, 'tanzil'));
  writeFileSync(path.join(sourceDirectory, 'tanzil/simple-clean.json'), content);
}

describe('buildCorpus', () => {
  it('names a missing file', () => {
    expect(() => buildCorpus(PRODUCTION_MANIFEST, sourceDirectory, outputPath)).toThrow(
      /tanzil.simple-clean\.json.*ENOENT/,
    );
  });

  it.each([
    ['is not JSON', '{"1": ['],
    ['has a verse without text', '{"1": [{"chapter": 1, "verse": 1}]}'],
    ['lacks verses', '{"1": [{"chapter": 1, "verse": 1, "text": "a"}]}'],
  ])('names a file that %s', (_description, content) => {
    writePlainTextFile(content);

    expect(() => buildCorpus(PRODUCTION_MANIFEST, sourceDirectory, outputPath)).toThrow(
      /Cannot import .*simple-clean\.json/,
    );
  });
});

describe('buildProductionCorpus', () => {
  it('refuses a directory that does not match the manifest', () => {
    writePlainTextFile('{}');

    expect(() => buildProductionCorpus(outputPath, sourceDirectory)).toThrow('does not match');
  });
});

describe('formatHadithNumbers', () => {
  it('lists the numbers of each collection', () => {
    const bibliography = 'صحيح البخاري (2/ 3) (40)، (1/ 2) (30).\nصحيح مسلم (4/ 5) (60).';

    expect(formatHadithNumbers(bibliography, 'متفق عليه', 'en')).toBe('Bukhari 30, 40; Muslim 60');
  });

  it('omits a collection that does not record the hadith', () => {
    expect(formatHadithNumbers('صحيح البخاري (1/ 2) (30).', 'رواه مسلم', 'en')).toBe('');
  });

  it('omits the numbers of another work on the same line', () => {
    expect(formatHadithNumbers('صحيح مسلم (4/ 5) (60)، شرح (1/ 2) (30).', 'رواه مسلم', 'ar')).toBe(
      'مسلم 60',
    );
  });
});
