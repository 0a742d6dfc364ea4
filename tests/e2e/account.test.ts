import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { formatDate } from '@/i18n/format';

import { expect, test } from './support/fixtures';
import { acceptConsents, signIn } from './support/sign-in';

async function openSettings({ app, t }) {
  await app.getButton(t('history.openMenu')).click();
  await app.getButton('Settings').click();
}

test('acceptance 1: a new Google user gets a trial of 2,000 credits for 7 days', async ({
  app,
  page,
}) => {
  await app.openSignedOut();

  await signIn(page, 'Google', randomUUID());
  await acceptConsents(page);
  await page.getByTestId('credit-pill').click();

  await expect(page.getByTestId('plan-card')).toContainText('Trial · 7 days left');
  await expect(page.getByTestId('plan-card')).toContainText('2,000 of 2,000 credits');
});

test('acceptance 6: choosing Urdu mirrors the layout', async ({ app, page }) => {
  await app.openSignedIn({ path: '/settings' });
  const initialBox = await app.getButton('Back').boundingBox();

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'اردو' }).click();

  await expect(page.getByRole('heading', { name: 'ترتیبات' })).toHaveCSS('direction', 'rtl');
  const mirroredBox = await app.getButton('واپس').boundingBox();
  expect(mirroredBox.x).toBe(page.viewportSize().width - initialBox.x - initialBox.width);
});

test('acceptance 7: the Arabic font size changes only the Arabic text', async ({
  app,
  page,
  t,
}) => {
  await app.openSignedIn();
  await app.askQuestion(await app.scriptAnswer({ text: 'Be patient.\n\n[[quran:2:153]]' }));
  const verse = app.lastAnswer.getByTestId('scripture-text');
  const readOtherFontSizes = () =>
    app.lastAnswer
      .locator(':not([data-testid=scripture-text], [data-testid=scripture-text] *)')
      .evaluateAll((elements) => elements.map((element) => getComputedStyle(element).fontSize));
  await expect(verse).toHaveCSS('font-size', '24px');
  const initialFontSizes = await readOtherFontSizes();

  await openSettings({ app, t });
  // The middle of the slider is 140%.
  await page.getByRole('slider', { name: 'Arabic font size' }).click();
  await app.getButton('Back').click();

  await expect(verse).toHaveCSS('font-size', '33.6px');
  expect(await readOtherFontSizes()).toEqual(initialFontSizes);
});

test('acceptance 11: withdrawing AI consent shows its date and blocks asking', async ({
  app,
  page,
}) => {
  await app.openSignedIn({ path: '/settings/consents' });
  const card = page.getByTestId('consent-ai_processing');

  await card.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();

  await expect(card).toContainText(`Withdrawn on ${formatDate(new Date(), 'en')}`);
  await app.getButton('Back').click();
  await expect(page.getByText('Asking is paused')).toBeVisible();
  await expect(app.sendButton).toBeHidden();
});

test('acceptance 12: signing in after deletion gives no history and no new trial', async ({
  app,
  page,
  t,
}) => {
  const user = await app.openSignedIn();
  await app.askQuestion('What is sabr?');

  await openSettings({ app, t });
  await app.getButton('Delete account').click();
  await app.getButton('Delete my account').click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await app.getButton('Delete').click();
  await signIn(page, 'Google', user.authSubject);
  await acceptConsents(page);

  await expect(page.getByTestId('credit-pill')).toHaveAccessibleName('0 credits');
  await app.getButton(t('history.openMenu')).click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('a custom-token session survives a restart', async ({ app, page }) => {
  await app.openSignedOut();
  await signIn(page, 'LinkedIn', randomUUID());
  await expect(page.getByText('Before your first question')).toBeVisible();

  await page.reload();
  await acceptConsents(page);

  await expect(app.questionField).toBeVisible();
});

test('a user who declined can consent from limited Settings', async ({ app, page }) => {
  await app.openSignedIn({ hasConsented: false });
  await app.getButton('Not now').click();

  await app.getButton('Give consent').click();
  await acceptConsents(page);

  await expect(app.questionField).toBeVisible();
});

test('the export is one JSON file with the chats', async ({ app, page }) => {
  const user = await app.createUser();
  await user.askQuestion({ text: 'ما هو الصبر؟' });
  await app.openAsUser(user, { path: '/settings/export' });

  await app.getButton('Prepare my file').click();
  const download = page.waitForEvent('download');
  await app.getButton('Save or share').click();

  const { account } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(account.messages).toMatchObject([{ text: 'ما هو الصبر؟' }, { role: 'assistant' }]);
});
