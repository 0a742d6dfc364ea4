import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import manifest from './manifest.json';

export interface ManifestEntry {
  directory: string;
  baseUrl: string;
  /** SHA-256 digests by path within `directory`. */
  files: Partial<Record<string, string>>;
  /** Replaces the publisher's credit when the files are not the publisher's. */
  credit?: string;
}
export type Manifest = ManifestEntry[];

export interface ManifestFile {
  /** Relative to the source directory. */
  relativePath: string;
  url: string;
  digest: string;
}

export const PRODUCTION_MANIFEST: Manifest = manifest;

/** Returns the directory that `corpus:download` writes and a production build reads. */
export function getFullSourceDirectory(): string {
  return path.resolve(process.env.CORPUS_SOURCE_DIRECTORY || '.local/corpus/sources');
}

export function computeDigest(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

export function listManifestFiles(entries: Manifest): ManifestFile[] {
  return entries.flatMap(({ directory, baseUrl, files }) =>
    Object.entries(files).map(([fileName, digest = '']) => ({
      relativePath: `${directory}/${fileName}`,
      url: `${baseUrl}${fileName}`,
      digest,
    })),
  );
}

/** Returns the files of `entries` that `sourceDirectory` lacks or holds with another digest. */
export function findMismatchedFiles(entries: Manifest, sourceDirectory: string): ManifestFile[] {
  return listManifestFiles(entries).filter(({ relativePath, digest }) => {
    const filePath = path.join(sourceDirectory, relativePath);
    return !existsSync(filePath) || computeDigest(readFileSync(filePath)) !== digest;
  });
}
