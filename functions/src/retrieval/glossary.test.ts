import { describe, expect, it } from 'vitest';

import { UI_LANGUAGES } from '@contracts/languages';

import { CONCEPTS, listTerms } from './glossary';
import { listTopicTokens, tokenizeQuery } from './query-tokens';
import { VERSE_TOPICS } from './topics';
import { expandVerseId } from '../corpus/verse-range';

function findConcepts(text, language) {
  return listTopicTokens(tokenizeQuery(text, language)).flatMap(
    ({ concept }) => concept?.en.split(',')[0] ?? [],
  );
}

describe('glossary', () => {
  it.each(UI_LANGUAGES)('gives each term in %s one concept', (language) => {
    const misreadTerms = CONCEPTS.flatMap((concept) =>
      listTerms(concept, language).filter(
        (term) => tokenizeQuery(term, language)[0].concept !== concept,
      ),
    );

    expect(misreadTerms).toEqual([]);
  });

  it.each([
    ['married', 'en', 'marriage'],
    ['taraaweeh', 'en', 'tarawih'],
    ['orucumu', 'tr', 'fasting'],
    ['duası', 'tr', 'supplication'],
    ['Ramazan’da', 'tr', 'ramadan'],
    ['abdestom', 'bs', 'ablution'],
    ['Gebeten', 'de', 'prayer'],
    ['l’aumône', 'fr', 'charity'],
    ['berpuasa', 'id', 'fasting'],
    ['وبالصلاة', 'ar', 'prayer'],
    ['زكاتي', 'ar', 'zakah'],
    ['روزے', 'ur', 'fasting'],
    ['نمازها', 'fa', 'prayer'],
    ['রোজার', 'bn', 'fasting'],
    ['অজুর', 'bn', 'ablution'],
  ])('recognizes the inflected "%s" in %s', (word, language, expectedConcept) => {
    expect(findConcepts(word, language)).toEqual([expectedConcept]);
  });

  it.each([
    ['win', 'en'],
    ['interested', 'en'],
    ['dua', 'id'],
    ['fast', 'de'],
    ['ذهب', 'ar'],
    ['الأمر', 'ar'],
    ['kanat', 'tr'],
  ])('finds no concept in "%s" in %s, which only resembles a term', (word, language) => {
    expect(findConcepts(word, language)).toEqual([]);
  });
});

describe('topics', () => {
  it('name only verses that exist', () => {
    const sourceIds = VERSE_TOPICS.flatMap((topic) => topic.sourceIds);

    expect(sourceIds.filter((sourceId) => expandVerseId(sourceId).length === 0)).toEqual([]);
  });
});
