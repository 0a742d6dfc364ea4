import { describe, expect, it } from 'vitest';

import { corpus, processAnswer } from '../../../tests/support/process-answer';

describe('a source block', () => {
  it.each([
    '[[quran:2:153]]',
    '  [[quran:2:153]]  ',
    '- [[quran:2:153]]',
    '1. [[quran:2:153]].',
    '> **[[quran:2:153]]**',
    '`[[quran:2:153]]`',
    '([[quran:2:153]])\r',
  ])('is a paragraph of its own for the line %j', (line) => {
    expect(processAnswer(`Before:\n${line}\nAfter.`).text).toBe(
      'Before:\n\n[[quran:2:153]]\n\nAfter.',
    );
  });

  it('is made for each tag of a line without words', () => {
    expect(processAnswer('[[quran:2:153]], [[hadith:4560]]').text).toBe(
      '[[quran:2:153]]\n\n[[hadith:4560]]',
    );
  });

  it('is followed by an unindented paragraph', () => {
    expect(processAnswer('[[quran:2:153]]\n   - Nested item').text).toBe(
      '[[quran:2:153]]\n\n- Nested item',
    );
  });

  it('does not replace a number on its line', () => {
    expect(processAnswer('- 2.5% [[hadith:4560]]').text).toBe('- 2.5% [[hadith:4560]]');
  });
});

describe('a citation', () => {
  it.each([
    '[[quran:2:153]]',
    '[[ Quran: 2:153 ]]',
    "[[Qur'an 2:153]]",
    '[[2:153]]',
    '[[quran:٢:١٥٣]]',
    '[quran:2:153]',
    '[[quran:2:153]',
    '(quran:2:153)',
    '([[quran:2:153]])',
  ])('resolves from %s', (citation) => {
    expect(processAnswer(`Be patient ${citation}.`).text).toBe('Be patient [[quran:2:153]].');
  });

  it('resolves for each ID in one pair of brackets', () => {
    expect(processAnswer('See [[quran:2:153, hadith:4560]].').text).toBe(
      'See [[quran:2:153]] [[hadith:4560]].',
    );
  });

  it('resolves for verses inside a supplied range', () => {
    expect(processAnswer('See [[quran:1:5–6]].').sources).toEqual([
      corpus.getSource('quran:1:5-6', 'en'),
    ]);
  });

  it('sends its source once', () => {
    expect(processAnswer('See [[quran:2:153]].\n[[quran:2:153]]').sources).toHaveLength(1);
  });

  it('is reduced to plain numbers for a verse that was not supplied', () => {
    expect(processAnswer('See [[quran:3:200]].')).toMatchObject({
      text: 'See (3:200).',
      sources: [],
    });
  });

  it('is dropped for a hadith that was not supplied', () => {
    expect(processAnswer('It is narrated [[hadith:4563]].')).toMatchObject({
      text: 'It is narrated.',
      sources: [],
    });
  });

  it('is dropped when the answer ends inside it', () => {
    expect(processAnswer('See [[quran:1:1')).toMatchObject({ text: 'See', sources: [] });
  });
});

it.each([
  '[[notice:verse_corrected]]',
  '[[[[hadith:1]]notice:verse_corrected]]',
  '[[[[notice:verse_corrected]]]]',
  '[*[notice:verse_corrected]]',
  '(notice:verse_corrected)',
])('does not let the model forge a notice with %s', (text) => {
  expect(processAnswer(`Text.\n\n${text}`).text).not.toContain('[');
});

it.each([
  'He [the traveller] may shorten it (qasr).',
  '## Steps\n\n1. **Wash** the face\n   - three times\n\n> A *quoted* remark\n\n---\n\nDone.',
  'নামাজ ﷺ صَلَاة',
])('leaves the prose %j unchanged', (text) => {
  expect(processAnswer(text).text).toBe(text);
});
