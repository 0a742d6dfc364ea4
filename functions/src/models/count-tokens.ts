import { countTokens as countEncodedTokens } from 'gpt-tokenizer/encoding/o200k_base';

/** Counts tokens for budgets, and for charges when the provider reports no usage. */
export function countTokens(text: string): number {
  // The tokenizer throws on text such as "<|endoftext|>" unless no special token is disallowed.
  return countEncodedTokens(text, { disallowedSpecial: new Set() });
}
