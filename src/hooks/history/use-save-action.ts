import { useTranslation } from 'react-i18next';

import type { Message } from '@contracts/messages';

import type { AnswerAction } from '../chat/answer-action';
import { useRuntime } from '../use-runtime';
import { useHistoryState } from './use-history';

/** Returns null for an answer that is not in the history, such as one of a temporary chat. */
export function useSaveAction(answer: Message): AnswerAction | null {
  const { t } = useTranslation();
  const { history } = useRuntime();
  const isInHistory = useHistoryState(({ conversations }) =>
    conversations.has(answer.conversationId),
  );
  if (!isInHistory) return null;
  const { isSaved } = answer;
  return {
    id: 'save',
    icon: isSaved ? 'bookmark' : 'bookmark-outline',
    label: t(isSaved ? 'savedAnswers.remove' : 'savedAnswers.save'),
    isActive: isSaved,
    successMessage: t(isSaved ? 'savedAnswers.removed' : 'savedAnswers.saved'),
    perform: () => history.setAnswerSaved(answer, !isSaved),
  };
}
