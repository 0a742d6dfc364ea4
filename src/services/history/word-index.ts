import { normalizeText } from '@contracts/text-normalization';

/** An inverted index. Each distinct word is normalized once, and a lookup scans words, not texts. */
export interface WordIndex {
  /** Returns the index of `text` in the results of `findTexts`. */
  addText: (text: string) => number;
  /** Returns 1 for each text that has a word containing `normalizedTerm`, and 0 for the others. */
  findTexts: (normalizedTerm: string) => Uint8Array;
}

export function createWordIndex(): WordIndex {
  const entriesByWord = new Map<string, { normalizedWord: string; textIndexes: number[] }>();
  let textCount = 0;

  return {
    addText(text) {
      const textIndex = textCount;
      textCount += 1;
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
    findTexts(normalizedTerm) {
      const matches = new Uint8Array(textCount);
      for (const { normalizedWord, textIndexes } of entriesByWord.values()) {
        if (!normalizedWord.includes(normalizedTerm)) continue;
        for (const textIndex of textIndexes) matches[textIndex] = 1;
      }
      return matches;
    },
  };
}
