import type { ImagePart, TextPart } from 'ai';
import type { Transaction, WriteBatch } from 'firebase-admin/firestore';

import type { Attachment } from '@contracts/attachments';
import type { ChatRequest } from '@contracts/chat';
import type { Conversation } from '@contracts/conversations';
import type { Plan } from '@contracts/plans';
import type { FileSource } from '@contracts/sources';

import type { UserContext } from '../http/authenticate';

export interface FileQuery {
  question: string;
  searchTerms: string[];
}

export interface FilePromptContent {
  /** The whole content of this turn's files. It is charged separately from the input tokens. */
  fullContentParts: (TextPart | ImagePart)[];
  /** Relevant excerpts of files that were charged earlier. They count as ordinary input. */
  excerptParts: (TextPart | ImagePart)[];
  /** The input tokens of the images in `excerptParts`. */
  excerptImageTokens: number;
  /** The files and pages that the model may cite. */
  sources: FileSource[];
}

/** What the user's files contribute to one answer. */
export interface ChatAttachments {
  /** The files sent with this question. */
  sentAttachments: Attachment[];
  /** The one-time extraction charge of the files that no earlier request has charged. */
  credits: number;
  createPromptContent: (query: FileQuery) => FilePromptContent;
  /** Assigns the sent files to the conversation, in the batch that admits the request. */
  markSent: (batch: WriteBatch) => void;
  /** Records the charge. It runs after the commit's reads and before its writes, so it may do both. */
  markCharged: (transaction: Transaction) => Promise<void>;
  /** Runs in place of `markCharged` after a Stop that cost nothing. */
  markCancelled: (transaction: Transaction) => Promise<void>;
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
