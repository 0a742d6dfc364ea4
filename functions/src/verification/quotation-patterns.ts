/**
 * The patterns of the quotation scanner. Every prefix of a match also matches, so a match is final
 * unless it reaches the end of the input, and the result is the same for any chunking.
 */

/** In UTF-16 code units. The longest verse, 2:282, has about 1,200 with its vowel marks. */
export const MAX_QUOTATION_LENGTH = 1_500;
const MAX_CLAUSE_LENGTH = 240;
/** Exceeds the length of every lookbehind. */
export const CONTEXT_LENGTH = MAX_CLAUSE_LENGTH + 20;

const LETTERS = String.raw`\u0621-\u064A\u0671-\u06D3`;
const MARKS = String.raw`\u064B-\u065F\u0670\u06D6-\u06ED\u08D3-\u08FF`;
const QUOTATION_MARKS = '"«»“”„﴿﴾{}<>';
const INVISIBLE_CHARACTERS = String.raw`\u00A0\u200B-\u200F\u202A-\u202F\u2066-\u2069`;

/** Markup, spaces or an ellipsis between an opening delimiter and the first letter. */
const PADDING = `[*_.… ۞${INVISIBLE_CHARACTERS}]{0,8}`;

/** A Latin letter or a nested verse ends the text, so that an unclosed quotation takes no prose with it. */
function createDelimitedPattern(opening: string, closingCharacters: string): string {
  const character = String.raw`[^${closingCharacters}\nA-Za-z﴿﴾{<]`;
  return `${opening}${PADDING}(?:[${LETTERS}]${character}{0,${MAX_QUOTATION_LENGTH}}[${closingCharacters}]?)?`;
}

const DELIMITED_PATTERNS = [
  // Models write the ornate parentheses in either order, and put one verse on each line.
  String.raw`(?:﴿${PADDING}|﴾(?<=[\s:]\*{0,2}﴾))(?:[${LETTERS}](?:[^﴿﴾\nA-Za-z]|\n(?!\n)){0,${MAX_QUOTATION_LENGTH}}[﴿﴾]?)?`,
  `${createDelimitedPattern('<<', '>')}>?`,
  // Markup such as <quran>…</quran>.
  String.raw`<(?:[a-z][^<>\n]{0,40}(?:>"?${createDelimitedPattern('', '"')}(?:<[^<>\n]{0,40}>?)?)?)?`,
  createDelimitedPattern(String.raw`\{`, '}'),
  createDelimitedPattern('«', '»'),
  createDelimitedPattern('[“„]', '”“'),
  // A straight quotation mark opens a text only at the start of a word, or after the prefix و.
  createDelimitedPattern(String.raw`"(?<=(?:^|[\s:(>—-])[*_]{0,3}و?")`, '"'),
  // A parenthesis is a quotation mark only at the start of a line or after an introduction.
  createDelimitedPattern(
    String.raw`\((?<=(?:^|[\n:]|تعالى|سبحانه|وجل|قال|قول|قوله|الكريمة)[ *>-]{0,8}\()\(?`,
    ')}',
  ),
];

/** Ends a quotation that has no delimiters: ", and this shows…". */
const COMMENT_START = '[،؛] (?:[وف]هذا|[وف]هذه|أي|مما|ومعنى|والمعنى)[ :]';
const ARABIC_RUN = String.raw`[${LETTERS}](?:(?!${COMMENT_START})[\u0600-\u06FF\u08D3-\u08FFﷺ *${INVISIBLE_CHARACTERS}]){0,${MAX_QUOTATION_LENGTH}}`;

/** "قال تعالى:" and its variants. */
const INTRODUCTION = String.raw`(?:قال|قول|قوله)[^\n:.]{0,30}(?:تعالى|سبحانه|وجل|وسلم|ﷺ)(?: في [^\n:.]{0,40})?\*{0,2}:[\s*>-]{0,12}`;

/** A word counts as vowelled if one of its first four letters has a mark. */
const VOWELLED_WORD = `[${LETTERS}]{1,4}[${MARKS}][${LETTERS}${MARKS}]{0,30}[ ،${MARKS}]{0,5}`;
const UNFINISHED_WORD = `[${LETTERS}]{1,4}$`;
const VOWELLED_RUN = `(?<![${LETTERS}${MARKS}])(?:(?:${VOWELLED_WORD}){1,130}(?:${UNFINISHED_WORD})?|${UNFINISHED_WORD})`;

/** The parenthesis after an unmarked clause, which only a reference can reveal as a quotation. */
const PARENTHESIS_AFTER_CLAUSE = String.raw`\((?<=(?:^|[\n:])[ *>.\d-]{0,8}(?<clause>[${LETTERS}][${LETTERS}${MARKS} ،]{0,${MAX_CLAUSE_LENGTH}}\.? )\()`;

/** In an answer in another script, any Arabic may be a quotation. */
export const ANY_ARABIC_PATTERN = new RegExp([...DELIMITED_PATTERNS, ARABIC_RUN].join('|'), 'g');

/** In an answer in Arabic script, delimiters, an introduction or vowel marks set a quotation apart. */
export const MARKED_ARABIC_PATTERN = new RegExp(
  [
    ...DELIMITED_PATTERNS,
    `(?<=${INTRODUCTION})${ARABIC_RUN}`,
    VOWELLED_RUN,
    PARENTHESIS_AFTER_CLAUSE,
  ].join('|'),
  'g',
);

const REFERENCE_WORDS = 'سورة|رواه|أخرجه|متفق';

/** The text after a quotation, for as long as it can be the quotation's reference. */
export const SUFFIX_PATTERN = new RegExp(
  String.raw`^[\s*_.،,>—–-]{0,16}(?:[([]{1,2}[^()[\]\n${QUOTATION_MARKS}]{0,80}[)\]]{0,2}|(?:${REFERENCE_WORDS})[^\n.${QUOTATION_MARKS}]{0,48}|[${LETTERS}]{0,5})`,
);

/** From the first Arabic letter of a match to its last letter or mark. */
export const WORDING_PATTERN = new RegExp(`[${LETTERS}][^]*[${LETTERS}${MARKS}]`);

/** A reference that the model put inside the delimiters. */
export const INNER_REFERENCE_PATTERN = /[([][^()[\]]{0,40}\p{Nd}[)\]]\P{L}*$/u;

export const VOWEL_MARK_PATTERN = /[\u064B-\u0652]/g;
export const ORNATE_PARENTHESIS_PATTERN = /^[﴿﴾]/;
