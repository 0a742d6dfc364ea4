import { FieldPath, type Query } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { PAGE_SIZE } from '@contracts/moderation';
import type { PageCursor } from '@contracts/submissions';

import { countDocuments } from '../firestore/count-documents';

interface Page<Item> {
  items: Item[];
  nextCursor: PageCursor;
}

/** Reads the page of `query` after `cursor`, newest first, with only the fields of `itemSchema`. */
export async function readPage<Schema extends z.ZodObject>(
  query: Query,
  cursor: PageCursor,
  itemSchema: Schema,
): Promise<Page<z.output<Schema>>> {
  const sortedQuery = query.orderBy('createdAt', 'desc').orderBy(FieldPath.documentId(), 'desc');
  const pageQuery = cursor ? sortedQuery.startAfter(cursor.createdAt, cursor.id) : sortedQuery;
  const [{ docs }, remainingCount] = await Promise.all([
    pageQuery
      .select(...Object.keys(itemSchema.shape))
      .limit(PAGE_SIZE)
      .get(),
    countDocuments(pageQuery.limit(PAGE_SIZE + 1)),
  ]);
  const lastDocument = remainingCount > PAGE_SIZE ? docs.at(-1) : undefined;
  return {
    items: docs.map((document) => itemSchema.parse(document.data())),
    nextCursor: lastDocument
      ? { createdAt: lastDocument.get('createdAt'), id: lastDocument.id }
      : null,
  };
}
