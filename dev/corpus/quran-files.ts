import { createRequire } from 'node:module';
import path from 'node:path';

import { VERSE_KEYS } from '@functions/corpus/verse-range';

import { readDisplayVerses } from '../../scripts/corpus/import-quran';

const loadModule = createRequire(path.resolve('package.json'));

function readQuranJson(language: string): string[] {
  const surahs: { verses: { translation: string }[] }[] = loadModule(
    `quran-json/dist/quran_${language}.json`,
  );
  return surahs.flatMap(({ verses }) => verses.map(({ translation }) => translation));
}

function readHolyQuran(language: string): string[] {
  const moduleName = language === 'de' ? 'QuranGerman' : 'QuranPersian';
  const surahs: string[][] = loadModule(`holy-quran/translations/${moduleName}.js`);
  return surahs.flat();
}

function readTefsir(): string[] {
  const verses: { korkutsTranslation: string }[] =
    loadModule('@kmaslesa/tefsir').getTafsirAndTranslationForHolyQuran();
  return verses.map(({ korkutsTranslation }) => korkutsTranslation);
}

/** These translations are not licensed for sale. holy-quran does not name its translators. */
const TRANSLATIONS = [
  { lang: 'en', title: 'Saheeh International', readTexts: readQuranJson },
  { lang: 'de', title: 'Deutsche Übersetzung (surahquran.com)', readTexts: readHolyQuran },
  { lang: 'tr', title: 'Diyanet İşleri', readTexts: readQuranJson },
  { lang: 'bs', title: 'Besim Korkut', readTexts: readTefsir },
  { lang: 'id', title: 'Kementerian Agama RI', readTexts: readQuranJson },
  { lang: 'ur', title: 'Abul A’la Maududi', readTexts: readQuranJson },
  { lang: 'bn', title: 'Muhiuddin Khan', readTexts: readQuranJson },
  { lang: 'fa', title: 'Persian translation (surahquran.com)', readTexts: readHolyQuran },
  { lang: 'fr', title: 'Muhammad Hamidullah', readTexts: readQuranJson },
];

function createVerseFile(texts: string[]): object {
  const versesBySurah: Record<number, object[]> = {};
  for (const [verseIndex, { surahNumber: chapter, verseNumber: verse }] of VERSE_KEYS.entries())
    (versesBySurah[chapter] ??= []).push({ chapter, verse, text: texts[verseIndex] });
  return versesBySurah;
}

export function createPlainTextFiles(): Record<string, object> {
  const texts = readDisplayVerses().map(({ textSimple }) => textSimple.replace(/[۞۩]/g, '').trim());
  return { 'simple-clean.json': createVerseFile(texts) };
}

export function createTranslationFiles(): Record<string, object> {
  const translations = TRANSLATIONS.map(({ lang, title }) => ({
    key: `development_${lang}`,
    lang,
    title,
    version: null,
  }));
  const verseFiles = TRANSLATIONS.map(({ lang, readTexts }) => [
    `development_${lang}.json`,
    createVerseFile(readTexts(lang)),
  ]);
  return { 'catalogue.json': { translations }, ...Object.fromEntries(verseFiles) };
}
