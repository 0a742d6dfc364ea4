import {
  formatNotice,
  formatSourceQuestion,
  formatSourceReference,
  formatSourceText,
  formatSourceTitle,
} from './source-labels';
import { buildQuranSource } from '../../tests/support/builders';

const VERSE = buildQuranSource();
const RANGE = buildQuranSource({ verses: [...VERSE.verses, { number: 2, arabic: 'ٱللَّهُ ٱلصَّمَدُ' }] });

it('titles a range with its surah and numbers', () => {
  expect(formatSourceTitle(RANGE, 'en')).toBe('Al-Ikhlas 112:1-2');
});

it.each([
  ['en', '112:1'],
  ['bn', '১১২:১'],
  ['ar', 'الإخلاص ١'],
  ['he', '112:1'],
])('cites a verse in %s as %s', (language, expected) => {
  expect(formatSourceReference({ ...VERSE, surahName: 'الإخلاص' }, language)).toBe(expected);
});

it.each([
  ['ar', 'البخاري 6018, مسلم 47', 'البخاري ٦٠١٨، مسلم ٤٧'],
  ['bn', 'বুখারি 6018, মুসলিম 47', 'বুখারি ৬০১৮, মুসলিম ৪৭'],
  ['fa', 'Bukhari 6018, Muslim 47', 'Bukhari 6018, Muslim 47'],
])('in %s, titles the hadith %s as %s', (language, reference, expected) => {
  expect(formatSourceTitle({ kind: 'hadith', reference }, language)).toBe(expected);
});

it('copies the Arabic, the translation without footnote marks, the reference and the translator', () => {
  const source = buildQuranSource({ translation: { text: 'He is One[1].', language: 'en' } });

  expect(formatSourceText(source, 'en')).toBe(
    `${VERSE.verses[0].arabic}\nHe is One.\n— Al-Ikhlas 112:1 · Test translation`,
  );
});

it('asks about the words of a hadith, not about its narrator', () => {
  const hadith = {
    kind: 'hadith',
    arabic: '',
    translation: { text: 'A narrator reported: "Do not become angry."' },
  };

  expect(formatSourceQuestion(hadith, 'en')).toBe(
    'What does this hadith mean? Do not become angry.',
  );
});

it('says of an unmatched hadith only that it is not in our library', () => {
  expect(formatNotice('hadith_not_found', 'en')).toMatch(
    /^Not in our library(?!.*(exist|fabricat))/,
  );
});
