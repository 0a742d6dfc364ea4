import { expect, it } from 'vitest';

import { mergeAnswers } from './messages';
import { buildAnswer } from '../tests/support/builders';

const partialAnswer = buildAnswer({ status: 'stopped', text: 'Sabr is more than' });

it('replaces a partial answer with a finished one', () => {
  const finishedAnswer = buildAnswer({ text: 'Patience.' });

  expect(mergeAnswers(partialAnswer, finishedAnswer)).toBe(finishedAnswer);
});

it.each([
  ['an empty answer', { status: 'streaming', text: '' }],
  ['a shorter failure', { status: 'failed', text: 'Sabr' }],
])('keeps a partial answer against %s', (_name, fields) => {
  expect(mergeAnswers(partialAnswer, buildAnswer(fields))).toMatchObject({
    status: 'stopped',
    text: partialAnswer.text,
  });
});
