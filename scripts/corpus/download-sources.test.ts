import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeEach, expect, it, vi } from 'vitest';

import { downloadSources } from './download-sources';
import { computeDigest } from './manifest';

let outputDirectory;
let manifest;
let responses;
let reportProgress;

beforeEach(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'corpus-download-'));
  responses = { '/a.json': 'first', '/topics/b.json': 'second' };
  reportProgress = vi.fn();
  const server = createServer(({ url }, response) => {
    response.writeHead(url in responses ? 200 : 404).end(responses[url]);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  manifest = [
    {
      directory: 'source',
      baseUrl: `http://127.0.0.1:${server.address().port}/`,
      files: { 'a.json': computeDigest('first'), 'topics/b.json': computeDigest('second') },
    },
  ];
  return () => {
    server.close();
    rmSync(outputDirectory, { recursive: true });
  };
});

const runDownload = () => downloadSources(manifest, outputDirectory, reportProgress);

it('writes a file at its path in the manifest', async () => {
  await runDownload();

  expect(readFileSync(path.join(outputDirectory, 'source/topics/b.json'), 'utf8')).toBe('second');
});

it('reports its progress', async () => {
  await runDownload();

  expect(reportProgress.mock.calls).toEqual([
    ['[1/2] source/a.json'],
    ['[2/2] source/topics/b.json'],
  ]);
});

it('fetches only the altered file on a second run', async () => {
  await runDownload();
  writeFileSync(path.join(outputDirectory, 'source/a.json'), 'fir');

  await runDownload();

  expect(reportProgress).toHaveBeenLastCalledWith('[1/1] source/a.json');
});

it('refuses a file with another digest, and does not keep it', async () => {
  responses['/a.json'] = 'altered';

  await expect(runDownload()).rejects.toThrow(/a\.json: expected SHA-256/);
  expect(readdirSync(outputDirectory)).toEqual([]);
});

it('names a file that the server lacks', async () => {
  delete responses['/topics/b.json'];

  await expect(runDownload()).rejects.toThrow('b.json: HTTP status 404');
});
