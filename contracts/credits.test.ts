import { expect, it } from 'vitest';

import { calculateAnswerCredits, calculateAttachmentCredits } from './credits';

it.each([
  [0, 0, 1],
  [60, 40, 1],
  [60, 41, 2],
  [1_200, 300, 15],
])('charges %d input and %d output tokens %d credits', (inputTokens, outputTokens, expected) => {
  expect(calculateAnswerCredits({ inputTokens, outputTokens })).toBe(expected);
});

it('rounds the extracted tokens of an attachment up', () => {
  expect(calculateAttachmentCredits(101)).toBe(2);
});
