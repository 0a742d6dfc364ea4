import { z } from 'zod';

import { uiLanguageSchema } from '@contracts/languages';

import { formatHadithNumbers } from './hadith-numbers';
import type { Entry, ImportedEntries } from './imported-data';
import type { SourceFiles } from './source-files';

/** The publisher grades these weak, wholly or in part. */
const EXCLUDED_IDS = ['65065', '10877'];

const rowSchema = z.object({
  id: z.string().regex(/^\d+$/),
  title: z.string(),
  hadith_text: z.string().min(1),
  explanation: z.string(),
  benefits: z.string(),
  grade: z.string().min(1),
  takhrij: z.string().min(1),
});
type HadithRow = z.infer<typeof rowSchema>;

const tableSchema = z.looseObject({
  fields: z.array(z.string()),
  rows: z.array(z.array(z.unknown())),
});

const hadithFileSchema = tableSchema
  .transform(({ fields, rows, ...file }): unknown => ({
    ...file,
    rows: rows.map((row) => Object.fromEntries(fields.map((field, index) => [field, row[index]]))),
  }))
  .pipe(
    z.object({
      lang: uiLanguageSchema,
      version: z.string().nullable(),
      rows: z.array(rowSchema).transform((rows) => rows.filter(isIncluded)),
      categories: z.array(z.tuple([z.string(), z.string(), z.number()])),
      /** Only in the Arabic file. By hadith ID: the bibliography, the narrator and category IDs. */
      extra: z
        .record(z.string(), z.tuple([z.string(), z.string(), z.array(z.string())]))
        .default({}),
    }),
  );
type HadithFile = z.infer<typeof hadithFileSchema>;

function isIncluded({ id }: HadithRow): boolean {
  return !EXCLUDED_IDS.includes(id);
}

function removeBrackets(label: string): string {
  return label.replace(/^\[([^[\]]*)\]$/, '$1').trim();
}

function createEntries(file: HadithFile, arabicFile: HadithFile, attribution: string): Entry[] {
  const language = file.lang;
  const arabicRows = new Map(arabicFile.rows.map((row) => [row.id, row]));
  const categoryNames = new Map(file.categories.map(([id, name]) => [id, name]));

  return file.rows.map(({ id, title, hadith_text: text, explanation, benefits, ...row }) => {
    const arabicRow = arabicRows.get(id);
    if (!arabicRow) throw new Error(`Cannot import hadeethenc/${language}: ${id} has no Arabic`);
    const [bibliography = '', , categoryIds = []] = arabicFile.extra[id] ?? [];
    const numbers = formatHadithNumbers(bibliography, arabicRow.takhrij, language);
    const categories = categoryIds.map((categoryId) => categoryNames.get(categoryId));
    return {
      language,
      source: {
        kind: 'hadith',
        id: `hadith:${id}`,
        arabic: arabicRow.hadith_text,
        translation: language === 'ar' ? null : { text, language },
        grade: removeBrackets(row.grade),
        reference: [removeBrackets(row.takhrij), numbers].filter(Boolean).join(' · '),
        attribution,
      },
      details: {
        footnotes: null,
        commentary: explanation ? { text: explanation, language, attribution } : null,
        schoolReferences: [],
      },
      searchFields: {
        title: [title, ...categories].join('\n'),
        text,
        commentary: `${explanation}\n${benefits}`,
      },
    };
  });
}

export function importHadith(files: SourceFiles): ImportedEntries {
  const publisher = files.credit ?? 'HadeethEnc.com';
  const hadithFiles = files
    .listFileNames(/\.json\.gz$/)
    .map((fileName) => files.readFile(fileName, hadithFileSchema));
  const arabicFile = hadithFiles.find(({ lang }) => lang === 'ar');
  if (!arabicFile) throw new Error('Cannot import hadeethenc/: no file has lang "ar"');

  return {
    entries: hadithFiles.flatMap((file) => createEntries(file, arabicFile, publisher)),
    editions: hadithFiles.map(({ lang, version, rows }) => ({
      id: `hadith_${lang}`,
      kind: 'hadith',
      language: lang,
      title: files.credit ? 'Hadith' : 'Encyclopedia of Translated Prophetic Hadiths',
      version,
      publisher,
      url: files.credit ? null : `https://hadeethenc.com/${lang}`,
      entryCount: rows.length,
    })),
  };
}
