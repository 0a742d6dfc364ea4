import type { DocumentReference, Query } from 'firebase-admin/firestore';

import { logError } from '../log-error';

const MAX_PAGE_COUNT = 250;

interface DueDocumentsJob {
  /** Names the job in the log. */
  name: string;
  query: Query;
  /** The field that holds a document's due time. */
  timeField: string;
  /** Also the number of documents that are processed concurrently. */
  pageSize: number;
}

/** Processes the documents that are due at `now`, oldest first. One that fails stays due for the next run. */
export async function processDueDocuments(
  { name, query, timeField, pageSize }: DueDocumentsJob,
  now: Date,
  processDocument: (ref: DocumentReference) => Promise<void>,
): Promise<void> {
  let pageQuery = query
    .where(timeField, '<=', now.toISOString())
    .orderBy(timeField)
    .select(timeField)
    .limit(pageSize);
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const { docs } = await pageQuery.get();
    await Promise.all(
      docs.map(({ ref }) =>
        processDocument(ref).catch((error: unknown) => logError(`${name} failed`, error)),
      ),
    );
    if (docs.length < pageSize) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
