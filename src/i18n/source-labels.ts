import type { NoticeType } from '@contracts/answer-tags';
import { getLanguageDirection, isUiLanguage, type UiLanguage } from '@contracts/languages';
import {
  formatVerseNumbers,
  formatVerseReference,
  getSourceName,
  stripFootnoteMarks,
} from '@contracts/source-references';
import type { FiqhSource, HadithSource, QuranSource, Source } from '@contracts/sources';
import { getDominantScript } from '@contracts/text-direction';

import { localizeDigits } from './format';
import { i18n } from './index';

const MAX_EXCERPT_WORD_COUNT = 24;

/** Labels within an answer are in the answer's language, or in English if the app lacks it. */
function getLabelLanguage(language: string): UiLanguage {
  return isUiLanguage(language) ? language : 'en';
}

/** Wraps `text` in bidirectional isolates, so that its numbers keep their order beside other scripts. */
export function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}

export function joinLabels(labels: (string | null)[], language: string): string {
  return labels.filter(Boolean).join(i18n.t('common.listSeparator', { lng: language }));
}

/** Right-to-left languages name the surah instead of numbering it, so no number pair can be misread. */
function formatVerseLabels(
  source: QuranSource,
  language: string,
): { title: string; reference: string } {
  const lng = getLabelLanguage(language);
  const { surahName } = source;
  const isRtl = getLanguageDirection(lng) === 'rtl';
  const numbers = localizeDigits(
    isRtl ? formatVerseNumbers(source) : formatVerseReference(source),
    lng,
  );
  return {
    title: i18n.t('sources.verseTitle', { lng, surahName, numbers }),
    reference: isRtl ? `${surahName} ${numbers}` : numbers,
  };
}

/** The corpus writes every reference with Latin digits and commas, whatever its script. */
function formatHadithReference({ reference }: HadithSource, language: string): string {
  const script = getDominantScript(reference);
  if (script === 'latin') return reference;
  const text = script === 'arabic' ? reference.replace(/,/g, '،') : reference;
  return localizeDigits(text, getLabelLanguage(language));
}

/** Returns the title of a source block, such as "Al-Baqarah 2:153". */
export function formatSourceTitle(source: Source, language: string): string {
  if (source.kind === 'quran') return formatVerseLabels(source, language).title;
  if (source.kind === 'hadith') return formatHadithReference(source, language);
  if (source.kind === 'file' && source.pageNumber !== null) {
    const page = i18n.t('sources.page', { lng: language, pageNumber: source.pageNumber });
    return joinLabels([source.fileName, page], language);
  }
  return getSourceName(source);
}

/** Returns the short reference that stands within a sentence. */
export function formatSourceReference(source: Source, language: string): string {
  if (source.kind === 'quran') return formatVerseLabels(source, language).reference;
  if (source.kind === 'fiqh') return i18n.t('sources.kinds.fiqh', { lng: language });
  return formatSourceTitle(source, language);
}

/** Returns the label of a text that is shown in `textLanguage` instead of `language`, or null. */
export function formatLanguageLabel(textLanguage: string, language: string): string | null {
  if (textLanguage === language) return null;
  // The corpus falls back to English, and for commentary also to Arabic.
  const key = textLanguage === 'ar' ? 'sources.shownInArabic' : 'sources.shownInEnglish';
  return i18n.t(key, { lng: language });
}

function formatPositions({ positions }: FiqhSource, language: string): string[] {
  return positions.map(({ schools, text }) => {
    const schoolNames = schools.map((school) => i18n.t(`schools.${school}`, { lng: language }));
    return `${joinLabels(schoolNames, language)}: ${text}`;
  });
}

function getSourceLines(source: Source, language: string): (string | null)[] {
  const title = formatSourceTitle(source, language);
  const translation =
    'translation' in source && source.translation
      ? stripFootnoteMarks(source.translation.text)
      : null;
  const formatCredit = (...labels: string[]): string => `— ${joinLabels(labels, language)}`;
  switch (source.kind) {
    case 'quran':
      return [
        ...source.verses.map(({ arabic }) => arabic),
        translation,
        formatCredit(title, source.attribution),
      ];
    case 'hadith':
      return [source.arabic, translation, formatCredit(title, source.grade, source.attribution)];
    case 'dua':
      return [
        source.arabic,
        source.transliteration,
        translation,
        formatCredit(source.reference, source.attribution),
      ];
    case 'fiqh':
      return [title, ...formatPositions(source, language), formatCredit(source.attribution)];
    case 'term':
      return [`${title}: ${source.definition}`, formatCredit(source.attribution)];
    case 'file':
      return [formatCredit(title)];
  }
}

/** Returns plain text for copying: the Arabic, the translation, the reference and the attribution. */
export function formatSourceText(source: Source, language: string): string {
  return getSourceLines(source, language).filter(Boolean).join('\n');
}

/** Returns the first words of what the Prophet said, which follow the narrator's introduction. */
function formatHadithExcerpt({ arabic, translation }: HadithSource): string {
  const text = translation?.text ?? arabic;
  const words = (/["«“„]([^"«»“”]{12,})/.exec(text)?.[1] ?? text).trim().split(/\s+/);
  const excerpt = words.slice(0, MAX_EXCERPT_WORD_COUNT).join(' ');
  return words.length > MAX_EXCERPT_WORD_COUNT ? `${excerpt}…` : excerpt;
}

/** Returns a question with which retrieval finds `source` again. */
export function formatSourceQuestion(source: Source, language: string): string {
  if (source.kind === 'hadith')
    return i18n.t('sources.questions.hadith', {
      lng: language,
      topic: formatHadithExcerpt(source),
    });
  const topic = formatSourceTitle(source, language);
  return i18n.t('sources.questions.general', { lng: language, topic });
}

export function formatNotice(notice: NoticeType, language: string): string {
  return i18n.t(`sources.notices.${notice}`, { lng: language });
}
