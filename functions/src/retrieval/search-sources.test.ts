import { describe, expect, it } from 'vitest';

import { searchSources } from './search-sources';
import { openCorpus } from '../corpus/corpus';

const corpus = openCorpus(process.env.CORPUS_PATH);

describe('searchSources', () => {
  it.each([
    ['no compulsion in religion', 'en', 'quran:2:256'],
    ['لا إكراه في الدين', 'ar', 'quran:2:256'],
    ['Ameller niyetlere göredir', 'tr', 'hadith:4560'],
  ])('finds "%s"', (text, language, expectedId) => {
    expect(
      searchSources(corpus, { text, language, kinds: ['quran', 'hadith'], limit: 3 }),
    ).toContain(expectedId);
  });

  it('returns only the requested kinds', () => {
    const search = { text: 'forgive my parents', language: 'en', kinds: ['dua'], limit: 1 };

    expect(searchSources(corpus, search)).toEqual(['dua:sample-1']);
  });
});
