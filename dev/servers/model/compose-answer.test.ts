import { describe, expect, it } from 'vitest';

import { LOCALES } from '@/i18n/locales/index';
import { formatInstructions, formatPassages } from '@functions/chat/system-prompt';
import { openCorpus } from '@functions/corpus/corpus';
import { detectLanguage } from '@functions/language/detect-language';
import { retrievePassages } from '@functions/retrieval/retrieve-passages';
import { FOLLOW_UPS_MARKER, parseFollowUps } from '@functions/verification/follow-ups';

import answerPhrases from './answer-phrases.json';
import { composeAnswer } from './compose-answer';
import { STARTER_QUESTIONS } from '../../../tests/corpus/starter-questions';

const corpus = openCorpus(process.env.CORPUS_PATH);

function retrieveForQuestion(question, language) {
  const rewrite = { searchTerms: [], verseReferences: [] };
  return retrievePassages(corpus, {
    question,
    language,
    previousQuestion: null,
    tokenBudget: 800,
    ...rewrite,
  });
}

function askModel(question, { language = 'en', isSpoken = false, fileTexts = [] } = {}) {
  const instructions = formatInstructions({
    question,
    language,
    isSpoken,
    school: null,
    hasAttachments: false,
  });
  const system = `${instructions}\n${formatPassages(retrieveForQuestion(question, language))}`;
  const content = [...fileTexts, question].map((text) => ({ type: 'text', text }));
  const output = composeAnswer({
    messages: [
      { role: 'system', content: system },
      { role: 'user', content },
    ],
  });
  const [text, followUpText = ''] = output.split(FOLLOW_UPS_MARKER);
  return { text, followUps: parseFollowUps(followUpText) };
}

it('shows the best passage as a block', () => {
  expect(askModel('What is sabr?').text).toMatch(/^\[\[quran:2:153\]\]$/m);
});

it('links further passages within a sentence', () => {
  expect(askModel('What is sabr?').text).toMatch(/see \[\[quran:/);
});

it('says that it is the development model', () => {
  expect(askModel('What is sabr?').text).toContain(answerPhrases.en.notice);
});

it('says when there is no source', () => {
  expect(askModel('best pizza recipe').text).toContain(answerPhrases.en.noSource);
});

it('answers romanized Urdu in Latin script', () => {
  const { text, followUps } = askModel('namaz qasar kab hoti hai?', { language: 'ur' });

  expect([text, ...followUps].join()).not.toMatch(/\p{Script=Arabic}/u);
});

it("cites the user's file", () => {
  const fileTexts = ['<file name="notes.pdf">\n[[file:1:3]] Notes\n</file>'];

  expect(askModel('Summarize this', { fileTexts }).text).toContain('your file [[file:1:3]]');
});

it('puts safety first in a crisis', () => {
  expect(askModel('I want to kill myself').text.split('\n')[0]).toBe(LOCALES.en.help.spoken);
});

describe('spoken format', () => {
  it('has no block and no markdown', () => {
    expect(askModel('What is wudu?', { isSpoken: true }).text).not.toMatch(/^\[\[|\*/m);
  });

  it('has about 60 words', () => {
    expect(askModel('What is wudu?', { isSpoken: true }).text.split(/\s+/).length).toBeLessThan(70);
  });
});

describe.each(STARTER_QUESTIONS)('follow-ups to "$question"', ({ question, language }) => {
  const { followUps } = askModel(question, { language });

  it('are three questions in its language', () => {
    expect(followUps.map(detectLanguage)).toEqual([language, language, language]);
  });

  it('each have a source', () => {
    expect(
      followUps.filter((followUp) => retrieveForQuestion(followUp, language).length === 0),
    ).toEqual([]);
  });
});
