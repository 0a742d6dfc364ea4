import { getNormalizedWords, normalizeText } from '@contracts/text-normalization';

const FORMULAS = normalizeText(
  [
    'أعوذ بالله من الشيطان الرجيم بسم الله الرحمن الرحيم',
    'والحمد لله رب العالمين',
    'أشهد أن لا إله إلا الله وحده',
    'لا حول ولا قوة إلا بالله',
    'صدق الله العظيم',
    'إنا لله وإنا إليه راجعون',
  ].join('\n'),
);

/** True for an everyday phrase, such as the basmala, that is said without the intent to quote. */
export function isFormula(text: string): boolean {
  const words = getNormalizedWords(text);
  return words.length > 0 && FORMULAS.includes(words.join(' '));
}
