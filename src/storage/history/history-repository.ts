import { z } from 'zod';

import { type Message, messageSchema } from '@contracts/messages';
import { projectSchema } from '@contracts/projects';

import { type KeyValueStore, parseRecord, serializeRecord } from '../key-value-store';
import {
  type CachedConversation,
  cachedConversationSchema,
  checkpointsSchema,
  lastChatSchema,
} from './history-records';
import { createWriteBuffer, type WriteBuffer } from './write-buffer';

const KEY_PREFIX = 'history/';

/** A key is `history/<uid>/<record type>`, then a conversation ID and a page index where they apply. */
const RECORD_SCHEMAS = {
  checkpoints: checkpointsSchema,
  projects: z.array(projectSchema),
  pendingDeletionIds: z.array(z.uuid()),
  lastChat: lastChatSchema,
  conversation: cachedConversationSchema,
  draft: z.string(),
  messages: z.array(messageSchema),
};
type RecordType = keyof typeof RECORD_SCHEMAS;
type Records = { [Type in RecordType]: z.output<(typeof RECORD_SCHEMAS)[Type]> };

/** Everything except message bodies. */
export interface HistorySnapshot extends Pick<
  Records,
  'checkpoints' | 'projects' | 'pendingDeletionIds'
> {
  lastChat: Records['lastChat'] | null;
  conversations: ReadonlyMap<string, CachedConversation>;
  /** Drafts by conversation ID. */
  drafts: ReadonlyMap<string, string>;
  corruptConversationIds: string[];
}

export interface HistoryRepository extends Pick<WriteBuffer, 'flush' | 'close'> {
  readSnapshot: () => Promise<HistorySnapshot>;
  /** A missing or corrupt page is empty. */
  readPages: (conversationId: string, pageIndexes: number[]) => Promise<Message[][]>;
  /** Buffers the record until the next flush. A null `value` removes it. */
  setRecord: <Type extends RecordType>(
    path: [type: Type, conversationId?: string, pageIndex?: number],
    value: Records[Type] | null,
  ) => void;
}

/** Removes the history of every account from the device, except that of `keptUid`. */
export async function eraseHistory(storage: KeyValueStore, keptUid: string | null): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && key.split('/')[1] !== keptUid,
  );
  if (keys.length > 0) await storage.multiRemove(keys);
}

export function createHistoryRepository(storage: KeyValueStore, uid: string): HistoryRepository {
  const buffer = createWriteBuffer(storage);
  const schemas: { [Type in RecordType]: z.ZodType<Records[Type]> } = RECORD_SCHEMAS;
  const getKey = (...path: unknown[]): string => `${KEY_PREFIX}${uid}/${path.join('/')}`;
  const getConversationId = (key: string): string => key.split('/')[3] ?? '';

  async function readRecord<Type extends RecordType>(type: Type): Promise<Records[Type] | null> {
    const [json = null] = await buffer.readValues([getKey(type)]);
    return parseRecord(json, schemas[type]);
  }

  /** Returns the valid records among `keys`, by conversation ID. */
  async function readRecordMap<Type extends RecordType>(
    type: Type,
    keys: string[],
  ): Promise<Map<string, Records[Type]>> {
    const values = await buffer.readValues(keys);
    const records = new Map<string, Records[Type]>();
    keys.forEach((key, index) => {
      const record = parseRecord(values[index] ?? null, schemas[type]);
      if (record) records.set(getConversationId(key), record);
    });
    return records;
  }

  async function readSnapshot(): Promise<HistorySnapshot> {
    const allKeys = await storage.getAllKeys();
    const getKeys = (type: RecordType): string[] => {
      const prefix = getKey(type, '');
      return allKeys.filter((key) => key.startsWith(prefix));
    };
    const [conversations, drafts, checkpoints, projects, pendingDeletionIds, lastChat] =
      await Promise.all([
        readRecordMap('conversation', getKeys('conversation')),
        readRecordMap('draft', getKeys('draft')),
        readRecord('checkpoints'),
        readRecord('projects'),
        readRecord('pendingDeletionIds'),
        readRecord('lastChat'),
      ]);
    const hasNoConversation = (key: string): boolean => !conversations.has(getConversationId(key));
    // Without its conversation's record, a page would outlive the deletion of that conversation.
    for (const key of getKeys('messages').filter(hasNoConversation)) buffer.setValue(key, null);

    const corruptKeys = getKeys('conversation').filter(hasNoConversation);
    if (!projects) delete checkpoints?.projects;
    return {
      conversations,
      drafts,
      lastChat,
      checkpoints: checkpoints ?? {},
      projects: projects ?? [],
      pendingDeletionIds: pendingDeletionIds ?? [],
      // Without checkpoints, the next sync reads every conversation anyway.
      corruptConversationIds: checkpoints ? corruptKeys.map(getConversationId) : [],
    };
  }

  return {
    flush: buffer.flush,
    close: buffer.close,
    readSnapshot,
    async readPages(conversationId, pageIndexes) {
      const keys = pageIndexes.map((pageIndex) => getKey('messages', conversationId, pageIndex));
      return (await buffer.readValues(keys)).map(
        (json) => parseRecord(json, schemas.messages) ?? [],
      );
    },
    setRecord(path, value) {
      buffer.setValue(getKey(...path), value === null ? null : serializeRecord(value));
    },
  };
}
