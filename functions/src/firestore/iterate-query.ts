import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 500;

/** Yields every document of `query`, with one page in memory at a time. */
export async function* iterateQuery(query: Query): AsyncGenerator<QueryDocumentSnapshot> {
  const pageQuery = query.limit(PAGE_SIZE);
  let page = await pageQuery.get();
  yield* page.docs;
  while (page.size === PAGE_SIZE) {
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
    yield* page.docs;
  }
}
