import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  type DocumentReference,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import type { z } from 'zod';

import { conversationSchema } from '@contracts/conversations';
import { AppError, type ErrorCode } from '@contracts/errors';
import { messageSchema } from '@contracts/messages';
import { projectSchema } from '@contracts/projects';

import {
  CHANGE_PAGE_SIZE,
  type CollectionName,
  type RemoteHistory,
  type SyncedDocuments,
} from './remote-history';

const REQUEST_TIMEOUT_MS = 60_000;

const DOCUMENT_SCHEMAS: { [Name in CollectionName]: z.ZodType<SyncedDocuments[Name]> } = {
  conversations: conversationSchema,
  messages: messageSchema,
  projects: projectSchema,
};

const ERROR_CODES: Record<string, ErrorCode> = {
  // firestore/lite reports a connection failure as `unknown`.
  unknown: 'network_unavailable',
  unavailable: 'network_unavailable',
  'deadline-exceeded': 'network_unavailable',
  'auth/network-request-failed': 'network_unavailable',
  'resource-exhausted': 'rate_limited',
  'not-found': 'not_found',
  // The rules deny an update of a missing or deleted document.
  'permission-denied': 'not_found',
};

/** Adds the timeout that firestore/lite lacks, and converts its expected errors. */
async function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new AppError('network_unavailable')), REQUEST_TIMEOUT_MS);
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    const code = error instanceof FirebaseError ? ERROR_CODES[error.code] : undefined;
    throw code ? new AppError(code) : error;
  } finally {
    clearTimeout(timer);
  }
}

function updateFields(ref: DocumentReference, fields: object): Promise<void> {
  return awaitResponse(updateDoc(ref, { ...fields, updatedAt: serverTimestamp() }));
}

export function createFirestoreHistory(firestore: Firestore): RemoteHistory {
  return {
    async readChanges(uid, collectionName, cursor) {
      const firstPage = query(
        collection(firestore, 'users', uid, collectionName),
        orderBy('updatedAt'),
        orderBy(documentId()),
        limit(CHANGE_PAGE_SIZE),
      );
      const page = cursor
        ? query(
            firstPage,
            startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.documentId),
          )
        : firstPage;
      const { docs } = await awaitResponse(getDocs(page));
      return docs.map((snapshot) => {
        const { seconds, nanoseconds }: Timestamp = snapshot.get('updatedAt');
        return {
          document: DOCUMENT_SCHEMAS[collectionName].parse(snapshot.data()),
          cursor: { seconds, nanoseconds, documentId: snapshot.id },
        };
      });
    },
    async readConversation(uid, conversationId) {
      const ref = doc(firestore, 'users', uid, 'conversations', conversationId);
      const snapshot = await awaitResponse(getDoc(ref));
      return conversationSchema.optional().parse(snapshot.data());
    },
    async readMessages(uid, conversationId) {
      const messages = query(
        collection(firestore, 'users', uid, 'messages'),
        where('conversationId', '==', conversationId),
      );
      const { docs } = await awaitResponse(getDocs(messages));
      return docs.map((snapshot) => messageSchema.parse(snapshot.data()));
    },
    renameConversation: (uid, conversationId, title) =>
      updateFields(doc(firestore, 'users', uid, 'conversations', conversationId), { title }),
    setAnswerSaved: (uid, answerId, isSaved) =>
      updateFields(doc(firestore, 'users', uid, 'messages', answerId), { isSaved }),
  };
}
