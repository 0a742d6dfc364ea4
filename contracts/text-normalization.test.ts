import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  findMatchRanges,
  getNormalizedWords,
  locateWords,
  normalizeDigits,
  normalizeText,
} from './text-normalization';

const PROPERTY_OPTIONS = { seed: 4906, numRuns: 500 };

const textArbitrary = fc.string({
  maxLength: 40,
  unit: fc.constantFrom(
    ...'aIİıßéđ1٢۳৪ \n.,’اأآٱءوىيیکكلهہةحمنذپبনামোﷺ😀',
    ...'\u064E\u0650\u0651\u0654\u0640\u0670\u06DF\u06E5\u200C\u0301',
  ),
});

function findMatches(text, query) {
  return findMatchRanges(text, [normalizeText(query)]).map(({ start, end }) =>
    text.slice(start, end),
  );
}

describe('normalizeText', () => {
  it.each([
    ['ٱلصَّلَوٰةِ', 'الصلاة'],
    ['ٱلْكَـٰفِرِينَ', 'الكافرين'],
    ['ٱلرَّحْمَـٰنِ', 'الرحمن'],
    ['ٱلسَّمَـٰوَٰتِ', 'السماوات'],
    ['يَـٰٓأَيُّهَا', 'يا أيها'],
    ['ءَامَنُوا۟', 'آمنوا'],
    ['إِلَـٰهَ', 'إله'],
    ['کریم', 'كريم'],
    ['اللہ', 'الله'],
    ['زکوٰۃ', 'زكاة'],
    ['می‌شود', 'میشود'],
    ['ﻻتے', 'لاتے'],
    ['İFTAR', 'iftar'],
    ['NAMAZI', 'namazı'],
    ['Qur’ān', 'quran'],
    ['Buße', 'BUSSE'],
    ['দোয়া'.normalize('NFD'), 'দো\u09DFা'],
  ])('gives %s and %s one form', (first, second) => {
    expect(normalizeText(first)).toBe(normalizeText(second));
  });

  it.each([
    ['پ', 'ب'],
    ['گ', 'ک'],
    ['কো', 'কে'],
  ])('does not find %s to contain %s', (text, query) => {
    expect(normalizeText(text)).not.toContain(normalizeText(query));
  });

  it('is idempotent', () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('normalizes a word independently of its neighbours', () => {
    const property = fc.property(textArbitrary, textArbitrary, (first, second) => {
      expect(normalizeText(`${first} ${second}`)).toBe(
        `${normalizeText(first)} ${normalizeText(second)}`,
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('normalizeDigits', () => {
  it.each(['٢:٢٥٥', '۲:۲۵۵', '২:২৫৫', '२:२५५', '２:２５５'])('reads %s as 2:255', (text) => {
    expect(normalizeDigits(text)).toBe('2:255');
  });
});

describe('getNormalizedWords', () => {
  it('drops punctuation and pause marks', () => {
    expect(getNormalizedWords('«قُلْ» ۚ The Qur’an, 112!')).toEqual(['قل', 'the', 'quran', '112']);
  });
});

describe('locateWords', () => {
  it('returns for each word a range that contains it', () => {
    const property = fc.property(textArbitrary, (text) => {
      for (const { normalized, start, end } of locateWords(text))
        expect(normalizeText(text.slice(start, end))).toContain(normalized);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('findMatchRanges', () => {
  it('finds a keyboard spelling in Uthmani text', () => {
    expect(findMatches('مِنَ ٱلصَّلَوٰةِ إِنْ', 'صلاة')).toEqual(['ٱلصَّلَوٰةِ']);
  });

  it('keeps the offsets after characters that change length', () => {
    expect(findMatches('ﷺ İFTAR ve YATSI NAMAZI.', 'namazi')).toEqual(['NAMAZI']);
  });

  it('returns one range for a phrase', () => {
    expect(findMatches('Bir İFTAR DUASI oku', 'iftar duası')).toEqual(['İFTAR DUASI']);
  });

  it('returns no range for an empty term', () => {
    expect(findMatches('sabr', '\u064E')).toEqual([]);
  });

  it('covers every word that is searched for', () => {
    const property = fc.property(textArbitrary, (text) => {
      for (const word of locateWords(text)) {
        const ranges = findMatchRanges(text, [word.normalized]);
        expect(ranges.some(({ start, end }) => start <= word.start && end >= word.end)).toBe(true);
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
