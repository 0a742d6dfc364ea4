import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { HistoryService } from '@/services/history/history-service';
import { compareTimestamps } from '@/services/history/history-state';
import type { Conversation } from '@contracts/conversations';
import type { Message } from '@contracts/messages';

import { useRuntime } from '../use-runtime';
import { useSortedConversations } from './use-history';

export interface SavedAnswer {
  questionText: string;
  answer: Message;
}

async function readSavedAnswers(
  history: HistoryService,
  conversation: Conversation,
): Promise<SavedAnswer[]> {
  const messages = await history.readMessages(conversation.id);
  return messages
    .filter(({ isSaved }) => isSaved)
    .map((answer) => ({
      answer,
      questionText: messages.find(({ id }) => id === answer.questionId)?.text ?? conversation.title,
    }));
}

/** Returns the saved answers from the cache, newest first, or undefined while they are being read. */
export function useSavedAnswers(): SavedAnswer[] | undefined {
  const { history } = useRuntime();
  const conversations = useSortedConversations().filter(
    ({ savedAnswerCount }) => savedAnswerCount > 0,
  );
  return useQuery({
    queryKey: ['savedAnswers', conversations.map(({ id, revision }) => [id, revision])],
    queryFn: async () => {
      const lists = await Promise.all(
        conversations.map((conversation) => readSavedAnswers(history, conversation)),
      );
      return lists
        .flat()
        .sort((first, second) =>
          compareTimestamps(second.answer.createdAt, first.answer.createdAt),
        );
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}
