import { expect, it } from 'vitest';

import { parseFollowUps } from './follow-ups';
import { processAnswer } from '../../../tests/support/process-answer';

it.each([
  '\n\n[[followups]]\n',
  ' [[followups]] ',
  '\n**[[Follow-ups]]**:\n',
  '\n### [follow_ups]\n',
  '\n\n---\n[[followups]]\n',
])('separates the follow-ups at %j', (marker) => {
  const answer = processAnswer(`Be patient.${marker}What is shukr?`);

  expect(answer).toMatchObject({
    text: expect.stringMatching(/^Be patient\.\W*$/),
    followUps: ['What is shukr?'],
  });
});

it.each([
  '1. What is shukr?',
  '- **What is shukr?**',
  '٢) "What is shukr?"',
  'What is [[quran:2:153]] shukr?',
])('cleans the line %j', (line) => {
  expect(parseFollowUps(line)).toEqual(['What is shukr?']);
});

it('splits questions that share a line', () => {
  expect(parseFollowUps('ما الصبر؟ ما الشكر؟')).toEqual(['ما الصبر؟', 'ما الشكر؟']);
});

it('keeps three distinct questions', () => {
  expect(parseFollowUps('Why?\nWhy?\nHow?\nWhen?\nWhere?')).toEqual(['Why?', 'How?', 'When?']);
});

it('drops a heading and a question that was cut off', () => {
  expect(parseFollowUps('You might ask:\nWhat is shukr?\nHow do')).toEqual(['What is shukr?']);
});

it('drops a question that misquotes a verse', () => {
  const answer = processAnswer(
    'نعم.\n[[followups]]\nما معنى ﴿قل هو الله واحد﴾؟\nما التوحيد؟',
    'ar',
  );

  expect(answer.followUps).toEqual(['ما التوحيد؟']);
});
