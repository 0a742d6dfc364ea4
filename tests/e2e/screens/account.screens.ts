import { randomUUID } from 'node:crypto';

import { LANGUAGE_NAMES } from '@/constants/language-names';
import { DAY_MS, getTimestampAfter } from '@contracts/durations';
import { WITHDRAW_CONSENT } from '@contracts/privacy';

import { defineScreen } from '../support/define-screen';
import { expect, test } from '../support/fixtures';

async function openAfterWithdrawal(app, type: string, path: string) {
  const user = await app.createUser();
  await user.callEndpoint(WITHDRAW_CONSENT, { type });
  await app.openAsUser(user, { path });
}

test(
  'welcome',
  defineScreen(async ({ app, page }) => {
    await app.openSignedOut();
    await expect(page.getByRole('checkbox')).toBeVisible();
  }),
);

test(
  'welcome-language',
  defineScreen(async ({ app, page, language }) => {
    await app.openSignedOut();
    await app.getButton(LANGUAGE_NAMES[language]).click();
    await expect(page.getByRole('radio').first()).toBeInViewport();
  }),
);

test(
  'welcome-age-required',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedOut();
    await app.getButton(t('welcome.continueWith', { provider: 'Apple' })).click();
    await expect(page.getByText(t('welcome.ageRequired'))).toBeVisible();
  }),
);

test(
  'consent',
  defineScreen(async ({ app, page }) => {
    await app.openSignedIn({ hasConsented: false });
    await expect(page.getByRole('checkbox')).toHaveCount(4);
  }),
);

test(
  'consent-withdrawn-chat',
  defineScreen(async ({ app, page, t }) => {
    await openAfterWithdrawal(app, 'ai_processing', '/');
    await expect(page.getByText(t('consent.askingPaused'))).toBeVisible();
  }),
);

test(
  'consent-grant-dialog',
  defineScreen(async ({ app, t }) => {
    await openAfterWithdrawal(app, 'ai_processing', '/settings/consents');
    await app.getButton(t('consent.grant')).click();
    await expect(app.getButton(t('consent.agree'))).toBeEnabled();
  }),
);

test(
  'consent-withdraw-dialog',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn({ path: '/settings/consents' });
    await app.getButton(t('consents.withdraw')).last().click();
    await expect(page.getByRole('dialog')).toBeVisible();
  }),
);

test(
  'settings',
  defineScreen(async ({ app, page }) => {
    await app.openSignedIn({ path: '/settings' });
    await expect(page.getByRole('slider')).toBeVisible();
  }),
);

test(
  'settings-limited',
  defineScreen(async ({ app, page, t }) => {
    await openAfterWithdrawal(app, 'terms', '/');
    await expect(page.getByText(t('settings.limitedTitle'))).toBeVisible();
  }),
);

test(
  'settings-sign-out',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn({ path: '/settings' });
    await page.getByRole('button', { name: t('settings.signOut') }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
  }),
);

test(
  'settings-consents',
  defineScreen(async ({ app, page }) => {
    await openAfterWithdrawal(app, 'ai_processing', '/settings/consents');
    await expect(page.getByText('Development Model')).toBeVisible();
  }),
);

for (const status of ['none', 'running', 'ready', 'failed']) {
  test(
    `settings-export-${status}`,
    defineScreen(async ({ app, page, t }) => {
      const user = await app.createUser();
      const job = {
        id: randomUUID(),
        status,
        progress: 0.4,
        partCount: 8,
        sizeBytes: 2_400_000,
        createdAt: new Date().toISOString(),
        expiresAt: getTimestampAfter(new Date(), DAY_MS),
      };
      if (status !== 'none') await user.refs.exports.doc(job.id).set(job);
      await app.openAsUser(user, { path: '/settings/export' });
      await expect(page.getByText(t(`export.${status}.title`))).toBeVisible();
    }),
  );
}

test(
  'settings-delete',
  defineScreen(async ({ app, t }) => {
    await app.openSignedIn({ path: '/settings/delete-account' });
    await expect(app.getButton(t('deletion.confirm'))).toBeVisible();
  }),
);

test(
  'settings-delete-dialog',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn({ path: '/settings/delete-account' });
    await app.getButton(t('deletion.confirm')).click();
    await app.getButton(t('common.delete')).click();
    await expect(page.getByText(t('deletion.confirmationMismatch'))).toBeVisible();
  }),
);

test(
  'settings-info',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn({ path: '/settings/info' });
    await expect(page.getByText(t('info.limits.title'))).toBeVisible();
  }),
);

test(
  'legal-privacy',
  defineScreen(async ({ app, page }) => {
    await app.openSignedOut({ path: '/legal/privacy' });
    await expect(page.getByText('Development Operator')).toBeVisible();
  }),
);

test(
  'legal-web-page',
  defineScreen(({ page, backend, language }) =>
    page.goto(`${backend.functionsBaseUrl}/serveWebPage/delete-account?lang=${language}`),
  ),
);
