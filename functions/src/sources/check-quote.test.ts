import { describe, expect, it } from 'vitest';

import { checkQuote } from './check-quote';
import { openCorpus } from '../corpus/corpus';

const corpus = openCorpus(process.env.CORPUS_PATH);

function summarizeResults(message: string) {
  return checkQuote(corpus, message, 'en').map(({ status, sources }) => [status, sources[0]?.id]);
}

function listDifferingWords(words) {
  return words.filter(({ isDifferent }) => isDifferent).map(({ text }) => text);
}

function readTranslation(sourceId: string, language: string) {
  return corpus.getSource(sourceId, language).translation.text;
}

describe('Arabic', () => {
  it.each([
    ['قل هو الله احد', 'quran:112:1'],
    ['قال النبي: إنما الأعمال بالنيات', 'hadith:4560'],
    ['بسم الله الرحمن الرحيم\nقل هو الله أحد ﴿١﴾\nالله الصمد ﴿٢﴾', 'quran:112:1-2'],
    ['قال تعالى: ﴿قُلْ هُوَ اللَّهُ أَحَدٌ ۝ اللَّهُ الصَّمَدُ﴾ [الإخلاص: ١-٢] 🌹', 'quran:112:1-2'],
    ['قال رسول الله ﷺ: إنما الأعمال بالنيات. رواه البخاري ومسلم', 'hadith:4560'],
  ])('finds %s exactly', (message, sourceId) => {
    expect(summarizeResults(message)).toEqual([['exact', sourceId]]);
  });

  it('marks the word that differs in both texts', () => {
    const [{ difference, sources }] = checkQuote(corpus, 'قل هو الله واحد', 'en');

    expect(listDifferingWords(difference.quotedWords)).toEqual(['واحد']);
    expect(listDifferingWords(difference.storedWords)).toEqual([
      sources[0].verses[0].arabic.split(' ').at(-1),
    ]);
  });

  it('marks a word with a wrong vowel', () => {
    const [{ difference }] = checkQuote(corpus, 'إنما يخشى اللهُ من عباده العلماء', 'en');

    expect(listDifferingWords(difference.quotedWords)).toEqual(['اللهُ']);
  });

  it('marks a word that was left out', () => {
    const [{ difference }] = checkQuote(corpus, 'لا يكلف الله نفسا وسعها', 'en');

    expect(listDifferingWords(difference.storedWords)).toHaveLength(1);
  });
});

describe('a translation', () => {
  it.each(['en', 'de', 'tr', 'bs', 'id', 'ur', 'bn', 'fa', 'fr'])('is found in %s', (language) => {
    const results = checkQuote(corpus, readTranslation('quran:2:153', language), 'en');

    expect(results).toMatchObject([
      { status: 'exact', language, sources: [{ id: 'quran:2:153' }] },
    ]);
  });

  it.each(['quran:103:1-3', 'hadith:4560'])('of %s is found as a whole', (sourceId) => {
    expect(summarizeResults(readTranslation(sourceId, 'en'))).toEqual([['exact', sourceId]]);
  });

  it.each(['de', 'bs', 'ur', 'fa'])('of a long verse is found in %s', (language) => {
    expect(summarizeResults(readTranslation('quran:2:255', language))).toEqual([
      ['exact', 'quran:2:255'],
    ]);
  });

  it('has its differing word marked', () => {
    const message = readTranslation('quran:2:153', 'en').replace('prayer', 'money');

    const [{ difference }] = checkQuote(corpus, message, 'en');

    expect(listDifferingWords(difference.quotedWords)).toEqual(['money']);
  });

  it('that shares no word with ours yields the verse that it cites', () => {
    expect(summarizeResults('Every difficulty brings relief. (Quran 94:6)')).toEqual([
      ['similar', 'quran:94:6'],
    ]);
  });

  it('in other words yields the closest passages', () => {
    const message = 'With prayer and with patience should you look for help';

    expect(checkQuote(corpus, message, 'en')).toMatchObject([
      {
        status: 'similar',
        sources: expect.arrayContaining([corpus.getSource('quran:2:153', 'en')]),
      },
    ]);
  });
});

it.each([
  'The Prophet said: "Seek knowledge even as far as China"',
  'غادر القطار المحطة مبكرا',
  'NEAR("a" OR b*) -c:',
])('reports %s as not in the library', (message) => {
  expect(summarizeResults(message)).toEqual([['not_found', undefined]]);
});

it('checks each quotation of a message separately', () => {
  const message = 'قال تعالى: «قل هو الله أحد»\nوقال النبي ﷺ: «غادر القطار المحطة مبكرا»';

  expect(summarizeResults(message)).toEqual([
    ['exact', 'quran:112:1'],
    ['not_found', undefined],
  ]);
});

it('checks an Arabic text and its translation separately', () => {
  const message = `استعينوا بالصبر والصلاة إن الله مع الصابرين\n${readTranslation('quran:2:153', 'en')}\nQuran 2:153`;

  expect(summarizeResults(message)).toEqual([
    ['exact', 'quran:2:153'],
    ['exact', 'quran:2:153'],
  ]);
});
