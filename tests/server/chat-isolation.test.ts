import { expect, it } from 'vitest';

import { CREATE_PROJECT } from '@contracts/projects';

import { startTestServer } from './support/test-server';
import { readAllDocuments } from '../support/firestore-scan';

const server = await startTestServer();
const owner = await server.createUser({ plan: 'tier3' });
const { id: projectId } = await owner.callEndpoint(CREATE_PROJECT, { name: 'Hajj' });
const { request } = await owner.askQuestion({ text: 'What is SENTINEL?' });

async function askWithOwnerIds(overrides = {}) {
  const otherUser = await server.createUser({ plan: 'tier3' });
  server.model.requests.length = 0;
  return otherUser.askQuestion({ ...request, text: 'What is sabr?', ...overrides });
}

it("does not replay another user's exchange", async () => {
  const { events } = await askWithOwnerIds();

  expect(JSON.stringify(events)).not.toContain('SENTINEL');
});

it("sends none of another user's conversation to the model", async () => {
  await askWithOwnerIds();

  expect(JSON.stringify(server.model.requests)).not.toContain('SENTINEL');
});

it("changes none of another user's documents", async () => {
  const documents = await readAllDocuments(owner.refs.user);

  await askWithOwnerIds();

  expect(await readAllDocuments(owner.refs.user)).toEqual(documents);
});

it("refuses a new chat in another user's project", async () => {
  await expect(askWithOwnerIds({ projectId })).rejects.toMatchObject({ code: 'not_found' });
});
