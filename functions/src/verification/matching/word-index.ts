interface WordIndex {
  hasWord: (word: string) => boolean;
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
const MIN_RELATIVE_SCORE = 0.7;

/** Lighter words have long postings and say little, so a query with enough other words skips them. */
const FREQUENT_WORD_WEIGHT = 2;
const MIN_SCORED_WORD_COUNT = 8;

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

  function computeWeight(postings: Postings | undefined): number {
    return Math.log(1 + documents.length / (postings?.documentIndexes.length ?? 1));
  }

  function findDocuments(words: string[], limit: number): number[] {
    const scores = new Float32Array(documents.length);
    const sequence = words.map((word) => postingsByWord.get(word));
    const weights = sequence.map((postings) => (postings ? computeWeight(postings) : 0));
    const rareWordCount = weights.filter((weight) => weight >= FREQUENT_WORD_WEIGHT).length;
    const minWeight = rareWordCount >= MIN_SCORED_WORD_COUNT ? FREQUENT_WORD_WEIGHT : 0;
    sequence.forEach((postings, wordIndex) => {
      const weight = weights[wordIndex] ?? 0;
      if (postings && weight >= minWeight)
        addScores(scores, postings, sequence[wordIndex + 1], weight);
    });
    return selectHighest(scores, limit);
  }

  return {
    hasWord: (word) => postingsByWord.has(word),
    getWeight: (word) => computeWeight(postingsByWord.get(word)),
    findDocuments,
  };
}
