import { Firestore } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';

import { hasIndex } from './support/query-indexes';
import { PROJECT_ID } from '../../dev/addresses';

const firestore = new Firestore({ projectId: PROJECT_ID });
const messages = firestore.collection('messages');

it.each([
  [
    'a declared composite index',
    messages.where('conversationId', '==', 'id').orderBy('createdAt', 'desc'),
  ],
  ['an automatic index', messages.orderBy('updatedAt')],
])('accepts a query with %s', (_name, query) => {
  expect(hasIndex(query.toProto().structuredQuery)).toBe(true);
});

it.each([
  ['a composite query', messages.where('language', '==', 'en').orderBy('createdAt')],
  ['a collection group query', firestore.collectionGroup('messages').where('language', '==', 'en')],
  ['a query on an exempt field', messages.where('text', '==', 'sabr')],
])('rejects %s without an index', (_name, query) => {
  expect(hasIndex(query.toProto().structuredQuery)).toBe(false);
});
