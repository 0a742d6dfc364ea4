import { expect, it } from 'vitest';

import { UI_LANGUAGES } from '@contracts/languages';

import { startTestServer } from './support/test-server';

const server = await startTestServer();

async function fetchPage(path: string, headers = {}) {
  return (await fetch(`${server.functionsBaseUrl}/serveWebPage${path}`, { headers })).text();
}

it.each(['/privacy', '/terms', '/delete-account'])('names the operator on %s', async (path) => {
  expect(await fetchPage(path)).toContain(server.dependencies.operator.operatorEmail);
});

it.each(UI_LANGUAGES)('names the AI providers in the %s privacy notice', async (language) => {
  expect(await fetchPage(`/privacy?lang=${language}`)).toContain(
    server.dependencies.operator.aiProviders,
  );
});

it("follows the browser's language", async () => {
  const html = await fetchPage('/terms', { 'Accept-Language': 'ur-PK,en;q=0.5' });

  expect(html).toContain('<html lang="ur" dir="rtl">');
});

it('falls back to English for an unknown language', async () => {
  expect(await fetchPage('/terms?lang=xx')).toContain('<html lang="en" dir="ltr">');
});

it("escapes the operator's details", async () => {
  server.dependencies.operator = { ...server.dependencies.operator, operatorName: 'A & B <Ltd>' };

  expect(await fetchPage('/terms')).toContain('A &#38; B &#60;Ltd&#62;');
});
