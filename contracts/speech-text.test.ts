import { expect, it } from 'vitest';

import { createSpeechSegments } from './speech-text';
import { buildAnswer, buildQuranSource } from '../tests/support/builders';

const HADITH = {
  kind: 'hadith',
  id: 'hadith:1',
  arabic: 'قرأ النبي {قُلْ هُوَ اللَّهُ أَحَدٌ} في الصلاة',
  translation: { text: 'Deeds are by intentions.', language: 'en' },
  grade: 'Authentic',
  reference: 'Bukhari 1',
};

function getSpokenTexts(text: string, fields = {}) {
  return createSpeechSegments(buildAnswer({ text, ...fields })).map((segment) => segment.text);
}

function getSpokenBlock(source, language = 'en') {
  return getSpokenTexts(`[[${source.id}]]`, { sources: [source], language });
}

it('speaks an emphasized "not" without symbols', () => {
  expect(getSpokenTexts('This is *not* required')).toEqual(['This is not required']);
});

it('speaks headings and list items separately, without their markers', () => {
  expect(getSpokenTexts('## Steps\n\n- Wash\n  - Rinse\n\n---')).toEqual([
    'Steps',
    'Wash',
    'Rinse',
  ]);
});

it('speaks the salawat ligature as words', () => {
  expect(getSpokenTexts('The Prophet ﷺ said')).toEqual(['The Prophet peace be upon him said']);
});

it('speaks an inline citation in the language of the answer', () => {
  const fields = { sources: [buildQuranSource()], language: 'de' };

  expect(getSpokenTexts('Gott ist einer [[quran:112:1]].', fields)).toEqual([
    'Gott ist einer (Sure Al-Ikhlas, Vers 1).',
  ]);
});

it('speaks the reference and translation of a verse, without footnote marks', () => {
  const source = buildQuranSource({ translation: { text: 'He is One.[1]', language: 'en' } });

  expect(getSpokenBlock(source)).toEqual(['Surah Al-Ikhlas, verse 1.', 'He is One.']);
});

it('speaks a range of verses as words', () => {
  const verses = [1, 2, 3].map((number) => ({ number, arabic: '' }));

  expect(getSpokenBlock(buildQuranSource({ verses }))[0]).toBe('Surah Al-Ikhlas, verses 1 to 3.');
});

it('does not recite a verse in an Arabic answer', () => {
  const source = buildQuranSource({ surahName: 'الإخلاص', translation: null });

  expect(getSpokenBlock(source, 'ar')).toEqual(['سورة الإخلاص، الآية 1.']);
});

it('does not recite a verse that a hadith quotes', () => {
  expect(getSpokenBlock({ ...HADITH, translation: null }, 'ar')[1]).toBe(
    'قرأ النبي (آية من القرآن الكريم) في الصلاة',
  );
});

it('speaks the grade of a hadith', () => {
  expect(getSpokenBlock(HADITH)).toEqual(['Bukhari 1, Authentic.', 'Deeds are by intentions.']);
});

it('attributes each view to its schools', () => {
  const positions = [{ text: 'It is permitted.', schools: ['maliki', 'hanbali'] }];

  expect(getSpokenBlock({ kind: 'fiqh', id: 'fiqh:1', language: 'en', positions })[1]).toBe(
    'Maliki, Hanbali: It is permitted.',
  );
});

it('keeps the language of a fallback translation', () => {
  const answer = buildAnswer({
    text: '[[quran:112:1]]',
    sources: [buildQuranSource()],
    language: 'de',
  });

  expect(createSpeechSegments(answer).map(({ language }) => language)).toEqual(['de', 'en']);
});

it('speaks a finding of the verifier', () => {
  expect(getSpokenTexts('[[notice:hadith_not_found]]')[0]).toContain('not in our library');
});
