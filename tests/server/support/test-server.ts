import { randomInt } from 'node:crypto';

import { Query } from 'firebase-admin/firestore';
import { afterAll, afterEach, beforeEach, expect, vi } from 'vitest';

import { hasIndex } from './query-indexes';
import type { ModelScript } from '../../../dev/servers/model/fake-model';
import { startInProcessBackend } from '../../support/in-process-backend';

/** Fails each test in which production code runs a Firestore query that has no index. */
function requireQueryIndexes() {
  beforeEach(() => {
    const unindexedQueries = [];
    const { toProto } = Query.prototype;
    Query.prototype.toProto = function (...parameters) {
      const request = toProto.apply(this, parameters);
      if (!hasIndex(request.structuredQuery))
        unindexedQueries.push(JSON.stringify(request.structuredQuery));
      return request;
    };
    return () => {
      Query.prototype.toProto = toProto;
      expect(unindexedQueries, 'queries without an index in firestore.indexes.json').toEqual([]);
    };
  });
}

/** Starts a backend for one test file. The clock, `dependencies` and spies are restored after each test. */
export async function startTestServer() {
  const server = await startInProcessBackend(process.env.CORPUS_PATH);
  const initialDependencies = { ...server.dependencies };
  requireQueryIndexes();
  afterEach(() => {
    vi.restoreAllMocks();
    server.clock.reset();
    server.model.requests.length = 0;
    Object.assign(server.dependencies, initialDependencies);
  });
  afterAll(server.stop);

  /** Scripts the fake model, and returns a question that no other test asks. */
  function scriptQuestion(script: Omit<ModelScript, 'question'>) {
    const question = `What is sabr? #${randomInt(1e6, 1e7)}`;
    server.model.addScript({ ...script, question });
    return question;
  }

  return { ...server, scriptQuestion };
}
