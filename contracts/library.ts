import { z } from 'zod';

import { defineEndpoint, emptyBodySchema } from './endpoint';
import { languageCodeSchema, uiLanguageSchema } from './languages';
import { editionSchema, quranSourceSchema, sourceDetailsSchema, sourceSchema } from './sources';

export const MAX_QUOTE_LENGTH = 2_000;

const verseContextSchema = z.object({
  revelationPlace: z.enum(['mecca', 'medina']),
  verseCount: z.int(),
  /** Null at the start and the end of the surah. */
  previousVerse: quranSourceSchema.nullable(),
  nextVerse: quranSourceSchema.nullable(),
});
export type VerseContext = z.infer<typeof verseContextSchema>;

const sourceContextSchema = sourceDetailsSchema.extend({
  verseContext: verseContextSchema.nullable(),
});
export type SourceContext = z.infer<typeof sourceContextSchema>;

export const GET_SOURCE_CONTEXT = defineEndpoint(
  '/sources/context',
  z.object({ sourceId: z.string().max(200), language: languageCodeSchema }),
  sourceContextSchema,
);

export const LIST_EDITIONS = defineEndpoint(
  '/sources/editions',
  emptyBodySchema,
  z.object({ corpusVersion: z.string(), editions: z.array(editionSchema) }),
);

const TWO_WORDS_PATTERN = /\p{L}[^\p{L}\s]*\s\P{L}*\p{L}/u;

export const quoteFormSchema = z.object({
  text: z.string().trim().max(MAX_QUOTE_LENGTH, { abort: true }).regex(TWO_WORDS_PATTERN),
});
export type QuoteForm = z.infer<typeof quoteFormSchema>;

const markedWordSchema = z.object({ text: z.string(), isDifferent: z.boolean() });
export type MarkedWord = z.infer<typeof markedWordSchema>;

const quoteResultSchema = z.object({
  /** The part of the submitted text that this result is about. */
  text: z.string(),
  status: z.enum(['exact', 'different', 'similar', 'not_found']),
  /** The text was compared with a translation, not with the Arabic. */
  isTranslation: z.boolean(),
  /** Present if `status` is `different`. */
  difference: z
    .object({ quotedWords: z.array(markedWordSchema), storedWords: z.array(markedWordSchema) })
    .nullable(),
  /** The matching source or, if `status` is `similar`, the closest ones. */
  sources: z.array(sourceSchema),
  /** The language in which `sources` are given: that of the matching translation, or the requested one. */
  language: uiLanguageSchema,
});
export type QuoteResult = z.infer<typeof quoteResultSchema>;

/** Returns one result for each quotation in `text`. */
export const CHECK_QUOTE = defineEndpoint(
  '/sources/check-quote',
  quoteFormSchema.extend({ language: uiLanguageSchema }),
  z.object({ results: z.array(quoteResultSchema) }),
);
