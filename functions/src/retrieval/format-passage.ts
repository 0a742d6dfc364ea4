import { formatSourceTag } from '@contracts/answer-tags';
import { stripFootnoteMarks } from '@contracts/source-references';
import type { LibrarySource, Source } from '@contracts/sources';

import type { Corpus } from '../corpus/corpus';
import { parseVerseId } from '../corpus/verse-range';
import { countTokens } from '../models/count-tokens';

export interface Passage {
  source: Source;
  /** One line, in one language, without vowelled Arabic. */
  promptText: string;
}

/** Vowelled Arabic costs about three times the tokens. */
const ARABIC_MARKS = /[\u0640\u064B-\u0652\u0670\u06D6-\u06ED]/g;

function getSourceText(corpus: Corpus, source: LibrarySource): string {
  switch (source.kind) {
    case 'quran': {
      const range = source.translation ? null : parseVerseId(source.id);
      const verses = range ? corpus.listVerses(range) : [];
      return source.translation?.text ?? verses.map(({ plainArabic }) => plainArabic).join('. ');
    }
    case 'hadith':
      return `(${source.grade}) ${source.translation?.text ?? source.arabic}`;
    case 'dua':
      return `(${source.title}) ${source.translation?.text ?? source.arabic}`;
    case 'fiqh': {
      const views = source.positions.map(({ schools, text }) => `${schools.join(', ')}: ${text}`);
      return [source.question, ...views].join(' | ');
    }
    case 'term':
      return `(${source.term}) ${source.definition}`;
  }
}

export function createPassage(corpus: Corpus, source: LibrarySource): Passage {
  const promptText = stripFootnoteMarks(getSourceText(corpus, source))
    .replace(ARABIC_MARKS, '')
    .replace(/\s+/g, ' ')
    .trim();
  return { source, promptText };
}

/** Counts the passage's line in the prompt, with its line break. */
export function countPassageTokens({ source, promptText }: Passage): number {
  return countTokens(`${formatSourceTag(source.id)} ${promptText}`) + 1;
}

/** Drops words from the end until the passage fits. Returns null if not even one word fits. */
export function truncatePassage(passage: Passage, maxTokenCount: number): Passage | null {
  const tokenCount = countPassageTokens(passage);
  if (tokenCount <= maxTokenCount) return passage;
  const words = passage.promptText.split(' ');
  const wordCount = Math.floor((words.length * maxTokenCount) / tokenCount);
  if (wordCount <= 0) return null;
  const promptText = `${words.slice(0, wordCount).join(' ')}…`;
  return truncatePassage({ ...passage, promptText }, maxTokenCount);
}
