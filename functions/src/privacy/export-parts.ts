import { gzipSync } from 'node:zlib';

import type { DocumentReference } from 'firebase-admin/firestore';

import { AppError } from '@contracts/errors';
import { GET_EXPORT_PART } from '@contracts/privacy';

import { readExportJob } from './export-jobs';
import { authenticateUser } from '../http/authenticate';
import { parseJsonBody } from '../http/parse-input';
import type { HttpHandler } from '../http/route';

/** A UTF-16 code unit takes at most 3 bytes, so a part fits a document of 1 MiB even uncompressed. */
export const MAX_PART_LENGTH = 330_000;

const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

export function getPartRef(jobRef: DocumentReference, partIndex: number): DocumentReference {
  return jobRef.collection('exportParts').doc(String(partIndex));
}

/** Regroups `texts` into parts. The app encodes each part alone, so none splits a surrogate pair. */
export async function* splitIntoParts(texts: AsyncIterable<string>): AsyncGenerator<string> {
  let buffer = '';
  for await (const text of texts) {
    buffer += text;
    while (buffer.length > MAX_PART_LENGTH) {
      const isInsidePair = HIGH_SURROGATE_PATTERN.test(buffer.charAt(MAX_PART_LENGTH - 1));
      const partLength = isInsidePair ? MAX_PART_LENGTH - 1 : MAX_PART_LENGTH;
      yield buffer.slice(0, partLength);
      buffer = buffer.slice(partLength);
    }
  }
  yield buffer;
}

/** Returns the document of a part, which holds the compressed response of `GET_EXPORT_PART`. */
export function encodePart(text: string): { content: Buffer } {
  return { content: gzipSync(JSON.stringify({ text })) };
}

export const sendExportPart: HttpHandler = async (dependencies, request, response) => {
  const context = await authenticateUser(dependencies, request);
  const { exportId, partIndex } = parseJsonBody(GET_EXPORT_PART.requestSchema, request);
  const [job, part] = await Promise.all([
    readExportJob(context),
    getPartRef(context.refs.exports.doc(exportId), partIndex).get(),
  ]);
  if (job?.id !== exportId) {
    throw new AppError('export_expired', `Export ${exportId} has expired or was deleted`);
  }
  if (job.status !== 'ready' || !part.exists) {
    throw new AppError('not_found', `Export ${exportId} has no finished part ${partIndex}`);
  }
  response.type('json').set('Content-Encoding', 'gzip').send(part.get('content'));
};
