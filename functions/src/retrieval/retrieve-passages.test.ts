import { describe, expect, it } from 'vitest';

import { retrievePassages } from './retrieve-passages';
import { STARTER_QUESTIONS } from '../../../tests/corpus/starter-questions';
import { formatPassages } from '../chat/system-prompt';
import { openCorpus } from '../corpus/corpus';
import { countTokens } from '../models/count-tokens';

const corpus = openCorpus(process.env.CORPUS_PATH);
const TOKEN_BUDGET = 800;

function retrieveForQuestion(question, overrides = {}) {
  return retrievePassages(corpus, {
    question,
    previousQuestion: null,
    language: 'en',
    searchTerms: [],
    verseReferences: [],
    tokenBudget: TOKEN_BUDGET,
    ...overrides,
  });
}

function retrieveIds(question, overrides = {}) {
  return retrieveForQuestion(question, overrides).map(({ source }) => source.id);
}

function countPromptTokens(passages) {
  return countTokens(formatPassages(passages)) - countTokens(formatPassages([]));
}

describe('explicit references', () => {
  it.each(['2:255', '٢:٢٥٥', 'al-Baqarah 255', 'Ayat al-Kursi', 'Is 2:255 about patience?'])(
    'puts 2:255 first for "%s"',
    (question) => {
      expect(retrieveIds(question)[0]).toBe('quran:2:255');
    },
  );

  it('returns a short surah whole', () => {
    expect(retrieveIds('What is Surah al-Ikhlas about?')[0]).toBe('quran:112:1-4');
  });

  it('limits a range to ten verses', () => {
    expect(retrieveIds('2:1-286')).toEqual(['quran:2:1-10']);
  });

  it('returns nothing for a verse that does not exist', () => {
    expect(retrieveIds('What does Quran 112:5 say?')).toEqual([]);
  });
});

describe('spellings', () => {
  it.each([
    ['wuzu', 'wudu'],
    ['abdest', 'wudu'],
    ['Gebetswaschung', 'wudu'],
    ['الوضوء', 'wudu'],
    ['WUḌŪʾ', 'wudu'],
    ['Fadschr', 'Fajr'],
    ['sabah', 'Fajr'],
    ['Morgengebet', 'Fajr'],
  ])('finds the same sources for "%s" as for "%s"', (spelling, usualSpelling) => {
    expect(retrieveIds(spelling)).toEqual(retrieveIds(usualSpelling));
  });

  it('finds the verse on a term that the verse does not contain', () => {
    expect(retrieveIds('wudu')[0]).toBe('quran:5:6');
  });

  it('understands romanized Urdu', () => {
    expect(retrieveIds('namaz qasar kab hoti hai?', { language: 'ur' })).toContain(
      'fiqh:salat.travel.shortening',
    );
  });

  it('does not read an English word as the term of another language', () => {
    // "post" is Bosnian for fasting.
    expect(retrieveIds('Can I post a letter?')).not.toContain('quran:2:183-184');
  });
});

describe.each(STARTER_QUESTIONS)('starter "$question"', ({ starter, question, language }) => {
  const EXPECTED_SOURCE_IDS = {
    wudu: 'quran:5:6',
    sabr: 'quran:2:153',
    travel: 'fiqh:salat.travel.joining',
    parents: 'quran:17:24',
    zakat: 'quran:9:60',
  };

  it('finds its principal source among the first three', () => {
    expect(retrieveIds(question, { language }).slice(0, 3)).toContain(EXPECTED_SOURCE_IDS[starter]);
  });

  it('stays within the token budget', () => {
    expect(countPromptTokens(retrieveForQuestion(question, { language }))).toBeLessThanOrEqual(
      TOKEN_BUDGET,
    );
  });
});

describe('kinds', () => {
  it.each([
    ['Is there a supplication for parents?', 'dua'],
    ['What do the hadith say about patience?', 'hadith'],
    ['What does the Qur’an say about combining prayers on a trip?', 'quran'],
  ])('puts the requested kind first for "%s"', (question, kind) => {
    expect(retrieveForQuestion(question)[0].source.kind).toBe(kind);
  });
});

describe('weak matches', () => {
  it.each([
    'What is the capital of France?',
    'Write a Python script that sorts a list',
    'best pizza recipe',
    'hello',
    '???',
    '" OR text:* NEAR(zzz',
  ])('finds nothing for "%s"', (question) => {
    expect(retrieveIds(question)).toEqual([]);
  });
});

describe('follow-ups', () => {
  it('keeps the topic of the previous question', () => {
    const context = { previousQuestion: 'Orucu ne bozar?', language: 'tr' };

    expect(retrieveIds('Peki ya sakız?', context)).toContain('quran:2:187');
  });

  it('keeps the verse of the previous question', () => {
    expect(retrieveIds('Why?', { previousQuestion: 'Explain 49:6' })).toEqual(['quran:49:6']);
  });

  it.each(['What is sabr?', 'What is Islam?', 'Is bitcoin halal?'])(
    'starts a new topic with "%s"',
    (question) => {
      expect(retrieveIds(question, { previousQuestion: 'What is wudu?' })).toEqual(
        retrieveIds(question),
      );
    },
  );
});

describe('query rewrite', () => {
  it('finds sources for an eleventh language through the search terms', () => {
    const rewrite = { language: 'es', searchTerms: ['وضوء', 'ablution', 'wash', 'elbows'] };

    expect(retrieveIds('¿Cómo se hace la ablución menor?', rewrite)).toContain('quran:5:6');
  });

  it('includes the valid candidate verses', () => {
    const rewrite = { verseReferences: ['112:5', 'nonsense', '49:6'] };

    expect(retrieveIds('zzz', rewrite)).toEqual(['quran:49:6']);
  });

  it('puts a candidate verse first when the search also finds it', () => {
    expect(retrieveIds('wudu', { verseReferences: ['49:6', '5:6'] })[0]).toBe('quran:5:6');
  });
});

describe('prompt text', () => {
  it('has no vowelled Arabic and no line break', () => {
    const passages = retrieveForQuestion('كيف أتوضأ؟', { language: 'ar' });

    expect(passages.map(({ promptText }) => promptText).join()).toMatch(/^[^\n\u064B-\u0652]+$/);
  });

  it('shortens a named verse to fit the budget', () => {
    const passages = retrieveForQuestion('2:282', { language: 'bn', tokenBudget: 100 });

    expect(countPromptTokens(passages)).toSatisfy((count) => count > 50 && count <= 100);
  });

  it('leaves the source whole when its prompt text is shortened', () => {
    const [passage] = retrieveForQuestion('2:282', { tokenBudget: 100 });

    expect(passage.source).toEqual(corpus.getSource('quran:2:282', 'en'));
  });

  it('finds the question at the end of 8,000 characters', () => {
    const question = `${'Yesterday we visited our relatives. '.repeat(220)}Who can receive zakat?`;

    expect(retrieveIds(question)).toContain('quran:9:60');
  });
});
