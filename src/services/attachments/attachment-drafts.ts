import type { Attachment } from '@contracts/attachments';

import type { ChatEngine } from '../chat/chat-engine';
import type { CoreRuntime } from '../core-runtime';

export interface AttachmentDrafts {
  /** Clears the chips, calls `send` with their attachments, and restores them if it rejects. */
  sendWithAttachments: (send: (attachments: Attachment[]) => Promise<void>) => Promise<void>;
}

// SEAM
export function createAttachmentDrafts(_core: CoreRuntime, _chat: ChatEngine): AttachmentDrafts {
  return { sendWithAttachments: (send) => send([]) };
}
