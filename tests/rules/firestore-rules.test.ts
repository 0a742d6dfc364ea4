import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { afterAll, describe, expect, it } from 'vitest';

import { UI_LANGUAGES } from '@contracts/languages';

import { LOOPBACK_HOST, PORTS } from '../../dev/addresses';

const USER = 'users/owner';
const CONVERSATION = `${USER}/conversations/id`;
const ANSWER = `${USER}/messages/id`;

const OWNER_READABLE_PATHS = [
  USER,
  CONVERSATION,
  ANSWER,
  ...['entitlement/current', 'ledger/id', 'consents/id', 'projects/id', 'exports/id'].map(
    (path) => `${USER}/${path}`,
  ),
];
const SERVER_ONLY_PATHS = [
  ...[
    'attachments/id',
    'attachments/id/attachmentSegments/id',
    'exports/id/exportParts/id',
    'leases/chat',
    'rateLimits/id',
    'requests/id',
  ].map((path) => `${USER}/${path}`),
  ...[
    'feedback',
    'identities',
    'releasedSubscriptions',
    'reports',
    'signInAttempts',
    'storeSubscriptions',
    'trialClaims',
  ].map((name) => `${name}/id`),
];
const ALL_PATHS = [...OWNER_READABLE_PATHS, ...SERVER_ONLY_PATHS];

const OWNER_UPDATES = [
  [USER, { uiLanguage: 'de' }],
  [CONVERSATION, { title: 'New title', updatedAt: serverTimestamp() }],
  [ANSWER, { isSaved: true, updatedAt: serverTimestamp() }],
] as const;

const DENIED = { code: 'permission-denied' };

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: `demo-${randomUUID().slice(0, 8)}`,
  firestore: {
    host: LOOPBACK_HOST,
    port: PORTS.firestore,
    rules: readFileSync('firestore.rules', 'utf8'),
  },
});
afterAll(() => environment.cleanup());

await environment.withSecurityRulesDisabled(async (context) => {
  const documents = {
    ...Object.fromEntries(
      ALL_PATHS.map((path) => [path, { uid: 'owner', deletedAt: null, role: 'assistant' }]),
    ),
    [`${USER}/conversations/deleted`]: { deletedAt: '2027-01-01T00:00:00.000Z' },
    [`${USER}/messages/question`]: { role: 'user' },
    'users/deleted': { deletedAt: '2027-01-01T00:00:00.000Z' },
  };
  const firestore = context.firestore();
  await Promise.all(
    Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)),
  );
});

const owner = environment.authenticatedContext('owner').firestore();

describe('the owner', () => {
  it.each(OWNER_READABLE_PATHS)('reads %s', async (path) => {
    expect((await getDoc(doc(owner, path))).exists()).toBe(true);
  });

  it.each(['conversations', 'messages', 'projects', 'ledger'])('lists their %s', async (name) => {
    expect((await getDocs(collection(owner, USER, name))).empty).toBe(false);
  });

  it.each(SERVER_ONLY_PATHS)('cannot read %s', async (path) => {
    await expect(getDoc(doc(owner, path))).rejects.toMatchObject(DENIED);
  });

  it('cannot list users', async () => {
    await expect(getDocs(collection(owner, 'users'))).rejects.toMatchObject(DENIED);
  });

  it('cannot query messages across users', async () => {
    await expect(getDocs(collectionGroup(owner, 'messages'))).rejects.toMatchObject(DENIED);
  });

  it.each(OWNER_UPDATES)('updates the permitted fields of %s', async (path, fields) => {
    await expect(updateDoc(doc(owner, path), fields)).resolves.toBeUndefined();
  });

  it.each(UI_LANGUAGES)('sets uiLanguage to %s', async (uiLanguage) => {
    await expect(updateDoc(doc(owner, USER), { uiLanguage })).resolves.toBeUndefined();
  });

  it.each(ALL_PATHS)('cannot write another field of %s', async (path) => {
    await expect(
      updateDoc(doc(owner, path), { plan: 'tier3', updatedAt: serverTimestamp() }),
    ).rejects.toMatchObject(DENIED);
  });

  it.each([
    ['a role', USER, { moderator: true }],
    ['an unknown language', USER, { uiLanguage: 'xx' }],
    ['a blank title', CONVERSATION, { title: ' ', updatedAt: serverTimestamp() }],
    [
      'a title of 81 characters',
      CONVERSATION,
      { title: 'a'.repeat(81), updatedAt: serverTimestamp() },
    ],
    ['a title that is not a string', CONVERSATION, { title: 1, updatedAt: serverTimestamp() }],
    ['a client updatedAt', CONVERSATION, { title: 'Title', updatedAt: new Date(0) }],
    [
      'a projectId',
      CONVERSATION,
      { title: 'Title', projectId: 'id', updatedAt: serverTimestamp() },
    ],
    [
      'the title of a deleted chat',
      `${USER}/conversations/deleted`,
      { title: 'Title', updatedAt: serverTimestamp() },
    ],
    ["an answer's text", ANSWER, { isSaved: true, text: 'Changed', updatedAt: serverTimestamp() }],
    ['an isSaved that is not a boolean', ANSWER, { isSaved: 'yes', updatedAt: serverTimestamp() }],
    [
      'isSaved on a question',
      `${USER}/messages/question`,
      { isSaved: true, updatedAt: serverTimestamp() },
    ],
  ])('cannot write %s', async (_name, path, fields) => {
    await expect(updateDoc(doc(owner, path), fields)).rejects.toMatchObject(DENIED);
  });

  it('cannot read after the account is deleted', async () => {
    const deletedUser = environment.authenticatedContext('deleted').firestore();

    await expect(getDocs(collection(deletedUser, 'users/deleted/messages'))).rejects.toMatchObject(
      DENIED,
    );
  });
});

const OTHER_CLIENTS = Object.entries({
  'another user': environment.authenticatedContext('other').firestore(),
  'a moderator': environment.authenticatedContext('moderator', { moderator: true }).firestore(),
  'a signed-out client': environment.unauthenticatedContext().firestore(),
});

describe.each(OTHER_CLIENTS)('%s', (_name, firestore) => {
  it.each(ALL_PATHS)('cannot read %s', async (path) => {
    await expect(getDoc(doc(firestore, path))).rejects.toMatchObject(DENIED);
  });

  it.each(ALL_PATHS)('cannot update %s', async (path) => {
    const fields = new Map(OWNER_UPDATES).get(path) ?? { status: 'resolved' };

    await expect(updateDoc(doc(firestore, path), fields)).rejects.toMatchObject(DENIED);
  });
});

describe.each([['the owner', owner], ...OTHER_CLIENTS])('%s', (_name, firestore) => {
  it.each(ALL_PATHS)('cannot create a document beside %s', async (path) => {
    await expect(setDoc(doc(firestore, `${path}-new`), { uid: 'owner' })).rejects.toMatchObject(
      DENIED,
    );
  });

  it.each(ALL_PATHS)('cannot delete %s', async (path) => {
    await expect(deleteDoc(doc(firestore, path))).rejects.toMatchObject(DENIED);
  });
});
