import { type ChatRequest, MAX_EARLIER_MESSAGES } from '@contracts/chat';
import type { Exchange } from '@contracts/messages';

import type { OpenChat } from './chat-state';
import type { SettingsService } from '../settings/settings-service';

export function createChatRequest(
  chat: OpenChat,
  { question, answer }: Exchange,
  settings: SettingsService,
): ChatRequest {
  const earlierMessages = chat.messages.filter(({ id }) => id !== question.id && id !== answer.id);
  return {
    requestId: answer.requestId,
    conversationId: chat.conversationId,
    questionId: question.id,
    answerId: answer.id,
    text: question.text,
    uiLanguage: settings.getUiLanguage(),
    school: settings.store.getState().school,
    projectId: chat.projectId,
    attachmentIds: question.attachments.map(({ id }) => id),
    isSpoken: false,
    temporaryChat: chat.isTemporary
      ? {
          earlierMessages: earlierMessages
            .slice(-MAX_EARLIER_MESSAGES)
            .map(({ role, text, language }) => ({ role, text, language })),
          hasAttachments: earlierMessages.some(({ attachments }) => attachments.length > 0),
        }
      : null,
  };
}
