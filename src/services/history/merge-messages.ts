import { replaceEqualDeep } from '@tanstack/react-query';

import { isAnswerInProgress, mergeAnswers, type Message } from '@contracts/messages';

import { compareTimestamps } from './history-state';

/** A stream and a sync deliver copies of the same answer in any order. */
function isOutdated(incoming: Message, current: Message): boolean {
  if (isAnswerInProgress(incoming)) return true;
  if (current.status === 'done') return incoming.status !== 'done';
  return (
    incoming.requestId === current.requestId && incoming.creditsCharged < current.creditsCharged
  );
}

function mergeMessage(current: Message | undefined, incoming: Message): Message {
  if (!current) return incoming;
  if (isOutdated(incoming, current)) return current;
  return replaceEqualDeep(current, {
    ...mergeAnswers(current, incoming),
    isSaved: incoming.isSaved,
  });
}

/** Returns both lists as one, oldest first. A message that did not change keeps its identity. */
export function mergeMessages(currentMessages: Message[], incomingMessages: Message[]): Message[] {
  const messagesById = new Map(currentMessages.map((message) => [message.id, message]));
  for (const incoming of incomingMessages) {
    messagesById.set(incoming.id, mergeMessage(messagesById.get(incoming.id), incoming));
  }
  return [...messagesById.values()].sort((first, second) =>
    compareTimestamps(first.createdAt, second.createdAt),
  );
}
