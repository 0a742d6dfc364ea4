import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

import type { Manifest } from './manifest';

/** The files of one source, as its importer sees them. */
export interface SourceFiles {
  credit: string | undefined;
  listFileNames: (pattern: RegExp) => string[];
  /** Reads .json, .json.gz, or .jsonl as an array. An error names the file. */
  readFile: <Content>(fileName: string, schema: z.ZodType<Content>) => Content;
}

function parseFile(filePath: string): unknown {
  const bytes = readFileSync(filePath);
  const text = (filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
  if (!filePath.endsWith('.jsonl')) return JSON.parse(text);
  return text
    .trim()
    .split('\n')
    .map((line): unknown => JSON.parse(line));
}

function describeError(error: unknown): string {
  const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
  return issue ? `${issue.message} at "${issue.path.join('.')}"` : String(error);
}

export function openSourceFiles(
  manifest: Manifest,
  sourceDirectory: string,
  directory: string,
): SourceFiles {
  const entry = manifest.find((candidate) => candidate.directory === directory);
  return {
    credit: entry?.credit,
    listFileNames: (pattern) =>
      Object.keys(entry?.files ?? {}).filter((name) => pattern.test(name)),
    readFile: (fileName, schema) => {
      const filePath = path.join(sourceDirectory, directory, fileName);
      try {
        return schema.parse(parseFile(filePath));
      } catch (error) {
        throw new Error(`Cannot import ${filePath}: ${describeError(error)}`);
      }
    },
  };
}
