import type { Cursor } from '@/storage/history/history-records';
import type { Conversation } from '@contracts/conversations';
import type { Message } from '@contracts/messages';
import type { Project } from '@contracts/projects';

export const CHANGE_PAGE_SIZE = 200;

/** The document type of each synchronized collection. */
export interface SyncedDocuments {
  conversations: Conversation;
  messages: Message;
  projects: Project;
}
export type CollectionName = keyof SyncedDocuments;

export interface Change<Name extends CollectionName> {
  document: SyncedDocuments[Name];
  cursor: Cursor;
}

/** The account's history in Firestore. An expected failure rejects with an `AppError`. */
export interface RemoteHistory {
  /** Returns up to `CHANGE_PAGE_SIZE` documents after `cursor`, in the order of their last change. */
  readChanges: <Name extends CollectionName>(
    uid: string,
    collectionName: Name,
    cursor: Cursor | null,
  ) => Promise<Change<Name>[]>;
  readConversation: (uid: string, conversationId: string) => Promise<Conversation | undefined>;
  readMessages: (uid: string, conversationId: string) => Promise<Message[]>;
  renameConversation: (uid: string, conversationId: string, title: string) => Promise<void>;
  setAnswerSaved: (uid: string, answerId: string, isSaved: boolean) => Promise<void>;
}
