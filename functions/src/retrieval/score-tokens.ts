import { removeProclitics } from './arabic-morphology';
import { type Concept, listTerms } from './glossary';
import type { QueryToken } from './query-tokens';
import { getRootTerm, splitWords } from './search-terms';
import { stemWord } from './stemming';
import type { Postings, SearchIndex } from '../corpus/search-index';

/** A concept is searched in these languages, so that every spelling finds the same sources. */
const CONCEPT_LANGUAGES = ['ar', 'en'] as const;

export function addPostings(totals: Float32Array, postings: Postings, weight: number): void {
  postings.rowIds.forEach((rowId, index) => {
    totals[rowId] = (totals[rowId] ?? 0) + weight * (postings.scores[index] ?? 0);
  });
}

function readConceptPostings(searchIndex: SearchIndex, concept: Concept): Postings[][] {
  const termGroups = CONCEPT_LANGUAGES.map((language) =>
    listTerms(concept, language).map((phrase) => {
      const stems = splitWords(phrase, language).map((word) => stemWord(word, language));
      return searchIndex.readPostings({ language, term: stems.join(' ') });
    }),
  );
  const [principalTerm = ''] = listTerms(concept, 'ar');
  const [word = '', ...otherWords] = splitWords(principalTerm, 'ar');
  // Entries have titles and explanations that name their topic, so there a root adds only noise.
  if (otherWords.length > 0 || searchIndex.collection === 'entries') return termGroups;
  return [...termGroups, [searchIndex.readPostings({ language: 'ar', term: getRootTerm(word) })]];
}

function readArabicPostings(searchIndex: SearchIndex, word: string): Postings[][] {
  const readTerm = (term: string): Postings => searchIndex.readPostings({ language: 'ar', term });
  const bareWord = removeProclitics(word);
  const postings = readTerm(stemWord(word, 'ar'));
  const barePostings = bareWord === word ? postings : readTerm(stemWord(bareWord, 'ar'));
  // The first letter was a proclitic if the word is far more frequent without it.
  return barePostings.rowIds.length > 2 * postings.rowIds.length
    ? [[barePostings], [readTerm(getRootTerm(bareWord))]]
    : [[postings], [readTerm(getRootTerm(word))]];
}

/** Returns groups of alternatives. */
function readTokenPostings(searchIndex: SearchIndex, token: QueryToken): Postings[][] {
  const { concept, language, word, key } = token;
  if (concept) return readConceptPostings(searchIndex, concept);
  if (language === 'ar') return readArabicPostings(searchIndex, word);
  return [[searchIndex.readPostings({ language, term: key })]];
}

/** Returns the token's score by row ID: the mean over its groups of the best alternative. */
export function scoreToken(searchIndex: SearchIndex, token: QueryToken): Map<number, number> {
  const groups = readTokenPostings(searchIndex, token);
  const totals = new Map<number, number>();
  for (const alternatives of groups) {
    const bestScores = new Float32Array(searchIndex.sourceIds.length);
    for (const { rowIds, scores } of alternatives) {
      rowIds.forEach((rowId, index) => {
        const gain = (scores[index] ?? 0) - (bestScores[rowId] ?? 0);
        if (gain <= 0) return;
        bestScores[rowId] = scores[index] ?? 0;
        totals.set(rowId, (totals.get(rowId) ?? 0) + gain / groups.length);
      });
    }
  }
  return totals;
}
