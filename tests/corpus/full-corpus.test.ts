import { readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { UI_LANGUAGES } from '@contracts/languages';
import { sourceDetailsSchema, sourceSchema } from '@contracts/sources';
import { getNormalizedWords } from '@contracts/text-normalization';
import { openCorpus } from '@functions/corpus/corpus';
import { ENTRY_TOPICS } from '@functions/retrieval/topics';

import { findMismatchedFiles, PRODUCTION_MANIFEST } from '../../scripts/corpus/manifest';

const sourceDirectory = process.env.CORPUS_SOURCE_DIRECTORY;
const corpus = openCorpus(process.env.CORPUS_PATH);
const entryIds = corpus.entrySearchIndex.sourceIds;

function listEntries(kind) {
  return entryIds.filter((id) => id.startsWith(kind)).map((id) => corpus.getSource(id, 'en'));
}

describe('sources', () => {
  it('match the manifest', () => {
    expect(findMismatchedFiles(PRODUCTION_MANIFEST, sourceDirectory)).toEqual([]);
  });

  it.each([
    ['hadith', 3_580],
    ['fiqh', 268],
    ['term', 36],
  ])('of kind %s number %i', (kind, entryCount) => {
    expect(listEntries(kind)).toHaveLength(entryCount);
  });

  it('have IDs that a citation tag can hold', () => {
    expect(entryIds.filter((id) => !/^[a-z]+:[a-z0-9_.:-]+$/.test(id))).toEqual([]);
  });

  it.each(UI_LANGUAGES)('satisfy the contracts in %s', (language) => {
    const invalidIds = entryIds.filter(
      (id) =>
        !sourceSchema.safeParse(corpus.getSource(id, language)).success ||
        !sourceDetailsSchema.safeParse(corpus.getSourceDetails(id, language)).success,
    );

    expect(invalidIds).toEqual([]);
  });

  it('include every key entry of a topic', () => {
    expect(entryIds).toEqual(
      expect.arrayContaining(ENTRY_TOPICS.flatMap((topic) => topic.sourceIds)),
    );
  });
});

describe('verses', () => {
  it('start with the basmala only in 1:1', () => {
    const verses = corpus
      .listVerses()
      .filter(({ plainArabic }) => plainArabic.startsWith('بسم الله'));

    expect(verses).toMatchObject([{ surahNumber: 1, verseNumber: 1 }]);
  });

  it('normalize to the keyboard spelling in over 99% of their words', () => {
    const matches = corpus.listVerses().flatMap(({ arabic, plainArabic }) => {
      const plainWords = getNormalizedWords(plainArabic);
      return getNormalizedWords(arabic).map((word) => plainWords.includes(word));
    });

    expect(matches.filter(Boolean).length / matches.length).toBeGreaterThan(0.99);
  });

  it('keep a translation unaltered', () => {
    const filePath = path.join(sourceDirectory, 'quranenc/urdu_junagarhi.json');
    const expectedVerses = Object.values(JSON.parse(readFileSync(filePath, 'utf8'))).flat();

    const texts = corpus.verseSearchIndex.sourceIds.map(
      (id) => corpus.getSource(id, 'ur').translation.text,
    );

    expect(texts).toEqual(expectedVerses.map(({ text }) => text));
  });

  it('credit a translation with its title, version and publisher', () => {
    expect(corpus.getSource('quran:2:255', 'en').attribution).toMatch(
      /Rowwad.*v1\.0\.19.*QuranEnc\.com/,
    );
  });

  it.each([
    ['quran:5:1', 'Zakaria'],
    ['quran:5:2', 'Rowwad'],
  ])('take the Bengali of %s from %s', (sourceId, translator) => {
    expect(corpus.getSource(sourceId, 'bn').attribution).toContain(translator);
  });

  it('have their footnotes, without HTML', () => {
    expect(corpus.getSourceDetails('quran:5:1', 'bn').footnotes.text).toMatch(/^[^<]*\[১\][^<]*$/);
  });

  it.each([
    ['tr', 'tr'],
    ['de', 'ar'],
  ])('have a tafsir for %s in %s', (language, expectedLanguage) => {
    expect(corpus.getSourceDetails('quran:2:255', language).commentary.language).toBe(
      expectedLanguage,
    );
  });
});

describe('hadith', () => {
  it.each(['hadith:65065', 'hadith:10877'])('exclude %s, which is weak', (sourceId) => {
    expect(corpus.getSource(sourceId, 'ar')).toBeNull();
  });

  it.each([
    ['hadith:4560', /Bukhari 1\b.*Muslim 1907/],
    ['hadith:4563', /Muslim 8$/],
    ['hadith:5437', /Bukhari 6018/],
  ])('show the collection numbers of %s', (sourceId, expectedReference) => {
    expect(corpus.getSource(sourceId, 'en').reference).toMatch(expectedReference);
  });

  it('have an explanation in the language of the translation', () => {
    expect(corpus.getSourceDetails('hadith:4560', 'de').commentary.language).toBe('de');
  });
});

describe('supplications', () => {
  it('exclude those without a source', () => {
    expect(listEntries('dua').map(({ title }) => title)).not.toContain('Takbir');
  });
});

describe('fiqh questions', () => {
  it('exclude the one draft position', () => {
    const schools = listEntries('fiqh').flatMap(({ positions }) =>
      positions.flatMap((position) => position.schools),
    );

    expect(schools).toHaveLength(4 * 268 - 1);
  });

  it('cite a work and a page for every position', () => {
    const references = listEntries('fiqh').flatMap(
      ({ id }) => corpus.getSourceDetails(id, 'en').schoolReferences,
    );

    expect(references.filter(({ works }) => !works[0]?.page)).toEqual([]);
  });
});
