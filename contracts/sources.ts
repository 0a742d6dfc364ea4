import { z } from 'zod';

import { languageCodeSchema } from './languages';

export const SCHOOLS = ['hanafi', 'maliki', 'shafii', 'hanbali', 'jafari'] as const;
export const schoolSchema = z.enum(SCHOOLS);
export type School = z.infer<typeof schoolSchema>;

/** `language` differs from the answer's when the corpus has no translation into that language. */
const translationSchema = z.object({ text: z.string(), language: languageCodeSchema });

/** `id` is `quran:<surah>:<verse>` or `quran:<surah>:<first>-<last>`. */
export const quranSourceSchema = z.object({
  kind: z.literal('quran'),
  id: z.string(),
  surahNumber: z.int(),
  surahName: z.string(),
  verses: z.array(z.object({ number: z.int(), arabic: z.string() })).min(1),
  translation: translationSchema.nullable(),
  attribution: z.string(),
});
export type QuranSource = z.infer<typeof quranSourceSchema>;

const hadithSourceSchema = z.object({
  kind: z.literal('hadith'),
  id: z.string(),
  arabic: z.string(),
  translation: translationSchema.nullable(),
  grade: z.string(),
  /** The collections that record it, with numbers where known. */
  reference: z.string(),
  attribution: z.string(),
});
export type HadithSource = z.infer<typeof hadithSourceSchema>;

const supplicationSourceSchema = z.object({
  kind: z.literal('dua'),
  id: z.string(),
  title: z.string(),
  arabic: z.string(),
  transliteration: z.string().nullable(),
  translation: translationSchema.nullable(),
  reference: z.string(),
  attribution: z.string(),
});
export type SupplicationSource = z.infer<typeof supplicationSourceSchema>;

const fiqhSourceSchema = z.object({
  kind: z.literal('fiqh'),
  id: z.string(),
  language: languageCodeSchema,
  question: z.string(),
  /** One entry per view, with the schools that hold it. */
  positions: z.array(z.object({ text: z.string(), schools: z.array(schoolSchema) })),
  attribution: z.string(),
});
export type FiqhSource = z.infer<typeof fiqhSourceSchema>;

const termSourceSchema = z.object({
  kind: z.literal('term'),
  id: z.string(),
  language: languageCodeSchema,
  term: z.string(),
  arabic: z.string(),
  definition: z.string(),
  attribution: z.string(),
});
export type TermSource = z.infer<typeof termSourceSchema>;

/** A user's attachment. It is never presented as a library source. */
const fileSourceSchema = z.object({
  kind: z.literal('file'),
  id: z.string(),
  fileName: z.string(),
  pageNumber: z.int().nullable(),
});
export type FileSource = z.infer<typeof fileSourceSchema>;

/** Every `id` starts with `<kind>:` and matches `[a-z0-9_.:-]+`. */
export const sourceSchema = z.discriminatedUnion('kind', [
  quranSourceSchema,
  hadithSourceSchema,
  supplicationSourceSchema,
  fiqhSourceSchema,
  termSourceSchema,
  fileSourceSchema,
]);
export type Source = z.infer<typeof sourceSchema>;
export type LibrarySource = Exclude<Source, FileSource>;

const schoolReferenceSchema = z.object({
  school: schoolSchema,
  /** The school's position or definition in more detail, in the language of the source. */
  note: z.string().nullable(),
  works: z.array(
    z.object({
      title: z.string(),
      author: z.string(),
      volume: z.int().nullable(),
      page: z.int().nullable(),
    }),
  ),
});

/** What the corpus holds about a source beyond the text of its block. */
export const sourceDetailsSchema = z.object({
  footnotes: translationSchema.nullable(),
  /** A verse's tafsir, a hadith's explanation or a note on a supplication. */
  commentary: translationSchema.extend({ attribution: z.string() }).nullable(),
  schoolReferences: z.array(schoolReferenceSchema),
});
export type SourceDetails = z.infer<typeof sourceDetailsSchema>;

export const editionSchema = z.object({
  id: z.string(),
  kind: z.enum(['quran', 'translation', 'tafsir', 'hadith', 'dua', 'fiqh']),
  language: languageCodeSchema,
  title: z.string(),
  version: z.string().nullable(),
  publisher: z.string(),
  url: z.string().nullable(),
  entryCount: z.int(),
});
export type Edition = z.infer<typeof editionSchema>;
