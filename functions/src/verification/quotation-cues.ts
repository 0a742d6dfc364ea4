import { normalizeText } from '@contracts/text-normalization';

export type QuotationKind = 'quran' | 'hadith';

// Each list covers the ten UI languages, and each entry matches at the start of a word.

const DIVINE_SPEECH_WORDS = [
  'قال تعالى|قوله تعالى|يقول تعالى|قال سبحانه|قوله سبحانه|قال الله|يقول الله|قول الله|ارشاد باری',
  'allah says|allah said|god says|allah sagt|allah dit|allah kaže|kaže allah|firman|berfirman|আল্লাহ বলেন',
];

const QURAN_WORDS = [
  ...DIVINE_SPEECH_WORDS,
  'تعالى|سبحانه|عز وجل|جل وعلا|جل جلاله|كتاب الله|قرآن|آية|آيات|سورة|آیت|سورت|خداوند',
  'quran|koran|kuran|coran|verse|vers |ayah|ayat|ayet|ajet|sura|sourate|suresi|almighty|exalted|teala|uzvišeni',
  'কুরআন|কোরআন|আয়াত|সূরা|সুরা',
];

const HADITH_WORDS = [
  'رسول|نبي|عليه وسلم|الصلاة والسلام|رضي الله|حديث|أحاديث|السنة|رواه|أخرجه|متفق عليه',
  'بخاري|صحيح مسلم|ترمذي|أبو داود|أبي داود|نسائي|ابن ماجه|پیامبر|روایت',
  'messenger|messager|gesandte|prophet|peygamber|resul|rasul|poslanik|nabi|bersabda',
  'hadith|hadis|sunna|bukhari|buhari|tirmi|sahih muslim',
  'রাসূল|রাসুল|নবী|হাদিস|হাদীস|বুখারী',
];

/** Words that introduce a scholar's comment or a supplication. */
const OTHER_SPEAKER_WORDS = [
  'ابن |إمام|شيخ|علماء|فقهاء|مفسر|تفسير|رحمه الله|قاعدة|دعاء|ادع|يدعو|أن تقول|قائلا|دعا ',
  'ibn |imam|shaykh|sheikh|scholar|gelehrte|savant|ulama|ulema|alim|tafsir|tefsir',
  'dua|doa|dova|dovu|supplicat|invocation|bittgebet|say[:, ]|saying|ইমাম|তাফসীর|দোয়া',
];

const WORD_START = String.raw`(?<![\p{L}\p{M}])[وف]?(?:[بك]?ال|لل|[بلك])?`;

function joinWords(words: string[]): string {
  return normalizeText(words.join('|'));
}

const CUE_PATTERN = new RegExp(
  `${WORD_START}(?:(?<hadith>${joinWords(HADITH_WORDS)})|${joinWords(QURAN_WORDS)})`,
  'gu',
);
const SPEAKER_PATTERN = new RegExp(
  `${WORD_START}(?:(?<other>${joinWords(OTHER_SPEAKER_WORDS)})|${joinWords(DIVINE_SPEECH_WORDS)})`,
  'gu',
);

function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  return [...normalizeText(text).matchAll(pattern)];
}

/** Returns the kind of source that each cue word in `text` names. */
export function findCues(text: string): QuotationKind[] {
  return findMatches(text, CUE_PATTERN).map(({ groups }) => (groups?.hadith ? 'hadith' : 'quran'));
}

export function findLastCue(text: string): QuotationKind | null {
  return findCues(text).at(-1) ?? null;
}

/** True for "Ibn Kathir says of this verse:", which mentions the Qur'an but does not quote it. */
export function hasOtherSpeaker(sentence: string): boolean {
  return Boolean(findMatches(sentence, SPEAKER_PATTERN).at(-1)?.groups?.other);
}
