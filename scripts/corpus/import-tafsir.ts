import { z } from 'zod';

import { uiLanguageSchema } from '@contracts/languages';

import { hasEveryVerseInOrder } from './import-quran';
import type { VerseEdition } from './imported-data';
import type { SourceFiles } from './source-files';

const PUBLISHER = 'QuranEnc.com';

const chunkSchema = z.object({
  anchor: z.string(),
  section: z.object({
    translationKey: z.string(),
    translationTitle: z.string(),
    version: z.string(),
  }),
  original: z.object({ lang: uiLanguageSchema, text: z.string() }),
});

const tafsirFileSchema = z
  .tuple([chunkSchema], chunkSchema)
  .refine(
    (chunks) => hasEveryVerseInOrder(chunks.map(({ anchor }) => anchor)),
    'Expected all 6,236 verses in order',
  );

export function importTafsir(files: SourceFiles): VerseEdition[] {
  return files.listFileNames(/\.jsonl$/).map((fileName) => {
    const chunks = files.readFile(fileName, tafsirFileSchema);
    const [{ section, original }] = chunks;
    const { translationKey: id, translationTitle: title, version } = section;
    return {
      edition: {
        id,
        kind: 'tafsir',
        language: original.lang,
        title,
        version,
        publisher: PUBLISHER,
        url: `https://quranenc.com/en/browse/${id}`,
        entryCount: chunks.length,
      },
      attribution: `${title}, v${version} · ${PUBLISHER}`,
      isSecondary: false,
      verses: chunks.map((chunk) => ({ text: chunk.original.text, footnotes: null })),
    };
  });
}
