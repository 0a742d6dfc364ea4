import { normalizeText } from '@contracts/text-normalization';

/** An inverted index. Each distinct word is normalized once, and a lookup scans words, not texts. */
export interface WordIndex {
  /** Returns the index of `text` in the results of `findTexts`. */
  addText: (text: string) => number;
  /** Returns one array per term, with 1 for each text that has a word containing the term. */
  findTexts: (normalizedTerms: string[]) => Uint8Array[];
}

export function createWordIndex(): WordIndex {
  const entriesByWord = new Map<string, { normalizedWord: string; textIndexes: number[] }>();
  /** A keystroke changes one term, so the others keep the matches of the previous lookup. */
  let matchesByTerm = new Map<string, Uint8Array>();
  let textCount = 0;

  function scanWords(normalizedTerm: string): Uint8Array {
    const matches = new Uint8Array(textCount);
    for (const { normalizedWord, textIndexes } of entriesByWord.values()) {
      if (!normalizedWord.includes(normalizedTerm)) continue;
      for (const textIndex of textIndexes) matches[textIndex] = 1;
    }
    return matches;
  }

  return {
    addText(text) {
      const textIndex = textCount;
      textCount += 1;
      matchesByTerm.clear();
      for (const word of new Set(text.split(/\s+/))) {
        const entry = entriesByWord.get(word);
        if (entry) entry.textIndexes.push(textIndex);
        else
          entriesByWord.set(word, {
            normalizedWord: normalizeText(word),
            textIndexes: [textIndex],
          });
      }
      return textIndex;
    },
    findTexts(normalizedTerms) {
      matchesByTerm = new Map(
        normalizedTerms.map((term) => [term, matchesByTerm.get(term) ?? scanWords(term)]),
      );
      return [...matchesByTerm.values()];
    },
  };
}
