import { normalizeText } from '../text-normalization';

/**
 * One language's phrases. A phrase matches whole words, after `normalizeText` has folded both it and
 * the message. `(a|b)` and `?` work as in a regular expression, `*` is the rest of a word, and ` ... `
 * is a gap of up to `MAX_GAP_WORD_COUNT` words.
 */
export interface CrisisPhrases {
  selfHarm: string[];
  abuse: string[];
  /** Harmless wording that overlaps a phrase above, such as "die as a Muslim". It is removed first. */
  exceptions: string[];
}

const MAX_GAP_WORD_COUNT = 4;

/** Returns a global pattern for text that has one space before and after each word. */
export function compilePhrases(phrases: string[]): RegExp {
  const alternatives = normalizeText(phrases.join('|'))
    .replace(/\(/g, '(?:')
    .replace(/\*/g, '[^ ]*')
    .replace(/ \.\.\. /g, `(?: [^ ]+){0,${MAX_GAP_WORD_COUNT}} `);
  return new RegExp(` (?:${alternatives})(?= )`, 'g');
}
