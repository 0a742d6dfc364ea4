export interface WordIndex {
  /** Returns the inverse document frequency of a normalized word. */
  getWeight: (word: string) => number;
  /** Returns the indexes of the documents that share the most words and word pairs, best first. */
  findDocuments: (words: string[], limit: number) => number[];
}

interface Postings {
  documentIndexes: number[];
  /** For each occurrence, the postings of the word that follows it. */
  successors: (Postings | undefined)[];
}

/** A document below this share of the best score is not worth aligning. */
const MIN_RELATIVE_SCORE = 0.6;

function selectHighest(scores: Float32Array, limit: number): number[] {
  const highest: { index: number; score: number }[] = [];
  let minScore = 0;
  for (let index = 0; index < scores.length; index += 1) {
    const score = scores[index] ?? 0;
    if (score <= minScore) continue;
    highest.push({ index, score });
    highest.sort((first, second) => second.score - first.score).splice(limit);
    minScore = highest[limit - 1]?.score ?? 0;
  }
  const cutoff = (highest[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  return highest.filter(({ score }) => score >= cutoff).map(({ index }) => index);
}

/** A document scores once for the word and once for the pair, however often they occur in it. */
function addScores(
  scores: Float32Array,
  { documentIndexes, successors }: Postings,
  successor: Postings | undefined,
  weight: number,
): void {
  let lastWordDocument = -1;
  let lastPairDocument = -1;
  for (let index = 0; index < documentIndexes.length; index += 1) {
    const documentIndex = documentIndexes[index] ?? 0;
    const isNewWord = documentIndex !== lastWordDocument;
    const isNewPair =
      successor !== undefined &&
      successors[index] === successor &&
      documentIndex !== lastPairDocument;
    scores[documentIndex] =
      (scores[documentIndex] ?? 0) + (isNewWord ? weight : 0) + (isNewPair ? weight : 0);
    lastWordDocument = documentIndex;
    if (isNewPair) lastPairDocument = documentIndex;
  }
}

/** Indexes `documents`, each a list of normalized words. */
export function createWordIndex(documents: string[][]): WordIndex {
  const postingsByWord = new Map<string, Postings>();

  function ensurePostings(word: string): Postings {
    let postings = postingsByWord.get(word);
    if (!postings) postingsByWord.set(word, (postings = { documentIndexes: [], successors: [] }));
    return postings;
  }

  documents.forEach((words, documentIndex) => {
    words.map(ensurePostings).forEach((postings, wordIndex, sequence) => {
      postings.documentIndexes.push(documentIndex);
      postings.successors.push(sequence[wordIndex + 1]);
    });
  });

  function getWeight(word: string): number {
    const occurrenceCount = postingsByWord.get(word)?.documentIndexes.length ?? 1;
    return Math.log(1 + documents.length / occurrenceCount);
  }

  function findDocuments(words: string[], limit: number): number[] {
    const scores = new Float32Array(documents.length);
    words.forEach((word, wordIndex) => {
      const postings = postingsByWord.get(word);
      const successor = postingsByWord.get(words[wordIndex + 1] ?? '');
      if (postings) addScores(scores, postings, successor, getWeight(word));
    });
    return selectHighest(scores, limit);
  }

  return { getWeight, findDocuments };
}
