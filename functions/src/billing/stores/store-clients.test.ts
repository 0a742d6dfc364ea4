import { createPublicKey } from 'node:crypto';

import { jwtVerify, UnsecuredJWT } from 'jose';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { readAppStoreState } from './app-store';
import { getPlayAccessToken } from './play-access-token';
import { readPlayStoreState } from './play-store';
import { createFakeStoreConfig } from '../../../../dev/functions/store-config';

const { appStore, playStore } = createFakeStoreConfig('http://127.0.0.1');
afterEach(() => vi.unstubAllGlobals());

/** Answers each request with the next entry: an HTTP status, or a JSON body. */
function mockResponses(...entries: (number | object)[]) {
  const fetchMock = vi.fn();
  for (const entry of entries) {
    fetchMock.mockResolvedValueOnce(
      typeof entry === 'number' ? new Response(null, { status: entry }) : Response.json(entry),
    );
  }
  vi.stubGlobal('fetch', fetchMock);
  return fetchMock;
}

describe('App Store', () => {
  function buildStatuses(transactionOverrides = {}) {
    const transaction = {
      originalTransactionId: '1',
      webOrderLineItemId: '2',
      productId: 'tabayyun.tier1.monthly',
      purchaseDate: 0,
      expiresDate: 1,
      transactionReason: 'PURCHASE',
      environment: 'Sandbox',
      ...transactionOverrides,
    };
    const item = {
      status: 1,
      signedTransactionInfo: new UnsecuredJWT(transaction).encode(),
      signedRenewalInfo: new UnsecuredJWT({ autoRenewStatus: 1 }).encode(),
    };
    return { data: [{ lastTransactions: [item] }] };
  }

  it('signs its token with the configured key', async () => {
    const fetchMock = mockResponses(buildStatuses());

    await readAppStoreState(appStore, '1');

    const token = fetchMock.mock.calls[0][1].headers.Authorization.replace('Bearer ', '');
    expect(await jwtVerify(token, createPublicKey(appStore.privateKey))).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: appStore.keyId },
      payload: { iss: appStore.issuerId, bid: appStore.bundleId, aud: 'appstoreconnect-v1' },
    });
  });

  it('asks the sandbox when production answers 401', async () => {
    mockResponses(401, buildStatuses());

    expect(await readAppStoreState(appStore, '1')).toMatchObject({ isSandbox: true });
  });

  it.each([
    ['a rejected key', [401, 401]],
    ['a key that only production rejects', [401, 404]],
    ['a sandbox failure', [404, 503]],
  ])('treats %s as an outage, not as an invalid purchase', async (_description, statuses) => {
    mockResponses(...statuses);

    await expect(readAppStoreState(appStore, '1')).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });

  it('treats an unexpected body as an outage', async () => {
    mockResponses({ data: 'maintenance' });

    await expect(readAppStoreState(appStore, '1')).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });

  it('refuses a product that is not a tier', async () => {
    mockResponses(buildStatuses({ productId: 'other.product' }));

    await expect(readAppStoreState(appStore, '1')).rejects.toMatchObject({
      code: 'purchase_invalid',
    });
  });
});

describe('Play', () => {
  const TOKEN_RESPONSE = { access_token: 'token', expires_in: 3_600 };
  const LINE_ITEM = {
    productId: 'tabayyun.tier3.monthly',
    expiryTime: '2027-04-01T00:00:00.123456789Z',
    latestSuccessfulOrderId: 'GPA.1',
  };

  function readPurchase(overrides: object) {
    mockResponses(TOKEN_RESPONSE, {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      startTime: '2027-03-01T00:00:00Z',
      lineItems: [LINE_ITEM],
      ...overrides,
    });
    return readPlayStoreState({ ...playStore }, 'purchase-token');
  }

  it('signs its assertion with the service account key', async () => {
    const fetchMock = mockResponses(TOKEN_RESPONSE);

    await getPlayAccessToken({ ...playStore });

    const assertion = fetchMock.mock.calls[0][1].body.get('assertion');
    const { payload } = await jwtVerify(assertion, createPublicKey(playStore.privateKey));
    expect(payload).toMatchObject({ iss: playStore.serviceAccountEmail, aud: playStore.tokenUrl });
  });

  it('reuses an access token', async () => {
    const config = { ...playStore };
    const fetchMock = mockResponses(TOKEN_RESPONSE);

    await getPlayAccessToken(config);
    await getPlayAccessToken(config);

    expect(fetchMock).toHaveBeenCalledOnce();
  });

  it('takes the newer of two line items after a deferred downgrade', async () => {
    const newerItem = {
      productId: 'tabayyun.tier1.monthly',
      expiryTime: '2027-05-01T00:00:00Z',
      latestSuccessfulOrderId: 'GPA.2..0',
    };

    expect(await readPurchase({ lineItems: [LINE_ITEM, newerItem] })).toMatchObject({
      tier: 'tier1',
      paymentId: 'GPA.2..0',
      endsAt: '2027-05-01T00:00:00.000Z',
    });
  });

  it('reads the account of a resubscription that was made in the store', async () => {
    const outOfAppPurchaseContext = {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'tag' },
    };

    expect(await readPurchase({ outOfAppPurchaseContext })).toMatchObject({ accountTag: 'tag' });
  });

  it('reports a paused subscription', async () => {
    expect(await readPurchase({ subscriptionState: 'SUBSCRIPTION_STATE_PAUSED' })).toMatchObject({
      status: 'paused',
    });
  });

  it('reports an abandoned pending purchase as void', async () => {
    expect(
      await readPurchase({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED' }),
    ).toBe('void');
  });
});
