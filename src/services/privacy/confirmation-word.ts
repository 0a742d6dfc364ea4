import { getNormalizedWords } from '@contracts/text-normalization';

/** Ignores case, accents, quotation marks and the spaces and direction marks that keyboards insert. */
export function isConfirmationWord(typedText: string, expectedWord: string): boolean {
  return getNormalizedWords(typedText).join(' ') === getNormalizedWords(expectedWord).join(' ');
}
