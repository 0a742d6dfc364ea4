import { getLanguageDirection } from '@contracts/languages';

/** The title that starts a line of the bibliography, and the collector's name by script. */
const COLLECTIONS = [
  { title: 'صحيح البخاري', arabic: 'البخاري', latin: 'Bukhari', bengali: 'বুখারি' },
  { title: 'صحيح مسلم', arabic: 'مسلم', latin: 'Muslim', bengali: 'মুসলিম' },
  { title: 'سنن أبي داود', arabic: 'أبو داود', latin: 'Abu Dawud', bengali: 'আবু দাউদ' },
  { title: 'سنن الترمذي', arabic: 'الترمذي', latin: 'Tirmidhi', bengali: 'তিরমিজি' },
  { title: 'سنن النسائي', arabic: 'النسائي', latin: 'Nasa’i', bengali: 'নাসায়ি' },
  { title: 'سنن ابن ماجه', arabic: 'ابن ماجه', latin: 'Ibn Majah', bengali: 'ইবনে মাজাহ' },
  { title: 'مسند أحمد', arabic: 'أحمد', latin: 'Ahmad', bengali: 'আহমাদ' },
];

/** Matches "(volume/ page) (number)". */
const LOCATION_PATTERN = /\(\d+\/ ?\d+\) ?\((\d+)\)/g;

/**
 * Returns, for example, "Bukhari 1, 6953; Muslim 1907", or '' if no number parses. The bibliography
 * also lists works that only the explanation uses, so only the collections in `takhrij` count.
 */
export function formatHadithNumbers(
  bibliography: string,
  takhrij: string,
  language: string,
): string {
  const collectors = takhrij.replace('متفق عليه', 'البخاري ومسلم');
  const isRightToLeft = getLanguageDirection(language) === 'rtl';
  const lines = bibliography.split('\n');
  return COLLECTIONS.filter(({ arabic }) => collectors.includes(arabic))
    .flatMap(({ title, arabic, latin, bengali }) => {
      const line = lines.find((candidate) => candidate.startsWith(`${title} (`)) ?? '';
      // A letter after the locations starts another work or a remark.
      const [locations = ''] = line.slice(title.length).split(/\p{L}{2}/u);
      const numbers = [...locations.matchAll(LOCATION_PATTERN)]
        .map(([, number]) => Number(number))
        .sort((first, second) => first - second);
      if (numbers.length === 0) return [];
      if (isRightToLeft) return `${arabic} ${numbers.join('، ')}`;
      return `${language === 'bn' ? bengali : latin} ${numbers.join(', ')}`;
    })
    .join(isRightToLeft ? '؛ ' : '; ');
}
