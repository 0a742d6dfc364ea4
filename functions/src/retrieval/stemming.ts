import type { UiLanguage } from '@contracts/languages';

/**
 * Light stemmers for normalized words. Each pattern is removed in turn; a lookaround keeps the
 * stem from becoming too short.
 */
const AFFIX_PATTERNS: Record<UiLanguage, RegExp[]> = {
  en: [
    /(?<=..[^isu])s$/,
    /(?<=..([bdgmnpt]))\1(ing|ed)$|(?<=[aeiouy].+)(?<=...)(ing|ed)$/,
    /(?<=...)(ie|[eiy])$/,
  ],
  de: [/(?<=...)(ern|e[mnrs]|[es])$/, /(?<=....)(en|er|st)$/],
  fr: [/(?<=...)[sx]$/, /(?<=....)(ement|ation|ent|e[erz]|e)$/],
  tr: [/(?<=...)l[ae]r.*$/, /(?<=.{5}).+$/, /(?<=....)[aeiu]$/],
  bs: [/(?<=...)(ovima|[ai]ma|ov[aei]|[eiou]m|[eo]g|oj|ih|[aei]ti|[aeiou])$/, /(?<=.{6}).+$/],
  id: [
    /(?<=....)(kah|lah|pun)$/,
    /(?<=...)(nya|ku|mu)$/,
    /^(di|ter|ber|ke|[mp]e(ng|ny|[mnr])?)(?=....)/,
    /(?<=....)(kan|an|i)$/,
  ],
  ar: [
    // A word with the article has no pronoun suffix: the ك of الملوك stays.
    /(?<=...)(?<!^[وف]?(?:[بك]?ال|لل).*)ت?(هما|كما|ها|هم|هن|كم|نا|[هكي])$/,
    // In الله and in والد (parent), ال is no article.
    /^[وف]?[بت]?ا?(?=لله$)|^(?!والد([اتكهي]|$))[وف]?([بك]?ال|لل)(?=..)|^و(?=....)(?!الد)/,
    /(?<=...)(ات|ون|ين|وا|يه|[اهي])$/,
  ],
  ur: [/(?<=...)(ياں|يون|ين|ون|ات|ن[اي]|ت[اي]|[اهي])$/],
  fa: [/^ن?مي(?=...)/, /(?<=...)(هايي|هاي|ها|ترين|شان|تان|ان|ات|يي|ي)$/],
  bn: [/(?<=...)(গুলোর|গুলো|দেরকে|দের|সমূহ|য়ের|ের|েরা|রা|কে|তে|টি|টা|য়|ে)$|(?<=...[ািীো]|..ু)র$/],
};

/** One syllable before a silent e, which must stay: "wine" is not "win", and "wiping" is "wipe". */
const SHORT_ENGLISH_STEM = /^([^aeiou]*[aeiou][^aeiouwxy])(?:e[ds]?|ing)$/;

export function stemWord(normalizedWord: string, language: UiLanguage): string {
  if (language === 'en' && SHORT_ENGLISH_STEM.test(normalizedWord))
    return normalizedWord.replace(SHORT_ENGLISH_STEM, '$1e');
  return AFFIX_PATTERNS[language].reduce(
    (stem, pattern) => stem.replace(pattern, ''),
    normalizedWord,
  );
}
