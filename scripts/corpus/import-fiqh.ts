import { z } from 'zod';

import { UI_LANGUAGES, type UiLanguage, uiLanguageSchema } from '@contracts/languages';
import { SCHOOLS, schoolSchema, type SourceDetails } from '@contracts/sources';

import type { Entry, ImportedEntries } from './imported-data';
import type { SourceFiles } from './source-files';

export const FIQH_PUBLISHER = 'FiqhBoard';

export const localizedTextSchema = z.partialRecord(uiLanguageSchema, z.string());

const workSchema = z.object({
  id: z.string(),
  title: z.string(),
  title_ar: z.string(),
  author: z.string(),
  author_ar: z.string(),
});
type Work = z.infer<typeof workSchema>;

const citationSchema = z.object({
  work: z.string(),
  vol: z.int().optional(),
  page: z.int().optional(),
});

const questionSchema = z.object({
  id: z.string().regex(/^[a-z0-9_]+$/),
  text: localizedTextSchema,
  answers: z.array(z.object({ id: z.string(), label: localizedTextSchema })),
  evidence: z.array(z.string()),
  positions: z.partialRecord(
    schoolSchema,
    z.object({
      answer: z.string(),
      status: z.string(),
      note: localizedTextSchema.optional(),
      sources: z.array(citationSchema),
    }),
  ),
});

const topicSchema = z.object({
  id: z.string().regex(/^[a-z0-9_.]+$/),
  path: z.partialRecord(uiLanguageSchema, z.array(z.string())),
  questions: z.array(questionSchema),
});

interface QuestionContext {
  topic: z.infer<typeof topicSchema>;
  works: Work[];
  language: UiLanguage;
  attribution: string;
}

function resolveCitation(
  { work: workId, vol, page }: z.infer<typeof citationSchema>,
  { works, language }: QuestionContext,
): SourceDetails['schoolReferences'][number]['works'][number] {
  const work = works.find(({ id }) => id === workId);
  if (!work) throw new Error(`Cannot import fiqh/works.json: it lacks work "${workId}"`);
  return {
    title: language === 'ar' ? work.title_ar : work.title,
    author: language === 'ar' ? work.author_ar : work.author,
    volume: vol ?? null,
    page: page ?? null,
  };
}

function createEntry(question: z.infer<typeof questionSchema>, context: QuestionContext): Entry {
  const { topic, language, attribution } = context;
  const text = question.text[language] ?? '';
  const views = SCHOOLS.flatMap((school) => {
    const position = question.positions[school];
    return position && position.status !== 'draft' ? [{ school, ...position }] : [];
  });
  const positions = question.answers
    .map(({ id, label }) => ({
      text: label[language] ?? '',
      schools: views.filter(({ answer }) => answer === id).map(({ school }) => school),
    }))
    .filter(({ schools }) => schools.length > 0);
  const schoolReferences = views.map(({ school, note, sources }) => ({
    school,
    note: note?.[language] ?? null,
    works: sources.map((citation) => resolveCitation(citation, context)),
  }));
  const id = `fiqh:${topic.id}.${question.id}`;
  return {
    language,
    source: { kind: 'fiqh', id, language, question: text, positions, attribution },
    details: { footnotes: null, commentary: null, schoolReferences },
    searchFields: {
      title: text,
      text: [...(topic.path[language] ?? []), ...positions.map((view) => view.text)].join('\n'),
      commentary: question.evidence.flatMap((key) => key.split('quran:').slice(1)).join('\n'),
    },
  };
}

export function importFiqh(files: SourceFiles): ImportedEntries {
  const attribution = files.credit ?? FIQH_PUBLISHER;
  const works = files.readFile('works.json', z.array(workSchema));
  const entries = files.listFileNames(/^topics\//).flatMap((fileName) => {
    const topic = files.readFile(fileName, topicSchema);
    return topic.questions.flatMap((question) =>
      UI_LANGUAGES.filter((language) => question.text[language]).map((language) =>
        createEntry(question, { topic, works, language, attribution }),
      ),
    );
  });
  return {
    entries,
    editions: [...new Set(entries.map(({ language }) => language))].map((language) => ({
      id: `fiqh_${language}`,
      kind: 'fiqh',
      language,
      title: 'Positions of the four Sunni schools',
      version: null,
      publisher: attribution,
      url: files.credit ? null : 'https://github.com/bayramkotan/fiqhboard',
      entryCount: entries.filter((entry) => entry.language === language).length,
    })),
  };
}
