/** Converts an answer to what a synthesizer should say, for read-aloud and for spoken answers. */
import { LOCALES } from '@/i18n/locales/index';

import { type AnswerSegment, splitAtTags } from './answer-tags';
import { isUiLanguage } from './languages';
import type { Message } from './messages';
import { getSourceName, stripFootnoteMarks } from './source-references';
import type { QuranSource, Source } from './sources';
import { stripMarkdown } from './strip-markdown';

export interface SpeechSegment {
  text: string;
  language: string;
}

type Locale = (typeof LOCALES)[keyof typeof LOCALES];

/** Arabic texts enclose a Qur'an quotation in ornate parentheses or in braces. */
const QUOTED_VERSE_PATTERN = /[\uFD3F{]\s*[\u0600-\u06FF][^\uFD3E\uFD3F{}]*[\uFD3E}]/g;
const SALAWAT_PATTERN = /\uFDFA/g;

function getLocale(language: string): Locale {
  return LOCALES[isUiLanguage(language) ? language : 'en'];
}

/** A synthesizer would read "2:15" as a time of day. */
function formatSpokenVerseReference({ surahName, verses }: QuranSource, locale: Locale): string {
  const { verse, verseRange } = locale.voice.speech;
  return (verses.length === 1 ? verse : verseRange)
    .replace('{{surahName}}', surahName)
    .replace('{{first}}', String(verses[0]?.number))
    .replace('{{last}}', String(verses.at(-1)?.number));
}

function formatSpokenReference(source: Source, locale: Locale): string {
  if (source.kind === 'quran') return formatSpokenVerseReference(source, locale);
  if (source.kind === 'fiqh' || source.kind === 'file') return locale.sources.kinds[source.kind];
  return getSourceName(source);
}

/** The Arabic of a verse is never spoken; nor is that of a supplication, which may be a verse. */
function getSourceBody(source: Source, language: string): SpeechSegment[] {
  if ('translation' in source && source.translation) {
    return [{ ...source.translation, text: stripFootnoteMarks(source.translation.text) }];
  }
  switch (source.kind) {
    case 'hadith':
      return language === 'ar' ? [{ text: source.arabic, language }] : [];
    case 'term':
      return [{ text: source.definition, language: source.language }];
    case 'fiqh':
      return source.positions.map(({ schools, text }) => {
        const schoolNames = schools.map((school) => getLocale(source.language).schools[school]);
        return { text: `${schoolNames.join(', ')}: ${text}`, language: source.language };
      });
    default:
      return [];
  }
}

function convertSourceBlock(source: Source, language: string): SpeechSegment[] {
  const reference = formatSpokenReference(source, getLocale(language));
  const heading = source.kind === 'hadith' ? `${reference}, ${source.grade}` : reference;
  return [{ text: `${heading}.`, language }, ...getSourceBody(source, language)];
}

function formatInlineSegment(segment: AnswerSegment, locale: Locale): string {
  switch (segment.type) {
    case 'text':
      return segment.text;
    case 'source':
      return `(${formatSpokenReference(segment.source, locale)})`;
    case 'notice':
      return locale.voice.speech.notices[segment.notice];
  }
}

function convertLine(line: string, { sources, language }: Message): SpeechSegment[] {
  const segments = splitAtTags(line.trim(), sources);
  const [firstSegment] = segments;
  if (segments.length === 1 && firstSegment?.type === 'source') {
    return convertSourceBlock(firstSegment.source, language);
  }
  const parts = segments.map((segment) => formatInlineSegment(segment, getLocale(language)));
  return [{ text: parts.join(''), language }];
}

function replaceSymbols({ text, language }: SpeechSegment): SpeechSegment {
  const { quotedVerse, salawat } = getLocale(language).voice.speech;
  const speakableText = text
    .replace(QUOTED_VERSE_PATTERN, `(${quotedVerse})`)
    .replace(SALAWAT_PATTERN, salawat)
    .replace(/^• /, '')
    .replace(/ · /g, ', ');
  return { text: speakableText, language };
}

/** Returns one segment per line. A source without a translation into the answer's language keeps its own. */
export function createSpeechSegments(answer: Message): SpeechSegment[] {
  return stripMarkdown(answer.text)
    .split('\n')
    .flatMap((line) => convertLine(line, answer))
    .map(replaceSymbols)
    .filter(({ text }) => text !== '');
}
