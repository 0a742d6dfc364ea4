import type { QuranSource, Source } from './sources';

/** Returns "153" or "1-5". */
export function formatVerseNumbers({ verses }: QuranSource): string {
  return [...new Set([verses[0]?.number, verses.at(-1)?.number])].join('-');
}

/** Returns "2:153" or "2:1-5". */
export function formatVerseReference(source: QuranSource): string {
  return `${source.surahNumber}:${formatVerseNumbers(source)}`;
}

/** Returns the name of `source` from its own fields, such as "Al-Baqarah 2:153". It needs no UI string. */
export function getSourceName(source: Source): string {
  switch (source.kind) {
    case 'quran':
      return `${source.surahName} ${formatVerseReference(source)}`;
    case 'hadith':
      return source.reference;
    case 'dua':
      return source.title;
    case 'fiqh':
      return source.question;
    case 'term':
      return source.term;
    case 'file':
      return source.fileName;
  }
}

/** Removes marks such as "[1]" from a translation that is used without its footnotes. */
export function stripFootnoteMarks(translationText: string): string {
  return translationText.replace(/ ?\[\p{Nd}+\]/gu, '');
}
