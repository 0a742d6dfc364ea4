/** Converts the model-written sample in sample/ to the file formats of the real sources. */
import { UI_LANGUAGES, type UiLanguage } from '@contracts/languages';

import fiqhSample from './sample/fiqh.json';
import hadithSample from './sample/hadith.json';
import supplicationSample from './sample/supplications.json';

type LocalizedText = Partial<Record<UiLanguage, string>>;

const GRADES: LocalizedText = { ar: 'صحيح', ur: 'صحیح', fa: 'صحیح', bn: 'সহিহ' };

const COLLECTOR_NAMES: Record<string, LocalizedText> = {
  Bukhari: { ar: 'البخاري', ur: 'بخاری', fa: 'بخاری', bn: 'বুখারি', tr: 'Buhârî', bs: 'Buhari' },
  Muslim: { ar: 'مسلم', ur: 'مسلم', fa: 'مسلم', bn: 'মুসলিম', tr: 'Müslim' },
};

function createHadithFile(lang: UiLanguage): object {
  const rows = hadithSample.flatMap(({ number, collections, explanation, [lang]: text }) => {
    if (!text) return [];
    const takhrij = collections.replace(
      /[a-z]+/gi,
      (name) => COLLECTOR_NAMES[name]?.[lang] ?? name,
    );
    return [
      [number, text, text, lang === 'en' ? explanation : '', '', GRADES[lang] ?? 'Sahih', takhrij],
    ];
  });
  const fields = ['id', 'title', 'hadith_text', 'explanation', 'benefits', 'grade', 'takhrij'];
  return { lang, version: null, fields, rows, categories: [] };
}

export function createHadithFiles(): Record<string, object> {
  return Object.fromEntries(
    UI_LANGUAGES.map((language) => [`${language}.json.gz`, createHadithFile(language)]),
  );
}

export function createSupplicationFiles(): Record<string, object> {
  return Object.fromEntries(
    UI_LANGUAGES.map((language) => [
      `sample/${language}.json`,
      supplicationSample.map(({ title, translation, ...supplication }) => ({
        ...supplication,
        title: title[language],
        translation: language === 'ar' ? '' : translation[language],
      })),
    ]),
  );
}

/** A key of `views` lists the schools that hold the view. The sample cites no work or page. */
function createFiqhTopic({ topicId, id, text, views }: (typeof fiqhSample)[number]): object {
  const answers = Object.entries(views).map(([schools, label]) => ({ id: schools, label }));
  const positions = answers.flatMap(({ id: answer }) =>
    answer.split(' ').map((school) => [school, { answer, status: 'sample', sources: [] }]),
  );
  const question = { id, text, answers, evidence: [], positions: Object.fromEntries(positions) };
  return { id: topicId, path: {}, questions: [question] };
}

export function createFiqhFiles(): Record<string, object> {
  const topicFiles = fiqhSample.map((question) => [
    `topics/${question.id}.json`,
    createFiqhTopic(question),
  ]);
  return { 'works.json': [], ...Object.fromEntries(topicFiles) };
}
