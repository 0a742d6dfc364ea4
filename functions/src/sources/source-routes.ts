import { HOUR_MS } from '@contracts/durations';
import { CHECK_QUOTE, GET_SOURCE_CONTEXT, LIST_EDITIONS } from '@contracts/library';

import { checkQuote } from './check-quote';
import { readSourceContext } from './read-source-context';
import { openCorpus } from '../corpus/corpus';
import { authenticateUser } from '../http/authenticate';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';
import { defineRoute, type Route } from '../http/route';

export const CHECK_QUOTE_RATE_LIMIT: RateLimit = {
  name: 'checkQuote',
  maxRequestCount: 60,
  windowMs: HOUR_MS,
};

export const SOURCE_ROUTES: Route[] = [
  defineRoute(
    GET_SOURCE_CONTEXT,
    authenticateUser,
    async ({ corpusPath }, { sourceId, language }) =>
      readSourceContext(openCorpus(corpusPath), sourceId, language),
  ),
  defineRoute(LIST_EDITIONS, authenticateUser, async ({ corpusPath }) => {
    const corpus = openCorpus(corpusPath);
    return { corpusVersion: corpus.version, editions: corpus.listEditions() };
  }),
  defineRoute(CHECK_QUOTE, authenticateUser, async (context, { text, language }) => {
    await enforceRateLimit(context, CHECK_QUOTE_RATE_LIMIT);
    return { results: checkQuote(openCorpus(context.corpusPath), text, language) };
  }),
];
