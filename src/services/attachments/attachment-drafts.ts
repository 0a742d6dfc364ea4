import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Attachment, MAX_ATTACHMENTS_PER_MESSAGE } from '@contracts/attachments';
import { getActivePlan } from '@contracts/entitlement';
import { AppError, getErrorCode } from '@contracts/errors';
import type { Plan } from '@contracts/plans';

import {
  type AttachmentDraft,
  createFailedState,
  createProgressState,
  getReadyAttachments,
  type UploadState,
} from './attachment-draft';
import { deleteUploads } from './delete-uploads';
import { getPickedFileKind } from './file-kinds';
import type { PickedFile } from './file-picker';
import { uploadFile } from './upload-file';
import type { ChatEngine } from '../chat/chat-engine';
import type { OpenChat } from '../chat/chat-state';
import type { CoreRuntime } from '../core-runtime';
import { reportUnexpectedError } from '../crash-reports/crash-reporter';

export interface AttachmentDrafts {
  store: StoreApi<{ drafts: AttachmentDraft[] }>;
  /** Starts uploading the files that fit, and throws `attachment_count_exceeded` if some do not. */
  addFiles: (files: PickedFile[]) => void;
  retryUpload: (draft: AttachmentDraft) => Promise<void>;
  removeDraft: (draft: AttachmentDraft) => Promise<void>;
  /** Clears the chips, calls `send` with their attachments, and restores them if it rejects. */
  sendWithAttachments: (send: (attachments: Attachment[]) => Promise<void>) => Promise<void>;
}

function getCurrentPlan({ session }: CoreRuntime): Plan {
  const entitlement = session.getSession()?.account.entitlement;
  return entitlement ? getActivePlan(entitlement, new Date()) : 'none';
}

export function createAttachmentDrafts(core: CoreRuntime, chat: ChatEngine): AttachmentDrafts {
  const { filePicker, crashReporter } = core.services;
  const store = createStore<{ drafts: AttachmentDraft[] }>(() => ({ drafts: [] }));
  const uploadControllers = new Map<string, AbortController>();
  /** The chips that a saved chat left in the composer. They outlast a temporary chat. */
  let savedChatDraftIds: string[] = [];

  function setUploadState(draftId: string, upload: UploadState): void {
    store.setState(({ drafts }) => ({
      drafts: drafts.map((draft) => (draft.id === draftId ? { ...draft, upload } : draft)),
    }));
  }

  async function uploadDraft({ id, file }: AttachmentDraft): Promise<void> {
    const controller = new AbortController();
    uploadControllers.set(id, controller);
    setUploadState(id, createProgressState(0));
    try {
      const attachment = await uploadFile(core, file, getCurrentPlan(core), {
        signal: controller.signal,
        onProgress: (progress) => setUploadState(id, createProgressState(progress)),
      });
      const isRemoved = store.getState().drafts.every((draft) => draft.id !== id);
      if (isRemoved) await deleteUploads(core, [attachment]);
      else setUploadState(id, { status: 'ready', attachment });
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      setUploadState(id, createFailedState(getErrorCode(error)));
    } finally {
      uploadControllers.delete(id);
    }
  }

  function addFiles(files: PickedFile[]): void {
    const freeCount = Math.max(0, MAX_ATTACHMENTS_PER_MESSAGE - store.getState().drafts.length);
    const addedDrafts = files.slice(0, freeCount).map((file) => ({
      id: randomUUID(),
      file,
      kind: getPickedFileKind(file),
      upload: createProgressState(0),
    }));
    store.setState(({ drafts }) => ({ drafts: [...drafts, ...addedDrafts] }));
    addedDrafts.forEach(uploadDraft);
    files.slice(freeCount).forEach(({ uri }) => filePicker.deleteFile(uri));
    if (files.length > freeCount) throw new AppError('attachment_count_exceeded');
  }

  function removeDraft(draft: AttachmentDraft): Promise<void> {
    store.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draft.id) }));
    // An abort does not stop an extraction, and only its response names the record to delete.
    if (draft.upload.status === 'uploading') uploadControllers.get(draft.id)?.abort();
    filePicker.deleteFile(draft.file.uri);
    return deleteUploads(core, getReadyAttachments([draft]));
  }

  async function sendWithAttachments(
    send: (attachments: Attachment[]) => Promise<void>,
  ): Promise<void> {
    const sentDrafts = store.getState().drafts;
    store.setState({ drafts: [] });
    try {
      await send(getReadyAttachments(sentDrafts));
    } catch (error) {
      store.setState(({ drafts }) => ({ drafts: [...sentDrafts, ...drafts] }));
      if (getErrorCode(error) === 'attachment_expired') {
        sentDrafts.forEach(({ id }) => setUploadState(id, createFailedState('attachment_expired')));
      }
      throw error;
    }
    sentDrafts.forEach(({ file }) => filePicker.deleteFile(file.uri));
  }

  /** Deletes the chips but `keptDraftIds` and, if `leftChat` is temporary, the files sent in it. */
  async function discardFiles(leftChat: OpenChat, keptDraftIds: string[] = []): Promise<void> {
    const drafts = store.getState().drafts.filter(({ id }) => !keptDraftIds.includes(id));
    const messages = leftChat.isTemporary ? leftChat.messages : [];
    await Promise.all([
      ...drafts.map(removeDraft),
      ...messages.map(({ attachments }) => deleteUploads(core, attachments)),
    ]);
  }

  filePicker.deleteAllFiles();
  chat.store.subscribe(({ conversationId }, previousChat) => {
    if (conversationId === previousChat.conversationId) return;
    if (previousChat.isTemporary) void discardFiles(previousChat, savedChatDraftIds);
    else if (previousChat.messages.length > 0)
      savedChatDraftIds = store.getState().drafts.map(({ id }) => id);
  });
  core.session.addSignOutTask(() => discardFiles(chat.store.getState()));
  // A session that the server ends runs no sign-out task.
  core.session.subscribeToUid(() => store.getState().drafts.forEach(removeDraft));

  return { store, addFiles, retryUpload: uploadDraft, removeDraft, sendWithAttachments };
}
