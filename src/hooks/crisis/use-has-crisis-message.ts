import { isCrisisMessage } from '@contracts/crisis/is-crisis-message';

import { useChatState } from '../chat/use-chat';

/** Checks the draft and the last question, on the device. A refused question returns to the draft. */
export function useHasCrisisMessage(): boolean {
  const draft = useChatState((state) => state.draft);
  const lastQuestion = useChatState(({ messages }) => messages.at(-2)?.text ?? '');
  return isCrisisMessage(draft) || isCrisisMessage(lastQuestion);
}
