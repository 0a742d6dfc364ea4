import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';
import { expect, it, onTestFinished } from 'vitest';

import { createFakeStore } from './fake-store';
import { listenOnFreePort } from '../../../tests/support/serve-functions';

it('keeps a subscription across a restart', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'fake-store-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const dataPath = path.join(directory, 'store.json');
  const server = await listenOnFreePort(
    express().use(createFakeStore(() => new Date(), dataPath).router),
  );
  onTestFinished(server.close);
  const order = { store: 'play_store', storeAccountId: 'device', tier: 'tier2', accountTag: null };
  await fetch(`${server.url}/device/order`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(order),
  });
  await expect.poll(() => existsSync(dataPath)).toBe(true);

  const restartedStore = createFakeStore(() => new Date(), dataPath);

  expect(restartedStore.findByStoreAccount(order)).toMatchObject({
    tier: 'tier2',
    status: 'active',
  });
});
