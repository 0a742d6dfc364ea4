import { LANGUAGE_NAMES } from '@/constants/language-names';

import { defineScreen } from '../support/define-screen';
import { expect, test } from '../support/fixtures';
import { scriptVoice } from '../support/voice-driver';

async function startDictation({ app, page, t }, dictationScript?: object) {
  await scriptVoice(page, { dictationScript });
  await app.openSignedIn();
  await app.getButton(t('voice.dictation.start')).click();
}

async function startCarModeQuestion({ app, page, t }, scripts: object) {
  await scriptVoice(page, scripts);
  await app.openSignedIn({ path: '/car-mode' });
  await page.getByRole('button', { name: t('voice.car.tapToAsk') }).click();
}

test(
  'dictation-listening',
  defineScreen(async ({ app, page, t }) => {
    await startDictation({ app, page, t });
    await expect(page.getByRole('dialog')).toContainText(t('starters.sabr.question'));
  }),
);

test(
  'dictation-languages',
  defineScreen(async ({ app, page, t, language }) => {
    await startDictation({ app, page, t }, { utterances: [] });
    await app
      .getButton(t('voice.dictation.currentLanguage', { name: LANGUAGE_NAMES[language] }))
      .click();
  }),
);

test(
  'dictation-denied',
  defineScreen(async ({ app, page, t }) => {
    await startDictation({ app, page, t }, { errorCode: 'permission_denied' });
    await expect(app.getButton(t('common.openSystemSettings'))).toBeVisible();
  }),
);

test(
  'dictation-unsupported',
  defineScreen(async ({ app, page, t }) => {
    await startDictation({ app, page, t }, { errorCode: 'language_unsupported' });
    await expect(page.getByRole('radiogroup')).toBeVisible();
  }),
);

test(
  'car-mode-idle',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn({ path: '/car-mode' });
    await expect(page.getByText(t('voice.car.tapToAsk'))).toBeVisible();
  }),
);

test(
  'car-mode-listening',
  defineScreen(async ({ app, page, t }) => {
    await startCarModeQuestion(
      { app, page, t },
      { dictationScript: { utterances: ['patience '.repeat(200)] } },
    );
    await expect(page.getByText(t('voice.listening'))).toBeVisible();
  }),
);

test(
  'car-mode-speaking',
  defineScreen(async ({ app, page, t }) => {
    await startCarModeQuestion({ app, page, t }, { speechScript: { utteranceDurationMs: 60_000 } });
    await expect(page.getByText(t('voice.speaking'))).toBeVisible();
  }),
);

test(
  'car-mode-denied-offline',
  defineScreen(async ({ app, page, t }) => {
    await startCarModeQuestion(
      { app, page, t },
      { dictationScript: { errorCode: 'permission_denied' } },
    );
    await page.context().setOffline(true);
    await expect(page.getByText(t('common.noConnection'), { exact: true })).toBeVisible();
  }),
);

test(
  'car-mode-languages',
  defineScreen(async ({ app, t }) => {
    await app.openSignedIn({ path: '/car-mode' });
    await app.getButton(t('voice.dictation.language')).click();
  }),
);

test(
  'voice-settings',
  defineScreen(async ({ app, page }) => {
    await app.openSignedIn({ path: '/settings/voice' });
    await expect(page.getByRole('radiogroup')).toBeVisible();
  }),
);

test(
  'voice-settings-empty',
  defineScreen(async ({ app, page, t }) => {
    await scriptVoice(page, { speechScript: { languages: [] } });
    await app.openSignedIn({ path: '/settings/voice' });
    await expect(page.getByText(t('voice.picker.emptyTitle'))).toBeVisible();
  }),
);
