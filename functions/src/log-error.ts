import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

const errorFieldsSchema = z.object({
  name: z.string().optional(),
  code: z.union([z.string(), z.number()]).optional(),
  statusCode: z.number().optional(),
});

function getStackFrames(error: unknown): string[] {
  if (!(error instanceof Error)) return [];
  const lines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return lines.filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
}

/**
 * Logs the name, code, status and stack frames of `error`. The message is omitted: errors of the
 * AI SDK and of parsers quote the user's text.
 */
export function logError(summary: string, error: unknown): void {
  const fields = errorFieldsSchema.safeParse(error).data;
  logger.write({
    severity: 'ERROR',
    message: summary,
    ...fields,
    stackFrames: getStackFrames(error),
  });
}
