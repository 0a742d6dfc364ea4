import { expect, it } from 'vitest';

import { getDirectionMark, getTextDirection } from './text-direction';

const PERSIAN_QUESTION = 'Bitcoin از نظر شرعی چه حکمی دارد؟';
const ENGLISH_SENTENCE = 'صبر means patience in hardship';

it.each([
  [PERSIAN_QUESTION, 'rtl'],
  [ENGLISH_SENTENCE, 'ltr'],
  ['নামাজ কী?', 'ltr'],
  ['Muhammad ﷺ', 'ltr'],
])('lays out "%s" %s', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

it.each([
  [PERSIAN_QUESTION, 'rtl', '\u200F'],
  [ENGLISH_SENTENCE, 'ltr', '\u200E'],
])('adds a direction mark to "%s"', (text, direction, expected) => {
  expect(getDirectionMark(text, direction)).toBe(expected);
});

it('adds no mark when the first word has the direction of the text', () => {
  expect(getDirectionMark('What is صبر?', 'ltr')).toBeNull();
});
