import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { startTestServer } from './support/test-server';
import { bundleConsole } from '../../scripts/bundle-console';

const server = await startTestServer();
const consoleUrl = `${server.functionsBaseUrl}/serveWebPage/console`;

it('allows no inline or foreign script', async () => {
  const { headers } = await fetch(consoleUrl);

  expect(headers.get('content-security-policy').split('; ')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'"]),
  );
});

it('redirects the address with a trailing slash', async () => {
  const { url } = await fetch(`${consoleUrl}/`);

  expect(url).toBe(consoleUrl);
});

it('serves every file of the production bundle', async () => {
  const assetDirectory = await mkdtemp(path.join(tmpdir(), 'console-'));
  onTestFinished(() => rm(assetDirectory, { recursive: true }));
  await bundleConsole('console/index.ts', assetDirectory);
  server.dependencies.console = { ...server.dependencies.console, assetDirectory };

  const fileNames = await readdir(assetDirectory);
  const responses = await Promise.all(fileNames.map((name) => fetch(`${consoleUrl}/${name}`)));

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
});
