import { z } from 'zod';

import { uiLanguageSchema } from '@contracts/languages';

import { verseFileSchema } from './import-quran';
import type { VerseEdition } from './imported-data';
import type { SourceFiles } from './source-files';

const SECONDARY_EDITIONS = ['english_saheeh', 'bengali_zakaria'];

/** In bengali_rwwad, 5:1 holds the text of 5:2. */
const DEFECTIVE_VERSES = ['bengali_rwwad 5:1'];

const catalogueSchema = z.object({
  translations: z.array(
    z.object({
      key: z.string(),
      lang: z.string(),
      title: z.string(),
      version: z.string().nullable(),
    }),
  ),
});

/** The only HTML in the editions. It is formatting, so replacing it alters no word. */
const HTML_REPLACEMENTS = { '<b>': '', '</b>': '', '<br />': '\n', '&nbsp;': ' ', '&gt;': '>' };

function convertHtml(text: string): string {
  return Object.entries(HTML_REPLACEMENTS).reduce(
    (result, [html, replacement]) => result.replaceAll(html, replacement),
    text,
  );
}

export function importTranslations(files: SourceFiles): VerseEdition[] {
  const publisher = files.credit ?? 'QuranEnc.com';
  const catalogue = files
    .listFileNames(/^(catalogue|supplemental)\.json$/)
    .flatMap((fileName) => files.readFile(fileName, catalogueSchema).translations);

  return files.listFileNames(/_/).map((fileName) => {
    const listing = catalogue.find(({ key }) => fileName === `${key}.json`);
    if (!listing) throw new Error(`Cannot import quranenc/${fileName}: no catalogue lists it`);
    const { key, title, version } = listing;
    const verses = files
      .readFile(fileName, verseFileSchema)
      .map(({ chapter, verse, text, footnotes }) =>
        DEFECTIVE_VERSES.includes(`${key} ${chapter}:${verse}`)
          ? null
          : { text: convertHtml(text), footnotes: footnotes ? convertHtml(footnotes) : null },
      );
    return {
      edition: {
        id: key,
        kind: 'translation',
        language: uiLanguageSchema.parse(listing.lang),
        title,
        version,
        publisher,
        url: files.credit ? null : `https://quranenc.com/en/browse/${key}`,
        entryCount: verses.filter(Boolean).length,
      },
      attribution: `${title}${version ? `, v${version}` : ''} · ${publisher}`,
      isSecondary: SECONDARY_EDITIONS.includes(key),
      verses,
    };
  });
}
