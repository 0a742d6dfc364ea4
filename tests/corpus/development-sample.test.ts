import { expect, it } from 'vitest';

import { getNormalizedWords } from '@contracts/text-normalization';
import { openCorpus } from '@functions/corpus/corpus';

import fiqhSample from '../../dev/corpus/sample/fiqh.json';
import hadithSample from '../../dev/corpus/sample/hadith.json';
import supplicationSample from '../../dev/corpus/sample/supplications.json';

const corpus = openCorpus(process.env.CORPUS_PATH);
const getWording = (arabic) => getNormalizedWords(arabic).join(' ');
const wordings = corpus.listArabicTexts().map(({ arabic }) => getWording(arabic));

it.each(hadithSample)(
  'finds the Arabic of sample hadith $number in that hadith',
  ({ number, ar }) => {
    expect(getWording(corpus.getSource(`hadith:${number}`, 'ar').arabic)).toContain(getWording(ar));
  },
);

it.each(supplicationSample)('finds the Arabic of the sample "$title.en"', ({ arabic }) => {
  const sampleWording = getWording(arabic);

  expect(wordings.some((wording) => wording.includes(sampleWording))).toBe(true);
});

/** By question ID: how the full corpus words each view of the sample, in the sample's order. */
const EXPECTED_VIEWS = {
  joining: [/^yes/, /^no/],
  shortening: [/must/, /sunna/, /better/],
  mash: [/quarter/, /whole/, /any/],
  blood: [/flows/, /not/, /excessive/],
  categories: [/^one/, /^all/],
  forgetting: [/^no/, /^yes/],
};

it.each(fiqhSample)(
  'agrees with the positions of the sample question $id',
  ({ topicId, id, views }) => {
    const expectedPositions = Object.keys(views).map((schools, index) => ({
      schools: schools.split(' '),
      text: expect.stringMatching(EXPECTED_VIEWS[id][index]),
    }));

    expect(corpus.getSource(`fiqh:${topicId}.${id}`, 'en').positions).toEqual(
      expect.arrayContaining(expectedPositions),
    );
  },
);
