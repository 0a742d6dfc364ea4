import { defineScreen } from '../support/define-screen';
import { expect, test } from '../support/fixtures';

test(
  'chat-empty',
  defineScreen(async ({ app }) => {
    await app.openSignedIn();
    await expect(app.questionField).toBeVisible();
  }),
);

test(
  'chat-asking',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn();
    await app.sendQuestion(
      await app.scriptAnswer({ question: t('starters.sabr.question'), latencyMs: 20_000 }),
    );
    await expect(page.getByText(t('chat.asking'))).toBeVisible();
  }),
);

test(
  'chat-streaming',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn();
    await app.sendQuestion(
      await app.scriptAnswer({ question: t('starters.sabr.question'), tokenDelayMs: 200 }),
    );
    await expect(page.getByTestId('answer-paragraph').first()).toBeVisible();
  }),
);

test(
  'chat-answer',
  defineScreen(async ({ app, t }) => {
    await app.openSignedIn();
    await app.askQuestion(t('starters.sabr.question'));
  }),
);

test(
  'chat-answer-start',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn();
    await app.askQuestion(t('starters.sabr.question'));
    await page.getByTestId('transcript').hover();
    await page.mouse.wheel(0, -5_000);
    await expect(page.getByTestId('question')).toBeInViewport();
  }),
);

test(
  'chat-markdown',
  defineScreen(async ({ app }) => {
    const text = [
      '## Kinds of sabr',
      '**Sabr** is more than *waiting* [[quran:2:153]].',
      '1. Holding steady in worship\n2. Holding steady in hardship\n   - without complaint',
      '- Bitcoin از نظر شرعی چه حکمی دارد؟\n- صبر means patience in hardship',
      '> Scholars describe it as half of faith.',
    ].join('\n\n');
    await app.openSignedIn();
    await app.askQuestion(await app.scriptAnswer({ text }));
  }),
);

test(
  'chat-answer-menu',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn();
    await app.askQuestion(t('starters.sabr.question'));
    await page
      .getByTestId('answer-paragraph')
      .last()
      .click({ delay: 700, position: { x: 4, y: 4 } });
    await expect(page.getByRole('dialog', { name: t('chat.answerMenuTitle') })).toBeInViewport();
  }),
);

test(
  'chat-stopped',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn();
    await app.sendQuestion(
      await app.scriptAnswer({
        question: t('starters.sabr.question'),
        fault: { type: 'stall', tokenCount: 12 },
      }),
    );
    await expect(page.getByTestId('answer-paragraph').first()).toBeVisible();
    await app.stopButton.click();
  }),
);

test(
  'chat-failed',
  defineScreen(async ({ app, t }) => {
    await app.openSignedIn();
    await app.askQuestion(
      await app.scriptAnswer({ question: t('starters.sabr.question'), httpStatus: 400 }),
    );
  }),
);

test(
  'chat-question-too-long',
  defineScreen(async ({ app, t }) => {
    await app.openSignedIn();
    await app.questionField.fill(`${t('starters.sabr.question')} `.repeat(800));
  }),
);

test(
  'not-found',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedOut({ path: '/unknown' });
    await expect(page.getByText(t('common.pageNotFound'))).toBeVisible();
  }),
);
