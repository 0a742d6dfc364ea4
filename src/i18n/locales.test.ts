import { ERROR_STATUSES } from '@contracts/errors';
import { UI_LANGUAGES } from '@contracts/languages';

import { i18n } from '.';
import { formatDate } from './format';
import { LOCALES } from './locales';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenStrings(tree: object, prefix = ''): Record<string, string> {
  const entries = Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : Object.entries(flattenStrings(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

/** A form for one fixed number, such as the Arabic dual, may leave out the count. */
function getVariables(key: string, text: string) {
  const variables = [...new Set(text.match(/\{\{[^}]+\}\}/g))].sort();
  return /_(zero|one|two)$/.test(key)
    ? variables.filter((variable) => !variable.startsWith('{{count'))
    : variables;
}

const ENGLISH_STRINGS = flattenStrings(LOCALES.en);

describe.each(UI_LANGUAGES)('locale %s', (language) => {
  const strings = flattenStrings(LOCALES[language]);

  it('has every key, with each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(ENGLISH_STRINGS).flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : [key],
    );

    expect(
      Object.keys(strings)
        .filter((key) => strings[key] !== '')
        .sort(),
    ).toEqual([...new Set(expectedKeys)].sort());
  });

  it('uses the interpolation variables of the English text', () => {
    const mismatchedKeys = Object.keys(strings).filter((key) => {
      const englishText = ENGLISH_STRINGS[key.replace(PLURAL_SUFFIX_PATTERN, '_other')];
      return getVariables(key, strings[key]).join() !== getVariables(key, englishText).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });
});

it('has a message for each error code', () => {
  expect(Object.keys(LOCALES.en.errors).sort()).toEqual(Object.keys(ERROR_STATUSES).sort());
});

it.each([
  ['ar', 2, 'مصدران'],
  ['ar', 3, '٣ مصادر'],
  ['bs', 21, '21 izvor'],
  ['de', 2_000, '2.000 Quellen'],
  ['bn', 12, '১২টি সূত্র'],
])('formats a count in %s: %d is "%s"', (lng, count, expected) => {
  expect(i18n.t('chat.sourceCount', { lng, count })).toBe(expected);
});

it.each([
  ['de', '15. Januar 2027'],
  ['ar', '١٥ يناير ٢٠٢٧'],
])('formats a date in %s', (language, expected) => {
  expect(formatDate(new Date(2027, 0, 15), language)).toBe(expected);
});
