import { describe, expect, it } from 'vitest';

import { detectLanguage } from './detect-language';
import { STARTER_QUESTIONS } from '../../../tests/corpus/starter-questions';

describe('detectLanguage', () => {
  it.each([
    ['What is wudu?', 'en'],
    ['What is zakat?', 'en'],
    ['Seferi namazı kaç rekat?', 'tr'],
    ['Orucu ne bozar?', 'tr'],
    ['Peki ya sakız?', 'tr'],
    ['Šta je zekat?', 'bs'],
    ['Apa itu zakat?', 'id'],
    ['namaz qasar kab hoti hai?', 'ur'],
    ['Bitcoin از نظر شرعی چه حکمی دارد؟', 'fa'],
    ['صبر means patience in hardship', 'en'],
  ])('reads "%s" as %s', (text, language) => {
    expect(detectLanguage(text)).toBe(language);
  });

  it.each(STARTER_QUESTIONS)(
    'reads the starter "$question" as $language',
    ({ question, language }) => {
      expect(detectLanguage(question)).toBe(language);
    },
  );

  it.each([
    ['SEFERI NAMAZI KAC REKAT', 'tr'],
    ['sta je zekat', 'bs'],
    ['آيا نماز در سفر شكسته است؟', 'fa'],
    ['مَا حُكْمُ الصَّلَاةِ فِي السَّفَرِ؟', 'ar'],
  ])('reads "%s" as %s however it is typed', (text, language) => {
    expect(detectLanguage(text)).toBe(language);
  });

  it.each([
    ['What does ﴿إِنَّ ٱللَّهَ مَعَ ٱلصَّـٰبِرِينَ﴾ mean?', 'en'],
    ['Explain يا أيها الذين آمنوا استعينوا بالصبر والصلاة إن الله مع الصابرين', 'en'],
    ['«يا أيها الذين آمنوا استعينوا بالصبر والصلاة» کا کیا مطلب ہے؟', 'ur'],
  ])('ignores the verse quoted in "%s"', (text, language) => {
    expect(detectLanguage(text)).toBe(language);
  });

  it.each([
    ['¿Qué es el zakat y quién puede recibirlo?', 'es'],
    ['Что такое закят?', 'ru'],
    ['什么是天课？', 'zh'],
    ['Bolehkah saya berbuka kerana sakit?', 'ms'],
  ])('reads "%s" as %s, which is not a UI language', (text, language) => {
    expect(detectLanguage(text)).toBe(language);
  });

  it.each(['', '2:255', 'wudu', 'صبر', 'Ayat al-Kursi', 'ﷺ', '🤲'])('is unsure of "%s"', (text) => {
    expect(detectLanguage(text)).toBeNull();
  });
});

it.each(['Teach me a dua', 'List a few sunnahs', 'Define taqwa'])(
  'detects the request "%s" as English',
  (text) => {
    expect(detectLanguage(text)).toBe('en');
  },
);
