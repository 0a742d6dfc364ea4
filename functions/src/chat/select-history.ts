import { replaceTags } from '@contracts/answer-tags';
import type { EarlierMessage } from '@contracts/chat';

import { TOKEN_BUDGETS } from './chat-limits';
import { countTokens } from '../models/count-tokens';

/** Returns the newest turns that fit the budget whole, starting with a question. */
function selectWholeTurns(messages: EarlierMessage[]): EarlierMessage[] {
  let tokenCount = 0;
  let startIndex = messages.length;
  for (const [index, { role, text }] of [...messages.entries()].reverse()) {
    tokenCount += countTokens(text);
    if (tokenCount > TOKEN_BUDGETS.history) break;
    if (role === 'user') startIndex = index;
  }
  return messages.slice(startIndex);
}

function truncateText(text: string, maxTokenCount: number): string {
  const tokenCount = countTokens(text);
  if (tokenCount <= maxTokenCount) return text;
  const characters = [...text];
  const characterCount = Math.floor((characters.length * maxTokenCount) / tokenCount);
  return truncateText(characters.slice(0, characterCount).join(''), maxTokenCount);
}

/** Returns the newest turn, with an equal share of the budget for each of its messages. */
function truncateNewestTurn(messages: EarlierMessage[]): EarlierMessage[] {
  const startIndex = messages.findLastIndex(({ role }) => role === 'user');
  const turn = startIndex === -1 ? [] : messages.slice(startIndex);
  return turn.map((message) => ({
    ...message,
    text: truncateText(message.text, TOKEN_BUDGETS.history / turn.length),
  }));
}

/** Returns the earlier messages that the model receives. The previous turn is always among them. */
export function selectHistory(earlierMessages: EarlierMessage[]): EarlierMessage[] {
  // Earlier tags are rewritten, because the model must cite only the current passages.
  const messages = earlierMessages
    .filter(({ text }) => text.trim() !== '')
    .map((message) => ({ ...message, text: replaceTags(message.text, (tagId) => `(${tagId})`) }));
  const wholeTurns = selectWholeTurns(messages);
  return wholeTurns.length > 0 ? wholeTurns : truncateNewestTurn(messages);
}
