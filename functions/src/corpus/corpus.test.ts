import { describe, expect, it } from 'vitest';

import { UI_LANGUAGES } from '@contracts/languages';

import { openCorpus } from './corpus';
import { readDisplayVerses } from '../../../scripts/corpus/import-quran';

const corpus = openCorpus(process.env.CORPUS_PATH);

describe('verses', () => {
  it('equal the display text byte for byte', () => {
    expect(corpus.listVerses().map(({ arabic }) => arabic)).toEqual(
      readDisplayVerses().map(({ text }) => text),
    );
  });

  it.each(UI_LANGUAGES.filter((language) => language !== 'ar'))(
    'are translated into %s',
    (language) => {
      expect(corpus.getSource('quran:114:6', language).translation.language).toBe(language);
    },
  );

  it('have no translation for a reader of Arabic', () => {
    expect(corpus.getSource('quran:114:6', 'ar').translation).toBeNull();
  });

  it('have the English translation for an eleventh language', () => {
    expect(corpus.getSource('quran:114:6', 'es').translation.language).toBe('en');
  });

  it('form a range', () => {
    expect(corpus.getSource('quran:2:285-286', 'en').verses).toMatchObject([
      { number: 285 },
      { number: 286 },
    ]);
  });

  it('show a grouped translation once for the range', () => {
    expect(corpus.getSource('quran:2:183-184', 'tr').translation).toEqual(
      corpus.getSource('quran:2:183', 'tr').translation,
    );
  });

  it.each([
    ['en', 'Al-Baqarah'],
    ['tr', 'Bakara'],
    ['bs', 'El-Bekare'],
    ['ar', 'البقرة'],
    ['ur', 'البقرہ'],
    ['fa', 'بقره'],
    ['bn', 'আল-বাকারা'],
  ])('name their surah in %s', (language, expectedName) => {
    expect(corpus.getSource('quran:2:1', language).surahName).toBe(expectedName);
  });
});

describe('entries', () => {
  it('fall back to English', () => {
    expect(corpus.getSource('hadith:4309', 'de').translation.language).toBe('en');
  });

  it('of the sample say that they are model-written', () => {
    const attributions = corpus.entrySearchIndex.sourceIds.map(
      (id) => corpus.getSource(id, 'en').attribution,
    );

    expect(new Set(attributions)).toEqual(
      new Set(['Development sample, model-written translation']),
    );
  });
});

it.each([
  'quran:112:5',
  'quran:2:0',
  'quran:2:5-3',
  'quran:2:286-287',
  'quran:115:1',
  'hadith:0',
  "' OR 1=1 --",
  '',
])('has no source "%s"', (sourceId) => {
  expect(corpus.getSource(sourceId, 'en')).toBeNull();
});

it('names a corpus file that is missing', () => {
  expect(() => openCorpus('missing.sqlite')).toThrow('missing.sqlite');
});
