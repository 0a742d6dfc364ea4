import type { ImagePart, TextPart } from 'ai';
import type { Transaction } from 'firebase-admin/firestore';

import type { Attachment } from '@contracts/attachments';
import type { ChatRequest } from '@contracts/chat';
import type { Conversation } from '@contracts/conversations';
import type { Plan } from '@contracts/plans';
import type { FileSource } from '@contracts/sources';

import type { UserContext } from '../http/authenticate';

/** What the user's files contribute to one answer. */
export interface ChatAttachments {
  /** The files sent with this question. */
  sentAttachments: Attachment[];
  /** The one-time extraction charge of the files that no earlier request has charged. */
  credits: number;
  /** The whole content of those files. `credits` pays for it, so it is excluded from the input tokens. */
  fullContentParts: (TextPart | ImagePart)[];
  /** Relevant excerpts of files that were charged earlier. They count as ordinary input. */
  excerptParts: (TextPart | ImagePart)[];
  /** The files and pages that the model may cite. */
  sources: FileSource[];
  /** Records the charge. It runs after the commit's reads and before its writes, so it may do both. */
  markCharged: (transaction: Transaction) => Promise<void>;
}

/** Returns null when neither the question nor its chat has a file. */
export async function loadChatAttachments(
  context: UserContext,
  request: ChatRequest,
  conversation: Conversation | undefined,
  plan: Plan,
): Promise<ChatAttachments | null> {
  const hasEarlierAttachments = (request.temporaryChat ?? conversation)?.hasAttachments;
  if (request.attachmentIds.length === 0 && !hasEarlierAttachments) return null;
  // A static import would load the attachment code at every start of streamAnswer.
  const { readChatAttachments } = await import('../attachments/read-chat-attachments');
  return readChatAttachments(context, request, plan);
}
