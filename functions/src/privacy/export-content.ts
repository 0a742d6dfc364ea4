import type { Query } from 'firebase-admin/firestore';

import { getLegalText } from './legal-texts';
import { queryTopLevelRecords } from './top-level-records';
import { exportAttachments } from '../attachments/export-attachments';
import { readPurchasesForExport } from '../billing/account-records';
import { countDocuments } from '../firestore/count-documents';
import { iterateQuery } from '../firestore/iterate-query';
import type { UserContext } from '../http/authenticate';

const FORMAT_VERSION = 1;

function queryRecords({ firestore, refs, uid }: UserContext): Record<string, Query> {
  return {
    consents: refs.consents,
    projects: refs.projects.where('deletedAt', '==', null),
    conversations: refs.conversations.where('deletedAt', '==', null),
    messages: refs.messages.orderBy('createdAt'),
    ledger: refs.ledger,
    ...queryTopLevelRecords(firestore, uid),
  };
}

export async function countRecords(context: UserContext): Promise<number> {
  const queries = [...Object.values(queryRecords(context)), context.refs.attachments];
  const counts = await Promise.all(queries.map(countDocuments));
  return counts.reduce((total, count) => total + count);
}

async function readAccountFields(context: UserContext): Promise<Record<string, unknown>> {
  const { auth, operator, refs, uid, user } = context;
  const [authUser, entitlement, purchases] = await Promise.all([
    auth.getUser(uid),
    refs.entitlement.get(),
    readPurchasesForExport(context, uid),
  ]);
  return {
    exportedAt: context.getCurrentTime(),
    // It states the purposes, recipients and retention periods.
    privacyNotice: getLegalText('privacy', user.uiLanguage, operator),
    user,
    signIn: { uid, profiles: authUser.providerData, ...authUser.metadata.toJSON() },
    entitlement: entitlement.data(),
    purchases,
  };
}

async function* readRecords(query: Query): AsyncGenerator<object> {
  for await (const snapshot of iterateQuery(query)) {
    yield {
      id: snapshot.id,
      ...snapshot.data(),
      updatedAt: snapshot.get('updatedAt')?.toDate(),
      // It identifies a moderator.
      resolvedBy: undefined,
    };
  }
}

async function* serializeArray(
  name: string,
  records: AsyncIterable<object>,
  onRecord: () => void,
): AsyncGenerator<string> {
  yield `,\n"${name}":[`;
  let separator = '\n';
  for await (const record of records) {
    yield separator + JSON.stringify(record);
    separator = ',\n';
    onRecord();
  }
  yield ']';
}

/** Yields the text of one JSON document, with a line per record, and calls `onRecord` for each. */
export async function* serializeAccount(
  context: UserContext,
  onRecord: () => void,
): AsyncGenerator<string> {
  yield `{"formatVersion":${FORMAT_VERSION}`;
  for (const [name, value] of Object.entries(await readAccountFields(context))) {
    yield `,\n"${name}":${JSON.stringify(value, null, 2)}`;
  }
  for (const [name, query] of Object.entries(queryRecords(context))) {
    yield* serializeArray(name, readRecords(query), onRecord);
  }
  yield* serializeArray('attachments', exportAttachments(context), onRecord);
  yield '}';
}
