import { formatSharedAnswer } from './format-shared-answer';
import { buildAnswer, buildQuranSource } from '../../../tests/support/builders';

const ENGLISH_LABEL = 'AI-generated answer — may contain errors';
const verse = buildQuranSource();
const answerWithVerse = buildAnswer({
  text: `## Tawhid\n\nAllah is **One** [[${verse.id}]].\n\n[[${verse.id}]]`,
  sources: [verse],
});

it.each([
  ['Arabic', verse.verses[0].arabic],
  ['translation', verse.translation.text],
  ['reference', '112:1'],
  ['translator', verse.attribution],
])("includes a verse's %s", (_name, expected) => {
  expect(formatSharedAnswer(answerWithVerse)).toContain(expected);
});

it('leaves no markup', () => {
  expect(formatSharedAnswer(answerWithVerse)).not.toMatch(/[*#]|\[\[/);
});

it('ends an English answer with one label', () => {
  expect(formatSharedAnswer(buildAnswer({ text: 'Yes.' }))).toBe(`Yes.\n\n${ENGLISH_LABEL}`);
});

it('ends a Turkish answer with the Turkish label and then the English one', () => {
  const lines = formatSharedAnswer(buildAnswer({ language: 'tr' })).split('\n');

  expect(lines.slice(-2)).toEqual(['Yapay zekâ yanıtıdır, hata içerebilir', ENGLISH_LABEL]);
});
