import { useStore } from 'zustand';

import { type AttachmentDraft, getReadyAttachments } from '@/services/attachments/attachment-draft';
import { calculateAttachmentCredits } from '@contracts/credits';

import { useRuntime } from '../use-runtime';

interface AttachmentDraftList {
  drafts: AttachmentDraft[];
  /** The cost of the files that are ready. */
  totalCredits: number;
  retryUpload: (draft: AttachmentDraft) => void;
  removeDraft: (draft: AttachmentDraft) => void;
}

export function useAttachmentDrafts(): AttachmentDraftList {
  const { store, retryUpload, removeDraft } = useRuntime().attachments;
  const drafts = useStore(store, (state) => state.drafts);
  const totalCredits = getReadyAttachments(drafts).reduce(
    (credits, { extractedTokens }) => credits + calculateAttachmentCredits(extractedTokens),
    0,
  );
  return { drafts, totalCredits, retryUpload, removeDraft };
}
