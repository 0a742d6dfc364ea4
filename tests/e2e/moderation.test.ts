import { randomUUID } from 'node:crypto';

import { revokeModeratorRole } from '@functions/moderation/moderator-role';

import { buildReportRequest, createCredentials, submitReport } from '../support/moderation';
import { getConsoleUrl, openConsole, signInToConsole } from './support/console-driver';
import { expect, test } from './support/fixtures';

test('a report on one source block arrives in the console', async ({ app, page, backend }) => {
  const comment = `The translation is off ${randomUUID()}`;
  await app.openSignedIn();
  await app.askQuestion(await app.scriptAnswer({ text: 'It says:\n\n[[quran:2:153]]' }));

  await app.getButton('Report').click();
  await page.getByRole('radio', { name: 'Wrong' }).click();
  await app.getButton('The whole answer').click();
  await page.getByRole('radio', { name: /2:153/ }).click();
  await page.getByLabel('Comment (optional)').fill(comment);
  await app.getButton('Send report').click();
  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
  await openConsole(page, backend);
  await page.getByRole('link', { name: comment }).click();

  await expect(page.getByRole('figure').filter({ hasText: 'Reported' })).toContainText(
    'quran:2:153',
  );
});

test('feedback arrives in the console', async ({ app, page, backend }) => {
  const text = `Please add prayer times ${randomUUID()}`;
  await app.openSignedIn({ path: '/settings/feedback' });

  await page.getByLabel('Your feedback').fill(text);
  await app.getButton('Send feedback').click();
  await expect(page.getByText('Your feedback has reached our team.')).toBeVisible();
  await openConsole(page, backend, 'queue=feedback');

  await expect(page.getByRole('link', { name: text })).toBeVisible();
});

test("the moderator's note reaches the reporter", async ({ app, page, backend }) => {
  const user = await app.createUser();
  const { id } = await submitReport(user);
  const moderator = await openConsole(page, backend, `id=${id}`);

  await page.getByLabel('Note to the reporter').fill('We corrected the translation.');
  await app.getButton('Resolve').click();
  await expect(page.getByText(`Resolved by ${moderator.email}`)).toBeVisible();
  await app.openAsUser(user, { path: '/settings/reports' });

  await expect(page.getByText('We corrected the translation.')).toBeVisible();
});

test('the console refuses an account without the role', async ({ page, backend }) => {
  const credentials = createCredentials();
  await backend.auth.createUser(credentials);
  await page.goto(getConsoleUrl(backend));

  await signInToConsole(page, credentials);

  await expect(page.getByText('No moderator access')).toBeVisible();
});

test('the console refuses a moderator who was revoked while signed in', async ({
  app,
  page,
  backend,
}) => {
  const { id } = await submitReport(await app.createUser());
  const moderator = await openConsole(page, backend, `id=${id}`);
  await expect(page.getByRole('link', { name: /^Reports \d/ })).toBeVisible();
  await expect(page.getByRole('progressbar', { includeHidden: true })).toHaveCount(0);

  await revokeModeratorRole(backend.auth, moderator.email);
  await app.getButton('Resolve').click();

  await expect(page.getByText('No moderator access')).toBeVisible();
});

test('the console shows markup in a comment as text', async ({ app, page, backend }) => {
  const comment = '<img src=x onerror="document.body.remove()">';
  const { id } = await submitReport(await app.createUser(), buildReportRequest({ comment }));

  await openConsole(page, backend, `id=${id}`);

  await expect(page.getByRole('region', { name: 'Details' }).getByText(comment)).toBeVisible();
});
