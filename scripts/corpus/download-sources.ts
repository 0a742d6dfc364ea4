import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { computeDigest, findMismatchedFiles, type Manifest, type ManifestFile } from './manifest';

const FILE_TIMEOUT_MS = 300_000;

async function fetchFile({ url, digest }: ManifestFile): Promise<Uint8Array> {
  const response = await fetch(url, { signal: AbortSignal.timeout(FILE_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);
  const content = new Uint8Array(await response.arrayBuffer());
  const actualDigest = computeDigest(content);
  if (actualDigest !== digest)
    throw new Error(`expected SHA-256 ${digest}, received ${actualDigest}`);
  return content;
}

/** Fetches the files that are missing or altered, so a second run resumes an interrupted one. */
export async function downloadSources(
  manifest: Manifest,
  outputDirectory: string,
  reportProgress: (line: string) => void,
): Promise<void> {
  const files = findMismatchedFiles(manifest, outputDirectory);
  for (const [index, file] of files.entries()) {
    reportProgress(`[${index + 1}/${files.length}] ${file.relativePath}`);
    const content = await fetchFile(file).catch((error: Error) => {
      throw new Error(`Cannot download ${file.url}: ${error.message}`, { cause: error });
    });
    const filePath = path.join(outputDirectory, file.relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}
