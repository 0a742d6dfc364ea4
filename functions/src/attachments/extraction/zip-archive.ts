import { on } from 'node:events';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';

import { type Entry, fromBuffer, type Options, type ZipFile } from 'yauzl';

import { assertWithinLimit } from '../attachment-limits';

interface ZipEntry {
  path: string;
  declaredByteCount: number;
  /** The stream fails once it yields more than `declaredByteCount`. */
  openStream: () => Promise<Readable>;
}

const ZIP_SIGNATURE = 'PK\x03\x04';

const openZipFile = promisify<Buffer, Options, ZipFile>(fromBuffer);

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
}

export async function* listZipEntries(bytes: Buffer): AsyncGenerator<ZipEntry> {
  const zipFile = await openZipFile(bytes, { lazyEntries: true });
  const openReadStream = promisify<Entry, Readable>(zipFile.openReadStream.bind(zipFile));
  const entryEvents = on(zipFile, 'entry', { close: ['end'] });
  zipFile.readEntry();
  for await (const [entry] of entryEvents) {
    yield {
      path: entry.fileName,
      declaredByteCount: entry.uncompressedSize,
      openStream: () => openReadStream(entry),
    };
    zipFile.readEntry();
  }
}

/** Refuses an archive that expands past the limit, before a parser loads it into memory. */
export async function assertExpandedSize(bytes: Buffer): Promise<void> {
  let expandedByteCount = 0;
  for await (const { declaredByteCount, openStream } of listZipEntries(bytes)) {
    expandedByteCount += declaredByteCount;
    assertWithinLimit('expandedByteCount', expandedByteCount);
    // Reading the entry proves that its declared size is true.
    await finished((await openStream()).resume());
  }
}
