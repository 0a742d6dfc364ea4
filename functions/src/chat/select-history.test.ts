import { expect, it } from 'vitest';

import { TOKEN_BUDGETS } from './chat-limits';
import { selectHistory } from './select-history';
import { countTokens } from '../models/count-tokens';

function selectLongTurn(word: string) {
  const text = word.repeat(2_000);
  return selectHistory(['user', 'assistant'].map((role) => ({ role, text, language: 'en' })));
}

it.each(['word ', 'নামাজ ', '🕌'])('shortens a long turn of "%s" to the budget', (word) => {
  const [question, answer] = selectLongTurn(word);

  expect(countTokens(question.text) + countTokens(answer.text)).toBeLessThanOrEqual(
    TOKEN_BUDGETS.history,
  );
});

it('splits no surrogate pair', () => {
  const [question] = selectLongTurn('a🕌');

  expect(question.text.isWellFormed()).toBe(true);
});
