import { defineScreen } from '../support/define-screen';
import { expect, test } from '../support/fixtures';

const ALTERED_VERSE = 'قُلْ هُوَ اللَّهُ وَاحِدٌ';

async function showAnswer(app, text: string, question?: string) {
  await app.openSignedIn();
  await app.askQuestion(await app.scriptAnswer({ text, question }));
}

async function openSheet(page, kind: string) {
  await page.getByTestId(`source-block-${kind}`).first().getByRole('button').click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await expect(page.getByRole('dialog').getByRole('progressbar')).toBeHidden();
}

async function checkQuote({ app, page, t }, text: string) {
  await app.openSignedIn({ path: '/check-quote' });
  await page.getByRole('textbox', { name: t('checkQuote.fieldLabel') }).fill(text);
  await app.getButton(t('checkQuote.submit')).click();
  await expect(page.getByTestId('quote-result').first()).toBeVisible();
}

test(
  'source-longest-verse',
  defineScreen(async ({ app, t }) => {
    await app.openSignedIn({ settings: { textSize: 'XL', arabicFontScale: 2 } });
    const question = t('sources.questions.general', { topic: '2:282' });
    await app.askQuestion(await app.scriptAnswer({ text: '[[quran:2:282]]', question }));
    await app.lastAnswer.getByRole('button').scrollIntoViewIfNeeded();
  }),
);

test(
  'source-hadith-and-supplication',
  defineScreen(({ app, t }) =>
    showAnswer(
      app,
      '«من كان يؤمن بالله واليوم الآخر فليقل خيرا»\n«باسمك اللهم أموت وأحيا»',
      t('starters.sabr.question'),
    ),
  ),
);

test(
  'source-notices',
  defineScreen(({ app, t }) =>
    showAnswer(
      app,
      `﴿${ALTERED_VERSE}﴾ (112:5)\n\nقال النبي ﷺ: «اطلبوا العلم ولو بالصين»`,
      t('starters.sabr.question'),
    ),
  ),
);

test(
  'source-sheet-verse',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn();
    await app.askQuestion(t('starters.sabr.question'));
    await openSheet(page, 'quran');
  }),
);

test(
  'source-sheet-schools',
  defineScreen(async ({ app, page, t }) => {
    await showAnswer(app, '[[fiqh:salat.travel.joining]]', t('starters.travel.question'));
    await openSheet(page, 'fiqh');
  }),
);

test(
  'source-sheet-offline',
  defineScreen(async ({ app, page, t }) => {
    await showAnswer(app, '[[quran:112:1]]', t('sources.questions.general', { topic: '112:1' }));
    await page.route('**/sources/context', (route) => route.abort());
    await openSheet(page, 'quran');
  }),
);

test(
  'check-quote',
  defineScreen(async ({ app, t }) => {
    await app.openSignedIn({ path: '/check-quote' });
    await expect(app.getButton(t('checkQuote.paste'))).toBeVisible();
  }),
);

test(
  'check-quote-different',
  defineScreen((fixtures) => checkQuote(fixtures, ALTERED_VERSE)),
);

test(
  'check-quote-several',
  defineScreen((fixtures) =>
    checkQuote(fixtures, '"Seek knowledge even as far as China"\n«إن مع العسر يسرا»'),
  ),
);

test(
  'school',
  defineScreen(async ({ app, page }) => {
    await app.openSignedIn({ path: '/settings/school' });
    await expect(page.getByRole('radiogroup')).toBeVisible();
  }),
);

test(
  'sources',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn({ path: '/settings/sources' });
    await expect(page.getByText(t('library.editionKinds.translation'))).toBeVisible();
  }),
);
