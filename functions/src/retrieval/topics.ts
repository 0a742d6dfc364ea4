import { type QueryToken, tokenizeQuery } from './query-tokens';
import keyEntries from './topics/key-entries.json';
import keyVerses from './topics/key-verses.json';

export interface Topic {
  /** The token keys of each phrase. A question must contain every phrase. */
  phrases: string[][];
  /** The principal source first. */
  sourceIds: string[];
}

/**
 * A key of `table` lists a topic's names in English and Arabic; "+" joins the phrases of one name.
 * The glossary extends them to the other languages.
 */
function parseTopics(table: Record<string, string>, idPrefix: string): Topic[] {
  return Object.entries(table).flatMap(([names, ids]) =>
    names.split(', ').map((name) => ({
      phrases: name.split('+').map((phrase) => tokenizeQuery(phrase, 'en').map(({ key }) => key)),
      sourceIds: ids.split(' ').map((id) => `${idPrefix}${id}`),
    })),
  );
}

/** The sources that a topic rests on often lack its name: 5:6 prescribes wudu without the word. */
export const VERSE_TOPICS = parseTopics(keyVerses, 'quran:');
export const ENTRY_TOPICS = parseTopics(keyEntries, '');

function isNarrower(first: Topic, second: Topic): boolean {
  const firstKeys = first.phrases.flat();
  const secondKeys = second.phrases.flat();
  return firstKeys.length > secondKeys.length && secondKeys.every((key) => firstKeys.includes(key));
}

/** Returns the narrowest topics that `tokens` name: "supplication+parents", but then not "parents". */
export function findTopics(allTopics: Topic[], tokens: QueryToken[]): Topic[] {
  const keys = tokens.map(({ key }) => key);
  const keySet = new Set(keys);
  const keySequence = `|${keys.join('|')}|`;
  const topics = allTopics.filter(({ phrases }) =>
    phrases.every(
      (phrase) => keySet.has(phrase[0] ?? '') && keySequence.includes(`|${phrase.join('|')}|`),
    ),
  );
  return topics.filter((topic) => !topics.some((other) => isNarrower(other, topic)));
}
