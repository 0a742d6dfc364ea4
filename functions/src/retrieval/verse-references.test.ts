import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { UI_LANGUAGES } from '@contracts/languages';

import { findSurahReferences, findVerseReferences } from './verse-references';
import { getSurahName } from '../corpus/surah-names';
import { formatVerseId, VERSE_KEYS } from '../corpus/verse-range';

const PROPERTY_OPTIONS = { seed: 2255, numRuns: 1_000 };

const verseArbitrary = fc
  .integer({ min: 0, max: VERSE_KEYS.length - 1 })
  .map((index) => VERSE_KEYS[index]);
const numberingSystemArbitrary = fc.constantFrom(
  'latn',
  'arab',
  'arabext',
  'beng',
  'deva',
  'fullwide',
);

function findIds(text) {
  return findVerseReferences(text).map(formatVerseId);
}

describe('findVerseReferences', () => {
  it.each([
    '2:255',
    'Q2:255',
    '(2 : 255)',
    '٢:٢٥٥',
    'al-Baqarah 255',
    'AL BAQARA, 255',
    'Al-Baqarah (2:255)',
    'Surah 2, verse 255',
    'verse 255 of Surah al-Baqarah',
    'Sure 2, Vers 255',
    'Bakara suresi 255. ayet',
    'Bakara, 2/255',
    '255. ajet sure El-Bekare',
    'QS. Al-Baqarah: 255',
    'le verset 255 de la sourate Al-Baqara',
    'سورة البقرة، الآية ٢٥٥',
    'الآية 255 من سورة البقرة',
    '[البَقَرَة: 255]',
    'آیه ۲۵۵ سوره بقره',
    'سورۃ البقرہ کی آیت نمبر 255',
    'সূরা বাকারার ২৫৫ নং আয়াত',
    'Ayat al-Kursi',
    'ayatul kursi',
    'Âyetü’l-Kürsî',
    'Ajetul-kursija',
    'Āyat al-Kursī',
    'آية الكرسي',
    'آيَةُ الْكُرْسِيِّ',
    'آیت‌الکرسی',
    'আয়াতুল কুরসি',
  ])('reads "%s" as 2:255', (text) => {
    expect(findIds(text)).toEqual(['quran:2:255']);
  });

  it.each(['2:1-5', '2:1–5', 'al-Baqarah 1-5', 'البقرة: ١-٥'])('reads "%s" as a range', (text) => {
    expect(findIds(text)).toEqual(['quran:2:1-5']);
  });

  it('finds several references in order', () => {
    expect(findIds('Compare an-Nisa 43, 5:6 and 2:222.')).toEqual([
      'quran:4:43',
      'quran:5:6',
      'quran:2:222',
    ]);
  });

  it.each([
    'Can I pray Fajr at 5:30?',
    'Is 5:30 pm too late?',
    'Fajr is 05:30',
    'Fajr 5:30',
    'Is Asr 4 rakat?',
    'Ich habe nur 3 Tage gefastet',
    'I have 2/3 of it',
    'The lecture lasts 1:20:30',
    'I am sure 2 or 3 people came',
  ])('finds none in "%s"', (text) => {
    expect(findIds(text)).toEqual([]);
  });

  it.each(['112:5', '115:1', '2:0', '2:9-3', 'al-Ikhlas 5'])('marks "%s" as invalid', (text) => {
    expect(findVerseReferences(text)).toMatchObject([{ isValid: false }]);
  });

  it('finds any verse in any digit script, with its offsets', () => {
    const property = fc.property(
      verseArbitrary,
      numberingSystemArbitrary,
      (verse, numberingSystem) => {
        const { surahNumber, verseNumber } = verse;
        const reference = [surahNumber, verseNumber]
          .map((number) => number.toLocaleString('en', { numberingSystem }))
          .join(':');

        expect(findVerseReferences(`See ${reference}.`)).toMatchObject([
          {
            start: 4,
            end: 4 + reference.length,
            surahNumber,
            firstVerse: verseNumber,
            isValid: true,
          },
        ]);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(UI_LANGUAGES)('knows the name of every surah in %s', (language) => {
    const surahNumbers = Array.from({ length: 114 }, (_, index) => index + 1);

    const ids = surahNumbers.flatMap((number) => findIds(`(${getSurahName(number, language)}: 1)`));

    expect(ids).toEqual(surahNumbers.map((number) => `quran:${number}:1`));
  });

  it('returns disjoint ranges for any sequence of reference parts', () => {
    const part = fc.constantFrom(
      '2',
      '255',
      '٧',
      ':',
      '-',
      '/',
      ' ',
      '(',
      'surah ',
      ' verse ',
      'Yusuf',
      'البقرة',
    );
    const property = fc.property(fc.string({ unit: part, maxLength: 20 }), (text) => {
      const offsets = findVerseReferences(text).flatMap(({ start, end }) => [start, end]);

      expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('findSurahReferences', () => {
  it.each(['Surah al-Ikhlas', 'İhlas suresi', 'سورة الإخلاص'])(
    'reads "%s" as surah 112',
    (text) => {
      expect(findSurahReferences(text).map(formatVerseId)).toEqual(['quran:112:1-4']);
    },
  );

  it('does not read a person as a surah', () => {
    expect(findSurahReferences('Are you sure Yusuf had brothers?')).toEqual([]);
  });
});
