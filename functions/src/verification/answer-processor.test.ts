import fc from 'fast-check';
import { expect, it } from 'vitest';

import { findTagIds, replaceTags } from '@contracts/answer-tags';

import { corpus, processAnswer, processChunks } from '../../../tests/support/process-answer';

const PARAMETERS = { seed: 496, numRuns: 200 };
const VERSES = corpus.listVerses();

const FRAGMENTS = [
  ...'[]()«»"“”{}<>﴿﴾:.،*-\n\n  ',
  ...['[[', ']]', '**', '1. ', '> ', '<q>', '</q>', '\r\n', '🕋', 'ﷺ'],
  ...['[[quran:2:153]]', '[[quran:1:2-3]]', '[[hadith:4560]]', '[[quran:112:5]]', '[[hadith:1]]'],
  ...['[[followups]]', 'notice:verse_corrected', 'quran:2:153', ' (البقرة: 153)', ' رواه مسلم'],
  ...[
    'Allah says: ',
    'قال تعالى: ',
    'قال النبي ﷺ: ',
    'Why? ',
    'নামাজ ',
    'الصبر خلق عظيم ',
    'يُستحب ',
  ],
  ...['قُلْ هُوَ اللَّهُ وَاحِدٌ', 'قل هو الله أحد', 'إنما الأعمال بالنيات'],
];

const verseArbitrary = fc.nat(VERSES.length - 1).map((index) => VERSES[index]);
const fragmentArbitrary = fc.oneof(
  { weight: 12, arbitrary: fc.constantFrom(...FRAGMENTS) },
  { weight: 1, arbitrary: verseArbitrary.map(({ arabic }) => arabic) },
);
const textArbitrary = fc
  .array(fragmentArbitrary, { maxLength: 30, size: 'max' })
  .map((parts) => parts.join(''));
const languageArbitrary = fc.constantFrom('en', 'ar', 'ur');
const chunkLengthsArbitrary = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 });

function splitIntoChunks(text: string, chunkLengths: number[]) {
  const chunks = [];
  for (let offset = 0; offset < text.length; offset += chunks.at(-1).length)
    chunks.push(text.slice(offset, offset + chunkLengths[chunks.length % chunkLengths.length]));
  return chunks;
}

/** Checks a property of the processed stream for arbitrary model output and chunking. */
function assertForAnyStream(checkStream) {
  const property = fc.property(
    textArbitrary,
    chunkLengthsArbitrary,
    languageArbitrary,
    (text, chunkLengths, language) => {
      checkStream({
        text,
        language,
        ...processChunks(splitIntoChunks(text, chunkLengths), language),
      });
    },
  );
  fc.assert(property, PARAMETERS);
}

it('produces the same answer for any chunking', () => {
  assertForAnyStream(({ text, language, answer }) => {
    expect(answer).toEqual(processAnswer(text, language));
  });
});

it('sends only sources that equal the corpus byte for byte', () => {
  assertForAnyStream(({ language, answer: { sources } }) => {
    expect(sources).toStrictEqual(sources.map(({ id }) => corpus.getSource(id, language)));
  });
});

it('sends each source once, before the first delta that cites it', () => {
  assertForAnyStream(({ events }) => {
    const sentIds = [];
    for (const event of events) {
      if (event.type === 'source') sentIds.push(event.source.id);
      const citedIds = findTagIds(event.text ?? '').filter((id) => !id.startsWith('notice:'));
      citedIds.forEach((citedId) => expect(sentIds.filter((id) => id === citedId)).toHaveLength(1));
    }
  });
});

it('never sends part of a tag', () => {
  assertForAnyStream(({ events }) => {
    const textWithoutTags = events.map(({ text = '' }) => replaceTags(text, () => ' ')).join('');

    expect(textWithoutTags).not.toContain('[[');
  });
});

it('accepts any verse in its stored spelling', () => {
  const property = fc.property(verseArbitrary, ({ arabic, surahNumber, verseNumber }) => {
    fc.pre(arabic.includes(' '));
    const reference = `${surahNumber}:${verseNumber}`;

    expect(processAnswer(`﴿${arabic}﴾ (${reference})`, 'ar').text).toBe(`[[quran:${reference}]]`);
  });
  fc.assert(property, PARAMETERS);
});

it('never lets a verse with a replaced word through', () => {
  const property = fc.property(
    verseArbitrary,
    fc.nat(),
    chunkLengthsArbitrary,
    ({ plainArabic }, index, chunkLengths) => {
      const words = plainArabic.split(' ');
      fc.pre(words.length > 1);
      const text = `﴿${words.with(index % words.length, 'حاسوب').join(' ')}﴾`;

      const { answer } = processChunks(splitIntoChunks(text, chunkLengths), 'ar');

      expect(answer.text).toMatch(
        /^(\[\[quran:[\d:-]+\]\]\n\n)?\[\[notice:verse_(corrected|removed)\]\]$/,
      );
    },
  );
  fc.assert(property, PARAMETERS);
});
