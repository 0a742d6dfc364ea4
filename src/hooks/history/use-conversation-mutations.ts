import { useTranslation } from 'react-i18next';

import { useRuntime } from '../use-runtime';
import { useShowError } from '../use-show-error';
import { showToast, TOAST_DURATION_MS } from '../use-toast';

/** Outlasts the toast, whose timer starts one render later. */
const UNDO_DURATION_MS = TOAST_DURATION_MS + 1_000;

interface ConversationMutations {
  /** Rejects, so that the form can show the error beside the typed title. */
  renameConversation: (conversationId: string, title: string) => Promise<void>;
  moveConversation: (conversationId: string, projectId: string | null) => void;
  deleteConversation: (conversationId: string) => void;
}

export function useConversationMutations(): ConversationMutations {
  const { t } = useTranslation();
  const { history } = useRuntime();
  const showError = useShowError();
  return {
    renameConversation: history.renameConversation,
    moveConversation(conversationId, projectId) {
      history
        .moveConversation(conversationId, projectId)
        .then(
          () => showToast(t(projectId ? 'projects.chatMoved' : 'projects.chatRemoved')),
          showError,
        );
    },
    deleteConversation(conversationId) {
      history
        .deleteConversation(conversationId, UNDO_DURATION_MS)
        .then(
          (undoDeletion) =>
            showToast(t('history.deleted'), { label: t('history.undo'), onPress: undoDeletion }),
          showError,
        );
    },
  };
}
