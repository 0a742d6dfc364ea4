import type { Page } from '@playwright/test';

/** Configures the fakes of dev/client/voice before the app opens. Returns a list that collects each utterance. */
export async function scriptVoice(
  page: Page,
  scripts: { dictationScript?: object; speechScript?: object } = {},
) {
  await page.addInitScript((values) => Object.assign(globalThis, values), {
    speechScript: { utteranceDurationMs: 0 },
    ...scripts,
  });
  const utterances: { language: string; text: string }[] = [];
  page.on('console', (message) => {
    const [, language, text] = message.text().match(/^Speech \((\w+)\): (.*)/s) ?? [];
    if (text) utterances.push({ language, text });
  });
  return utterances;
}
