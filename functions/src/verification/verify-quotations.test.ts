import { describe, expect, it, vi } from 'vitest';

import { MAX_QUOTATION_LENGTH } from './quotation-patterns';
import { createQuotationVerifier } from './verify-quotations';
import { corpus, processAnswer } from '../../../tests/support/process-answer';

const VERSE = 'قُلْ هُوَ اللَّهُ أَحَدٌ';
const ALTERED_VERSE = 'قُلْ هُوَ اللَّهُ وَاحِدٌ';
const HADITH = 'إنما الأعمال بالنيات';
/** "The train left the station early": plainly neither a verse nor a hadith. */
const UNKNOWN_TEXT = 'غادر القطار المحطة مبكرا';
const CORRECTION = '[[quran:112:1]]\n\n[[notice:verse_corrected]]';

describe('an exact verse', () => {
  it.each([
    `﴿${VERSE}﴾`,
    `«${VERSE}»`,
    `"${VERSE}"`,
    `{${VERSE}}`,
    `(${VERSE})`,
    `\n> **“${VERSE}”**`,
    VERSE,
  ])('becomes its source block from %j', (quotation) => {
    expect(processAnswer(`قال تعالى: ${quotation}`, 'ar').text).toBe(
      'قال تعالى:\n\n[[quran:112:1]]',
    );
  });

  it.each([
    ['يا أيها الذين آمنوا استعينوا بالصبر والصلاة', 'quran:2:153'],
    ['ياايها الذين امنوا استعينوا بالصبر و الصلوة', 'quran:2:153'],
    ['الله نور السموات والأرض', 'quran:24:35'],
    ['أُوْلَٰٓئِكَ هُمُ ٱلۡوَٰرِثُونَ', 'quran:23:10'],
    ['قل هو الله أحد (1) الله الصمد ۝٢ لم يلد', 'quran:112:1-3'],
    ['قُلْ هُوَ اللَّهُ أَحَدْ', 'quran:112:1'],
  ])('is recognized in the spelling %s', (wording, sourceId) => {
    expect(processAnswer(`﴿${wording}﴾`, 'ar').text).toBe(`[[${sourceId}]]`);
  });

  it('loses the reference that the model typed', () => {
    expect(processAnswer(`﴿${VERSE}﴾ (البقرة: 5). وهذا توحيد.`, 'ar').text).toBe(
      '[[quran:112:1]]\n\nوهذا توحيد.',
    );
  });

  it('without delimiters keeps the comment that follows it', () => {
    expect(processAnswer('قال تعالى: قل هو الله أحد، وهذا توحيد.', 'ar').text).toBe(
      'قال تعالى:\n\n[[quran:112:1]]\n\nوهذا توحيد.',
    );
  });

  it('is the cited one of several identical verses', () => {
    expect(processAnswer('﴿فبأي آلاء ربكما تكذبان﴾ [الرحمن: 77]', 'ar').text).toBe(
      '[[quran:55:77]]',
    );
  });

  it('is shown once when its tag follows it', () => {
    expect(processAnswer('﴿إياك نعبد وإياك نستعين﴾\n[[quran:1:5]]', 'ar').text).toBe(
      '[[quran:1:5]]',
    );
  });

  it('stays in the sentence when its block was already shown', () => {
    const text = '[[quran:1:5]]\n\nومعنى ﴿إياك نعبد﴾ نخصك بالعبادة.';

    expect(processAnswer(text, 'ar').text).toBe(text);
  });

  it('leaves bold text around it balanced', () => {
    expect(processAnswer(`**Allah says ﴿${VERSE}﴾ in this surah**`).text).toBe(
      '**Allah says**\n\n[[quran:112:1]]\n\n**in this surah**',
    );
  });
});

describe('a near miss of a verse', () => {
  it.each(['en', 'ar', 'ur'])('is corrected without delimiters or a cue in %s', (language) => {
    expect(processAnswer(ALTERED_VERSE, language).text).toBe(CORRECTION);
  });

  it('is corrected when only a vowel differs', () => {
    expect(processAnswer('﴿إِنَّمَا يَخْشَى اللَّهُ مِنْ عِبَادِهِ الْعُلَمَاءَ﴾', 'ar').text).toBe(
      '[[quran:35:28]]\n\n[[notice:verse_corrected]]',
    );
  });

  it.each(['(112:5)', '[[quran:112:5]]', '(Al-Ikhlas 112:5)'])(
    'that cites %s yields the stored verse and two notices',
    (reference) => {
      expect(processAnswer(`Allah says: "${ALTERED_VERSE}" ${reference}.`)).toMatchObject({
        text: `Allah says:\n\n${CORRECTION}\n\n[[notice:reference_invalid]]`,
        sources: [corpus.getSource('quran:112:1', 'en')],
      });
    },
  );

  it('is annotated when only a later reference reveals it', () => {
    const text = 'قل هو الله واحد (الإخلاص: 1)';

    expect(processAnswer(text, 'ar').text).toBe(
      `${text}\n\n[[notice:verse_not_verbatim]]\n\n[[quran:112:1]]`,
    );
  });
});

it.each([
  ['ar', 'قال الله تعالى:'],
  ['en', 'The Qur’an states:'],
  ['tr', 'Ayette şöyle buyrulur:'],
  ['bn', 'কুরআনে আছে:'],
])('removes a supposed verse that matches nothing in %s', (language, introduction) => {
  expect(processAnswer(`${introduction} «${UNKNOWN_TEXT}»`, language).text).toBe(
    `${introduction}\n\n[[notice:verse_removed]]`,
  );
});

describe('a hadith', () => {
  it('becomes its source block if it is exact', () => {
    expect(processAnswer(`قال النبي ﷺ: «${HADITH}» (رواه أحمد).`, 'ar').text).toBe(
      'قال النبي ﷺ:\n\n[[hadith:4560]]',
    );
  });

  it.each([UNKNOWN_TEXT, 'إنما الأفعال بالنيات'])(
    'stays, with a notice, if the library lacks %s',
    (wording) => {
      const text = `The Prophet said: "${wording}", as reported.`;

      expect(processAnswer(text).text).toBe(`${text}\n\n[[notice:hadith_not_found]]`);
    },
  );
});

it('turns a stored supplication into its source block', () => {
  const { sources } = processAnswer('Before sleeping, say: باسمك اللهم أموت وأحيا');

  expect(sources).toMatchObject([{ kind: 'dua' }]);
});

describe('an impossible reference', () => {
  it.each([
    'See Qur’an 112:5.',
    'See 112:5 on this.',
    'See [[quran:115:1]].',
    'انظر (الإخلاص: ٥)',
    'Surah al-Fatihah, verse 9',
  ])('is flagged in %j', (text) => {
    expect(processAnswer(text).text).toContain('[[notice:reference_invalid]]');
  });

  it.each([
    'Dhuhr begins 1:30 today.',
    'The ratio is 1:40.',
    'See Bukhari 1:234.',
    'See al-Mughni 1:234.',
    'See 2:286.',
  ])('is not found in %j', (text) => {
    expect(processAnswer(text).text).toBe(text);
  });
});

it.each([
  ['en', 'The verse is called آية الكرسي in Arabic.'],
  ['en', 'Begin with بِسْمِ اللَّهِ الرَّحْمَنِ الرَّحِيمِ and eat.'],
  ['en', `After reading the Qur’an, you can say: "اللهم اشف جارتي شفاء عاجلا".`],
  ['ar', 'تسمى هذه الصلاة «صلاة التراويح»، وهي سُنَّة مؤكدة.'],
  ['ar', `قال ابن كثير في تفسير الآية: «${UNKNOWN_TEXT}».`],
  ['ar', `الآية ﴿١﴾ ${UNKNOWN_TEXT}.`],
  ['fa', 'خداوند در قرآن می‌فرماید: «خدا با صابران است».'],
  ['ur', 'اللہ تعالیٰ کا ارشاد ہے: "بے شک اللہ صبر کرنے والوں کے ساتھ ہے"۔'],
])('leaves prose in %s unchanged: %s', (language, text) => {
  expect(processAnswer(text, language).text).toBe(text);
});

it.each(['fa', 'ur'])(
  'marks an unknown, unvowelled Arabic hadith in an answer in %s',
  (language) => {
    const { text } = processAnswer('قال النبي ﷺ: «اطلبوا العلم ولو بالصين»', language);

    expect(text).toContain('[[notice:hadith_not_found]]');
  },
);

describe('buffering', () => {
  it.each([
    ['en', 'Sabr means "steadfast'],
    ['ar', 'الصبر حبس النفس على الطاعة'],
  ])('does not delay prose in %s', (language, text) => {
    expect(createQuotationVerifier(corpus, language)(text, false)).toBe(text);
  });

  it('withholds an open quotation', () => {
    expect(createQuotationVerifier(corpus, 'ar')('قال تعالى: ﴿قل هو', false)).toBe('قال تعالى:');
  });

  it('releases a quotation that never closes', () => {
    const text = `«${'كلام '.repeat(MAX_QUOTATION_LENGTH)}`;

    expect(createQuotationVerifier(corpus, 'ar')(text, false)).toBe(text.trim());
  });

  it('builds no index for an answer without a quotation', () => {
    const readTexts = vi.fn();
    const observedCorpus = { ...corpus, listVerses: readTexts, listArabicTexts: readTexts };

    createQuotationVerifier(observedCorpus, 'en')('"Sabr" (صبر) is in verse 2:153.', true);

    expect(readTexts).not.toHaveBeenCalled();
  });
});
