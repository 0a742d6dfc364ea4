import { getNormalizedWords } from '../text-normalization';
import { compilePhrases } from './crisis-phrases';
import { ARABIC_PHRASES } from './phrases/arabic';
import { BENGALI_PHRASES } from './phrases/bengali';
import { BOSNIAN_PHRASES } from './phrases/bosnian';
import { ENGLISH_PHRASES } from './phrases/english';
import { FRENCH_PHRASES } from './phrases/french';
import { GERMAN_PHRASES } from './phrases/german';
import { INDONESIAN_PHRASES } from './phrases/indonesian';
import { PERSIAN_PHRASES } from './phrases/persian';
import { ROMANIZED_URDU_PHRASES } from './phrases/romanized-urdu';
import { TURKISH_PHRASES } from './phrases/turkish';
import { URDU_PHRASES } from './phrases/urdu';

const LANGUAGE_PATTERNS = [
  ARABIC_PHRASES,
  BENGALI_PHRASES,
  BOSNIAN_PHRASES,
  ENGLISH_PHRASES,
  FRENCH_PHRASES,
  GERMAN_PHRASES,
  INDONESIAN_PHRASES,
  PERSIAN_PHRASES,
  ROMANIZED_URDU_PHRASES,
  TURKISH_PHRASES,
  URDU_PHRASES,
].map(({ selfHarm, abuse, exceptions }) => ({
  crisisPattern: compilePhrases([...selfHarm, ...abuse]),
  exceptionPattern: compilePhrases(exceptions),
}));

/** As in "dieee". */
const REPEATED_CHARACTERS = /(.)\1{2,}/g;

/**
 * Returns true when `text` says that its writer, or someone close to them, is at risk of self-harm
 * or abuse. Every language is checked, since a message need not be in the UI's language.
 */
export function isCrisisMessage(text: string): boolean {
  const words = ` ${getNormalizedWords(text).join(' ').replace(REPEATED_CHARACTERS, '$1')} `;
  return LANGUAGE_PATTERNS.some(
    ({ crisisPattern, exceptionPattern }) =>
      words.replace(exceptionPattern, ' _').search(crisisPattern) !== -1,
  );
}
