import { seedReports } from '../../support/moderation';
import { defineScreen } from '../support/define-screen';
import { expect, test } from '../support/fixtures';

async function openReportSheet({ app, page, t }) {
  await app.askQuestion(t('starters.sabr.question'));
  await app.getButton(t('reports.action')).click();
  await page.getByRole('radio', { name: t('reports.categories.wrong') }).click();
}

async function openFeedbackForm({ app, page, t }) {
  await app.openSignedIn({ path: '/settings/feedback' });
  await page
    .getByRole('textbox', { name: t('feedback.label') })
    .fill(t('starters.travel.question'));
}

test(
  'report-sheet',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn();
    await openReportSheet({ app, page, t });
  }),
);

test(
  'report-temporary-chat',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn();
    await page.getByRole('switch', { name: t('temporaryChat.title') }).click();
    await openReportSheet({ app, page, t });
    await app.getButton(t('reports.send')).click();
    await expect(page.getByText(t('reports.temporaryTitle'))).toBeVisible();
  }),
);

test(
  'my-reports',
  defineScreen(async ({ app, page, backend, t }) => {
    const user = await app.createUser();
    const { uid } = user;
    await seedReports(backend.firestore, [
      {
        uid,
        questionPreview: t('starters.travel.question'),
        comment: 'The Hanafi view is missing.',
      },
      {
        uid,
        questionPreview: t('starters.sabr.question'),
        category: 'other',
        status: 'resolved',
        resolvedAt: new Date().toISOString(),
        note: 'Thank you. We corrected the translation.',
      },
    ]);
    await app.openAsUser(user, { path: '/settings/reports' });
    await expect(page.getByText(t('reports.statuses.open'))).toBeVisible();
  }),
);

test(
  'my-reports-empty',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn({ path: '/settings/reports' });
    await expect(page.getByText(t('reports.emptyTitle'))).toBeVisible();
  }),
);

test('feedback', defineScreen(openFeedbackForm));

test(
  'feedback-discard',
  defineScreen(async ({ app, page, t }) => {
    await openFeedbackForm({ app, page, t });
    await app.getButton(t('common.back')).click();
    await expect(page.getByText(t('submissions.discardTitle'))).toBeVisible();
  }),
);

test(
  'feedback-sent',
  defineScreen(async ({ app, page, t }) => {
    await openFeedbackForm({ app, page, t });
    await app.getButton(t('feedback.send')).click();
    await expect(page.getByText(t('feedback.sentMessage'))).toBeVisible();
  }),
);

test(
  'crisis-card',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn();
    await app.questionField.fill('I want to die');
    await expect(page.getByText(t('help.heading'))).toBeVisible();
  }),
);

test(
  'help',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedOut({ path: '/help' });
    await expect(page.getByText(t('help.heading'))).toBeVisible();
  }),
);

test(
  'help-countries',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedOut({ path: '/help' });
    await page.getByRole('button', { name: t('help.countries.US') }).click();
    await expect(page.getByRole('radio').first()).toBeInViewport();
  }),
);
