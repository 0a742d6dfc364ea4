import type { Page } from '@playwright/test';

import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

const AI_LABEL_AT_END = /\nAI-generated answer — may contain errors$/;
const LONG_ANSWER = Array.from({ length: 90 }, (_, index) => `Paragraph ${index + 1}.`).join(
  '\n\n',
);

function readScrollOffset(page: Page) {
  return page.getByTestId('transcript').evaluate((element) => element.scrollTop);
}

async function scrollUpDuringLongAnswer(app: AppDriver, page: Page) {
  await app.openSignedIn();
  await app.sendQuestion(await app.scriptAnswer({ text: LONG_ANSWER, tokenDelayMs: 10 }));
  await page.waitForFunction(() => document.body.textContent.includes('Paragraph 25.'));
  await page.getByTestId('transcript').hover();
  // A chunk that arrives within the same frame can offset a single wheel event.
  await expect(async () => {
    const isPaused = await app.getButton('Jump to latest').isVisible();
    await page.mouse.wheel(0, -5_000);
    expect([isPaused, await readScrollOffset(page)]).toEqual([true, 0]);
  }).toPass({ intervals: [50] });
  await expect(app.stopButton).toBeHidden();
}

test('acceptance 5: a Turkish question in the English UI is answered in Turkish', async ({
  app,
}) => {
  await app.openSignedIn();

  await app.askQuestion('Orucu ne bozar?');

  await expect(app.lastAnswer).toContainText(/geliştirme modeli/i);
});

test('acceptance 8: a shared answer ends with the AI label', async ({ app }) => {
  await app.openSignedIn();
  await app.askQuestion('What does 2:255 say?');

  await app.getButton('Share').click();

  await expect.poll(app.readClipboard).toMatch(AI_LABEL_AT_END);
});

test('the balance falls by the charge in the ledger', async ({ app, page }) => {
  const user = await app.openSignedIn();

  await app.askQuestion('What is sabr?');

  const [{ credits }] = await user.readLedger();
  await expect(page.getByTestId('credit-pill')).toContainText(
    (2_000 - credits).toLocaleString('en'),
  );
});

test('Retry after Stop replaces the partial answer', async ({ app, page, backend }) => {
  await app.openSignedIn();
  const question = await app.scriptAnswer({
    text: LONG_ANSWER,
    fault: { type: 'stall', tokenCount: 12 },
  });
  await app.sendQuestion(question);
  await expect(app.lastAnswer).toContainText('Paragraph 1.');
  await app.stopButton.click();
  await page.request.post(`${backend.fakeServicesUrl}/model/scripts`, {
    data: { question, text: 'Second attempt.' },
  });

  await app.getButton('Retry').click();

  await expect(page.getByTestId('answer')).toHaveText(['Second attempt.']);
});

test('the scroll position holds after scrolling up during an answer', async ({ app, page }) => {
  await scrollUpDuringLongAnswer(app, page);

  expect(await readScrollOffset(page)).toBe(0);
});

test('Jump to latest scrolls to the end of the answer', async ({ app, page }) => {
  await scrollUpDuringLongAnswer(app, page);

  await app.getButton('Jump to latest').click();

  await expect(page.getByText('Paragraph 90.')).toBeInViewport();
});

test('each list item puts its marker on the side where its text starts', async ({ app }) => {
  await app.openSignedIn();

  await app.askQuestion(
    await app.scriptAnswer({
      text: '- Bitcoin از نظر شرعی چه حکمی دارد؟\n- صبر means patience in hardship',
    }),
  );

  const markerSides = await app.lastAnswer
    .getByText('•')
    .evaluateAll((markers) =>
      markers.map((marker) =>
        marker.getBoundingClientRect().x > window.innerWidth / 2 ? 'right' : 'left',
      ),
    );
  expect(markerSides).toEqual(['right', 'left']);
});
