import { LOCALES } from '@/i18n/locales/index';
import type { UiLanguage } from '@contracts/languages';
import { type Concept, listTerms } from '@functions/retrieval/glossary';
import { tokenizeQuery } from '@functions/retrieval/query-tokens';
import { findTopics, VERSE_TOPICS } from '@functions/retrieval/topics';

import type answerPhrases from './answer-phrases.json';
import type { AnswerTask } from './read-answer-prompt';

export type AnswerPhrases = (typeof answerPhrases)['en'];

const FOLLOW_UP_COUNT = 3;
const MAX_QUESTION_LENGTH = 200;

function getConceptName(concept: Concept, language: UiLanguage, isRomanized: boolean): string {
  const [name = ''] = listTerms(concept, isRomanized ? 'any' : language);
  return language === 'ar' ? name.replace(/^(ال)?(?=\S+$)/, 'ال') : name;
}

/** Returns the first concept in the question that the library can answer on its own. */
function findTopicConcept({ question, language }: AnswerTask): Concept | null {
  const tokens = tokenizeQuery(question.slice(0, MAX_QUESTION_LENGTH), language);
  const topicToken = tokens.find(
    (token) => token.concept && !token.isStopWord && findTopics(VERSE_TOPICS, [token]).length > 0,
  );
  return topicToken?.concept ?? null;
}

/** Asks about the cited verses and the question's topic; starter questions fill the remainder. */
export function composeFollowUps(
  task: AnswerTask,
  language: UiLanguage,
  phrases: AnswerPhrases,
): string[] {
  const references = task.passages
    .flatMap(({ tag }) => /(?<=quran:)[\d:]+/.exec(tag) ?? [])
    .filter((reference) => !task.question.includes(reference));
  // The first verse is already shown in full.
  const verseQuestions = references
    .slice(0, 2)
    .slice(-1)
    .map((reference) => phrases.explainVerse.replace('{reference}', reference));
  const concept = findTopicConcept(task);
  const topicQuestions = concept
    ? [phrases.askQuran, phrases.askHadith].map((phrase) =>
        phrase.replace('{topic}', getConceptName(concept, language, task.isRomanized)),
      )
    : [];
  const starterQuestions = task.isRomanized
    ? ['sabr', 'namaz', 'zakat'].map((topic) => phrases.askQuran.replace('{topic}', topic))
    : Object.values(LOCALES[language].starters).map(({ question }) => question);
  return [...new Set([...verseQuestions, ...topicQuestions, ...starterQuestions])]
    .filter((question) => question !== task.question)
    .slice(0, FOLLOW_UP_COUNT);
}
