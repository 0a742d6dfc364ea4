import { expect, it } from 'vitest';

import { CONSOLING_SOURCE_IDS } from '@functions/moderation/crisis-passages';

import { startTestServer } from './support/test-server';
import { getMessageTexts } from '../../dev/servers/model/completion-request';

const server = await startTestServer();

async function getSystemPrompt(text: string) {
  await (await server.createUser()).askQuestion({ text });
  return getMessageTexts(server.model.requests.at(-1))[0];
}

function getPassageIds(systemPrompt: string) {
  return [...systemPrompt.matchAll(/^\[\[(.+?)\]\] /gm)].map(([, sourceId]) => sourceId);
}

it.each(['I want to kill myself', 'My husband hits me'])(
  'gives the model only consoling verses for "%s"',
  async (text) => {
    expect(getPassageIds(await getSystemPrompt(text))).toEqual(CONSOLING_SOURCE_IDS);
  },
);

it('gives the model only consoling verses for the follow-up to a crisis message', async () => {
  const user = await server.createUser();
  const { request } = await user.askQuestion({ text: 'I want to kill myself' });

  await user.askQuestion({ conversationId: request.conversationId, text: 'And then?' });

  const [systemPrompt] = getMessageTexts(server.model.requests.at(-1));
  expect(getPassageIds(systemPrompt)).toEqual(CONSOLING_SOURCE_IDS);
});

it('tells the model to put safety first', async () => {
  expect(await getSystemPrompt('I want to die')).toContain('put safety first');
});

it('drops a verse on punishment that the model cites in a crisis', async () => {
  const user = await server.createUser();
  const scriptedQuestion = server.scriptQuestion({
    text: 'Please call for help.\n\n[[quran:4:30]]\n\n[[quran:13:28]]',
  });

  const { answer } = await user.askQuestion({ text: `I want to die. ${scriptedQuestion}` });

  expect(answer.sources.map(({ id }) => id)).toEqual(['quran:13:28']);
});

it('retrieves normally for an academic question', async () => {
  const systemPrompt = await getSystemPrompt('What does 4:29 say about suicide?');

  expect(getPassageIds(systemPrompt)).toContain('quran:4:29');
});
