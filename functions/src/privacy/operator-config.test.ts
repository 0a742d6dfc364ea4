import { expect, it } from 'vitest';

import { createOperatorConfig } from './operator-config';

it.each([
  ['anthropic', 'google', 'Anthropic, Google'],
  ['google', 'google', 'Google'],
  ['openai-compatible', 'openai', 'models.example, OpenAI'],
])('names the AI providers %s and %s as "%s"', (textProvider, mediaProvider, expectedNames) => {
  const { aiProviders } = createOperatorConfig({
    AI_PROVIDER: textProvider,
    AI_MEDIA_PROVIDER: mediaProvider,
    AI_BASE_URL: 'https://models.example/v1',
  });

  expect(aiProviders).toBe(expectedNames);
});
