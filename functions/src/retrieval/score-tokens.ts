import { removeProclitics } from './arabic-morphology';
import { type Concept, listTerms } from './glossary';
import type { QueryToken } from './query-tokens';
import { getRootTerm, splitWords } from './search-terms';
import { stemWord } from './stemming';
import type { Postings, SearchIndex } from '../corpus/search-index';

/** A concept is searched in these languages, so that every spelling finds the same sources. */
const CONCEPT_LANGUAGES = ['ar', 'en'] as const;
/** A row seldom matches all of a token's groups, so a word with one group would outweigh a concept. */
const SINGLE_FORM_WEIGHT = 0.7;

export function addPostings(totals: Float32Array, postings: Postings, weight: number): void {
  postings.rowIds.forEach((rowId, index) => {
    totals[rowId] = (totals[rowId] ?? 0) + weight * (postings.scores[index] ?? 0);
  });
}

/** Entries have titles and explanations that name their topic, so there a root adds only noise. */
function readRootPostings(searchIndex: SearchIndex, arabicWord: string): Postings[][] {
  if (searchIndex.collection === 'entries') return [];
  return [[searchIndex.readPostings({ language: 'ar', term: getRootTerm(arabicWord) })]];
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
  return otherWords.length > 0
    ? termGroups
    : [...termGroups, ...readRootPostings(searchIndex, word)];
}

function readArabicPostings(searchIndex: SearchIndex, word: string): Postings[][] {
  const readStem = (form: string): Postings =>
    searchIndex.readPostings({ language: 'ar', term: stemWord(form, 'ar') });
  const bareWord = removeProclitics(word);
  const postings = readStem(word);
  const barePostings = bareWord === word ? postings : readStem(bareWord);
  // The first letter was a proclitic if the word is far more frequent without it.
  return barePostings.rowIds.length > 2 * postings.rowIds.length
    ? [[barePostings], ...readRootPostings(searchIndex, bareWord)]
    : [[postings], ...readRootPostings(searchIndex, word)];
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
  const isSingleForm = !token.concept && token.language !== 'ar';
  const groupWeight = isSingleForm ? SINGLE_FORM_WEIGHT : 1 / groups.length;
  const totals = new Map<number, number>();
  for (const alternatives of groups) {
    const bestScores = new Float32Array(searchIndex.sourceIds.length);
    for (const { rowIds, scores } of alternatives) {
      rowIds.forEach((rowId, index) => {
        const gain = (scores[index] ?? 0) - (bestScores[rowId] ?? 0);
        if (gain <= 0) return;
        bestScores[rowId] = scores[index] ?? 0;
        totals.set(rowId, (totals.get(rowId) ?? 0) + gain * groupWeight);
      });
    }
  }
  return totals;
}
