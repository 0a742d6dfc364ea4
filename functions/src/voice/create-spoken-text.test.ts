import { expect, it } from 'vitest';

import { createSpokenText } from './create-spoken-text';
import { buildAnswer, buildQuranSource } from '../../../tests/support/builders';

it('leaves out a translation that the voice of the answer cannot read', () => {
  const answer = buildAnswer({
    text: 'Gott ist einer.\n\n[[quran:112:1]]',
    sources: [buildQuranSource()],
    language: 'de',
  });

  expect(createSpokenText(answer)).toBe('Gott ist einer.\nSure Al-Ikhlas, Vers 1.');
});
