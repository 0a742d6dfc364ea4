import { readdirSync, readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { DELETE_ACCOUNT } from '@contracts/privacy';
import { purgeAccounts } from '@functions/privacy/purge-accounts';

import { createActiveUser, exportAccount } from './support/account-data';
import { createSignInDriver } from './support/sign-in';
import { startTestServer } from './support/test-server';
import { readAllDocuments } from '../support/firestore-scan';

/** Add a new collection to one of these lists, and to `createActiveUser` a step that fills it. */
const EXPORT_FIELDS = {
  users: 'user',
  entitlement: 'entitlement',
  consents: 'consents',
  projects: 'projects',
  conversations: 'conversations',
  messages: 'messages',
  attachments: 'attachments',
  attachmentSegments: 'attachments',
  ledger: 'ledger',
  storeSubscriptions: 'purchases',
  reports: 'reports',
  feedback: 'feedback',
};
const OPERATIONAL_COLLECTIONS = [
  'exportParts',
  'exports',
  'identities',
  'leases',
  'rateLimits',
  'requests',
];
const RETAINED_COLLECTIONS = ['releasedSubscriptions', 'trialClaims'];
/** A ticket is deleted when it is redeemed, before the account exists. */
const TICKET_COLLECTION = 'signInAttempts';

const server = await startTestServer();
const users = [await createActiveUser(server), await createSignInDriver(server).signIn('apple')];
const exportedAccount = await exportAccount(server, users[0]);
const initialPaths = Object.keys(await readAllDocuments(server.firestore));

function findCollectionsInSource() {
  const source = readdirSync('functions/src', { recursive: true })
    .filter((file) => file.endsWith('.ts'))
    .map((file) => readFileSync(`functions/src/${file}`, 'utf8'))
    .join('\n');
  return new Set(source.match(/(?<=\.collection\(')\w+/g));
}

it('lists every collection that the functions use', () => {
  expect(findCollectionsInSource()).toEqual(
    new Set([
      ...Object.keys(EXPORT_FIELDS),
      ...OPERATIONAL_COLLECTIONS,
      ...RETAINED_COLLECTIONS,
      TICKET_COLLECTION,
    ]),
  );
});

it.each([...Object.keys(EXPORT_FIELDS), ...OPERATIONAL_COLLECTIONS])(
  'has test data in %s',
  (collection) => {
    expect(initialPaths.map((path) => path.split('/').at(-2))).toContain(collection);
  },
);

it.each(Object.entries(EXPORT_FIELDS))('exports %s as %s', (_collection, field) => {
  expect(Object.keys(exportedAccount[field])).not.toEqual([]);
});

it('leaves only keyed hashes in Firestore after every account is deleted', async () => {
  for (const user of users) await user.callEndpoint(DELETE_ACCOUNT, { isConfirmed: true });

  await purgeAccounts(server.dependencies);

  expect(Object.entries(await readAllDocuments(server.firestore)).sort()).toEqual([
    [
      expect.stringMatching(/^releasedSubscriptions\/[\da-f]{64}$/),
      { creditsUsed: expect.any(Number), expiresAt: expect.any(String) },
    ],
    ...users.map(() => [expect.stringMatching(/^trialClaims\/[\da-f]{64}$/), {}]),
  ]);
});
