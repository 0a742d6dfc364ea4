import { type ChatState, getLastQuestionText } from '@/services/chat/chat-state';
import { isCrisisMessage } from '@contracts/crisis/is-crisis-message';

import { useChatState } from '../chat/use-chat';

function useIsCrisisText(selectText: (state: ChatState) => string): boolean {
  return isCrisisMessage(useChatState(selectText));
}

/** Checks the draft and the last question, on the device. A refused question returns to the draft. */
export function useHasCrisisMessage(): boolean {
  const isCrisisDraft = useIsCrisisText((state) => state.draft);
  const isCrisisQuestion = useIsCrisisText(getLastQuestionText);
  return isCrisisDraft || isCrisisQuestion;
}
