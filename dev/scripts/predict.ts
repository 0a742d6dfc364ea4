/** Usage: npm run -s eval:predict -- <task> <file.jsonl>. Prints one JSON line per row. */
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { type Corpus, openCorpus } from '@functions/corpus/corpus';
import { expandVerseId, getVerseId } from '@functions/corpus/verse-range';
import { detectLanguage } from '@functions/language/detect-language';
import { analyzeQuery } from '@functions/retrieval/analyze-query';
import { rankVerses } from '@functions/retrieval/rank-verses';
import { findQuotations } from '@functions/verification/find-quotations';

import { ensureCorpus } from '../corpus/ensure-corpus';

const MAX_VERSE_COUNT = 50;

const idSchema = z.union([z.string(), z.number()]);
const textRowSchema = z.object({ id: idSchema, text: z.string() });
const questionRowSchema = z.object({ id: idSchema, language: z.string(), question: z.string() });

/** Prints the verse ranking from which `retrievePassages` selects, without a query rewrite. */
function predictVerses(row: unknown, corpus: Corpus): object {
  const { id, language, question } = questionRowSchema.parse(row);
  const query = {
    question,
    language,
    previousQuestion: null,
    searchTerms: [],
    verseReferences: [],
  };
  const { tokens, explicitIds } = analyzeQuery(query);
  const rankedIds = rankVerses(corpus, tokens).verses.map(({ sourceId }) => sourceId);
  const verseIndexes = new Set([...explicitIds, ...rankedIds].flatMap(expandVerseId));
  const verses = [...verseIndexes].map((verseIndex) =>
    getVerseId(verseIndex).replace('quran:', ''),
  );
  return { id, verses: verses.slice(0, MAX_VERSE_COUNT) };
}

function predictQuotations(row: unknown, corpus: Corpus): object {
  const { id, text } = textRowSchema.parse(row);
  return { id, spans: findQuotations(corpus, text) };
}

function predictLanguage(row: unknown): object {
  const { id, text } = textRowSchema.parse(row);
  return { id, language: detectLanguage(text) };
}

const PREDICTORS = new Map([
  ['retrieval', predictVerses],
  ['quotations', predictQuotations],
  ['language', predictLanguage],
]);

async function printPredictions(task = '', filePath = ''): Promise<void> {
  const predictRow = PREDICTORS.get(task);
  if (!predictRow || !filePath)
    throw new Error(`Usage: eval:predict <${[...PREDICTORS.keys()].join('|')}> <file.jsonl>`);
  const lines = readFileSync(filePath, 'utf8')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const corpus = openCorpus(await ensureCorpus());
  for (const line of lines) console.log(JSON.stringify(predictRow(JSON.parse(line), corpus)));
}

printPredictions(...process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
