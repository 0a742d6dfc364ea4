import { GET_SUBMISSION } from '@contracts/moderation';

import { buildReportRequest, createCredentials, submitReport } from '../../support/moderation';
import { getConsoleUrl, openConsole, signInToConsole } from '../support/console-driver';
import { defineScreen } from '../support/define-screen';
import { expect, test } from '../support/fixtures';

test(
  'console-sign-in',
  defineScreen(async ({ page, backend }) => {
    await page.goto(getConsoleUrl(backend));
    await signInToConsole(page, createCredentials());
    await expect(page.getByText('The email address or the password is wrong.')).toBeVisible();
  }),
);

test(
  'console-report',
  defineScreen(async ({ app, page, backend, language, t }) => {
    const exchange = {
      question: t('starters.sabr.question'),
      answer: `${t('common.disclaimer')} [[quran:39:10]]\n\n[[quran:2:153]]`,
      sourceIds: ['quran:2:153', 'quran:39:10'],
      language,
    };
    const form = { comment: t('starters.travel.question'), sourceId: 'quran:2:153' };
    const { id } = await submitReport(await app.createUser(), buildReportRequest(form, exchange));
    await openConsole(page, backend, `id=${id}`);
    await expect(app.getButton('Resolve')).toBeVisible();
  }),
);

test(
  'console-empty-and-error',
  defineScreen(async ({ app, page, backend }) => {
    await page.route(`**${GET_SUBMISSION.path}`, (route) => route.abort());
    await openConsole(page, backend, `status=resolved&category=inappropriate&id=${'0'.repeat(64)}`);
    await expect(app.getButton('Retry')).toBeVisible();
  }),
);

test(
  'console-forbidden',
  defineScreen(async ({ page, backend }) => {
    const credentials = createCredentials();
    await backend.auth.createUser(credentials);
    await page.goto(getConsoleUrl(backend));
    await signInToConsole(page, credentials);
    await expect(page.getByText('No moderator access')).toBeVisible();
  }),
);
