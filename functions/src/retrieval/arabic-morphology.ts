const ROOT_PREFIX = /^(?!والد(?:[اتكهي]|$))(?:[وف]?(?:[بك]?ال|لل)(?=...)|[وف](?=....)(?!ا[^س]))/;
const ROOT_SUFFIXES = [
  /(?<=...)(هما|كما|ها|هم|هن|كم|نا|ني|[هك])$/,
  /(?<=...)(تمو|تم|ات|ون|ين|ان|وا|يه|[تايو])$/,
];

/** Derivation patterns, longest first; the groups are the root's letters. */
const ROOT_PATTERNS = [
  /^[بلس]?[اتمني]ست(.)(.)[اي]?(.?)$/,
  /^[بلس]?[اتمني](.)ت(.)ا?(.)$/,
  /^[بلس]?[تمني]ت(.)ا?(.)(.)$/,
  /^ان(.)(.)ا(.)$/,
  /^(.)وا(.)ي?(.)$/,
  /^(.)(.)اي(.)$/,
  /^(.)(.)(.)اء$/,
  /^(.)ا(.)(.)$/,
  /^([^اتي])(.)[اوي](.)$/,
  /^[بلس]?[اتمني](.)ا?(.)[اوي]?(.)$/,
  /^[بلكوف](.)ا?(.)[اوي]?(.)$/,
];

/** Approximates the root of a normalized Arabic word, which joins broken plurals and verb forms. */
export function getArabicRoot(normalizedWord: string): string {
  const stem = [ROOT_PREFIX, ...ROOT_SUFFIXES].reduce(
    (word, affix) => word.replace(affix, ''),
    normalizedWord,
  );
  const match = ROOT_PATTERNS.map((pattern) => pattern.exec(stem)).find(Boolean);
  return (match ? match.slice(1).join('') : stem).replace(/[اويء]/g, 'و');
}

/** Removes what may be an attached "and", "with", "to" or "like": بقومه gives قومه, but كتاب gives تاب. */
export function removeProclitics(normalizedWord: string): string {
  const hasArticle = /^[وف]?([بك]?ال|لل)/.test(normalizedWord);
  return hasArticle ? normalizedWord : normalizedWord.replace(/^[وف]?[بلك]?(?=...)/, '');
}
