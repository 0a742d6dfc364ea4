import { estimateQuestionCount, splitPeriodIntoDays } from './usage';

const getLocalTime = (day: number, hour = 0) => new Date(2027, 2, day, hour).toISOString();

it('splits a period at local midnight, starting at periodStart', () => {
  const days = splitPeriodIntoDays({
    periodStart: getLocalTime(27, 15),
    periodEnd: getLocalTime(29, 15),
  });

  expect(days).toEqual([
    { start: getLocalTime(27, 15), end: getLocalTime(28) },
    { start: getLocalTime(28), end: getLocalTime(29) },
    { start: getLocalTime(29), end: getLocalTime(30) },
  ]);
});

it('assumes short questions until the period has five', () => {
  expect(estimateQuestionCount(1_000, { credits: 400, questionCount: 4 })).toBe(50);
});

it('uses the average charge from the fifth question on', () => {
  expect(estimateQuestionCount(1_000, { credits: 500, questionCount: 5 })).toBe(10);
});

it.each([
  [5, 1],
  [4, 0],
])('estimates a balance of %i credits as %i questions', (creditBalance, expected) => {
  expect(estimateQuestionCount(creditBalance, { credits: 0, questionCount: 0 })).toBe(expected);
});
