import path from 'node:path';

import { z } from 'zod';

import { uiLanguageSchema } from '@contracts/languages';
import { getNormalizedWords } from '@contracts/text-normalization';

import type { Entry, ImportedEntries } from './imported-data';
import type { SourceFiles } from './source-files';

const supplicationSchema = z.object({
  title: z.string().trim().min(1),
  arabic: z.string().min(1),
  latin: z.string().nullable(),
  translation: z.string(),
  notes: z.string().nullish(),
  benefits: z.string().nullish(),
  fawaid: z.string().nullish(),
  source: z.string().nullable(),
});

/** Each language's file lists a category in the same order. The Arabic comes from the English file. */
function readEntries(files: SourceFiles, fileName: string, attribution: string): Entry[] {
  const { dir: category, name } = path.parse(fileName);
  const language = uiLanguageSchema.parse(name);
  const englishRows = files.readFile(`${category}/en.json`, z.array(supplicationSchema));
  const rows = files.readFile(fileName, z.array(supplicationSchema).length(englishRows.length));

  return rows.flatMap(({ title, latin, translation, source: reference, ...row }, index) => {
    const englishRow = englishRows[index];
    if (!reference || !englishRow?.source) return [];
    const isArabic = language === 'ar';
    const note = [row.notes, row.benefits, row.fawaid].filter(Boolean).join('\n\n');
    return {
      language,
      source: {
        kind: 'dua',
        id: `dua:${category.split('-')[0]}-${index + 1}`,
        title,
        arabic: englishRow.arabic,
        transliteration: isArabic ? null : latin,
        translation: isArabic ? null : { text: translation, language },
        reference,
        attribution,
      },
      details: {
        footnotes: null,
        commentary: note ? { text: note, language, attribution } : null,
        schoolReferences: [],
      },
      searchFields: {
        title: `${title}\n${category} supplication`,
        text: isArabic ? englishRow.arabic : translation,
        commentary: note,
      },
    };
  });
}

/**
 * The remembrances for morning, evening and after prayer overlap. The first listing is kept, and
 * found by every title. In the daily category, one wording may belong to different occasions.
 */
function mergeDuplicates(entries: Entry[]): Entry[] {
  const entriesByKey = new Map<string, Entry>();
  for (const entry of entries) {
    const { language, source, searchFields } = entry;
    const isMergeable = source.kind === 'dua' && !source.id.startsWith('dua:daily');
    const key = [language, isMergeable ? getNormalizedWords(source.arabic) : source.id].join();
    const firstEntry = entriesByKey.get(key);
    if (firstEntry) firstEntry.searchFields.title += `\n${searchFields.title}`;
    else entriesByKey.set(key, entry);
  }
  return [...entriesByKey.values()];
}

export function importSupplications(files: SourceFiles): ImportedEntries {
  const publisher = files.credit ?? 'Fitrahive';
  const attribution = files.credit ?? `Dua & Dhikr · ${publisher}`;
  const entries = mergeDuplicates(
    files.listFileNames(/\.json$/).flatMap((fileName) => readEntries(files, fileName, attribution)),
  );
  return {
    entries,
    editions: [...new Set(entries.map(({ language }) => language))].map((language) => ({
      id: `dua_${language}`,
      kind: 'dua',
      language,
      title: 'Dua & Dhikr',
      version: null,
      publisher,
      url: files.credit ? null : 'https://github.com/fitrahive/dua-dhikr',
      entryCount: entries.filter((entry) => entry.language === language).length,
    })),
  };
}
