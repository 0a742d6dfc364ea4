import { expect, it } from 'vitest';

import { findQuotations } from './find-quotations';
import { corpus } from '../../../tests/support/process-answer';

it('returns the offsets without the delimiters, and every verse of the range', () => {
  const text = 'قال تعالى: ﴿قل هو الله أحد الله الصمد﴾.';

  expect(findQuotations(corpus, text)).toEqual([
    {
      start: text.indexOf('قل'),
      end: text.indexOf('﴾'),
      kind: 'quran',
      isExact: true,
      verses: ['112:1', '112:2'],
    },
  ]);
});
