import { Keyboard } from 'react-native';

import { getLastQuestionText } from '@/services/chat/chat-state';
import { isCrisisMessage } from '@contracts/crisis/is-crisis-message';
import { type ErrorCode, getErrorCode } from '@contracts/errors';

import { playLightHaptic } from '../haptics';
import { openSubscription, type PaywallReason } from '../use-plan';
import { useRuntime } from '../use-runtime';
import { useShowError } from '../use-show-error';

const PAYWALL_REASONS: Partial<Record<ErrorCode, PaywallReason>> = {
  insufficient_credits: 'credits',
  subscription_required: 'expired',
};

interface QuestionActions {
  sendDraft: () => void;
  sendQuestion: (text: string) => void;
  retryLastAnswer: () => void;
  stopAnswer: () => void;
}

export function useQuestionActions(): QuestionActions {
  const { chat, session, attachments } = useRuntime();
  const showError = useShowError();

  function handleRefusal(error: unknown, question: string): void {
    const code = getErrorCode(error);
    const paywallReason = PAYWALL_REASONS[code];
    // These refusals mean that the cached account may be out of date.
    if (paywallReason || code === 'consent_required') session.refreshAccount().catch(showError);
    if (!paywallReason) showError(error);
    else if (!isCrisisMessage(question)) openSubscription(paywallReason);
  }

  function submitQuestion(question: string, send: () => Promise<void>): void {
    playLightHaptic();
    Keyboard.dismiss();
    send().catch((error: unknown) => handleRefusal(error, question));
  }

  return {
    sendDraft: () =>
      submitQuestion(chat.store.getState().draft, () =>
        attachments.sendWithAttachments(chat.sendDraft),
      ),
    sendQuestion: (text) => submitQuestion(text, () => chat.sendQuestion(text)),
    retryLastAnswer: () =>
      submitQuestion(getLastQuestionText(chat.store.getState()), chat.retryLastAnswer),
    stopAnswer: chat.stopAnswer,
  };
}
