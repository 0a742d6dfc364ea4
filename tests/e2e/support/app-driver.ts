import { randomInt } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { GET_ACCOUNT } from '@contracts/account';

import type { BrowserBackend } from './fixtures';
import type { ModelScript } from '../../../dev/servers/model/fake-model';
import { createTestUser, type TestUser, type TestUserOptions } from '../../support/test-user';

interface LaunchOptions {
  path?: string;
  settings?: object;
}

/** The records that the app and Firebase Auth store at sign-in. */
async function createSessionEntries(user: TestUser) {
  const account = await user.callEndpoint(GET_ACCOUNT);
  return {
    session: { version: 1, value: { uid: user.uid, account, hasDeclinedConsent: false } },
    'firebase:authUser:development:[DEFAULT]': {
      uid: user.uid,
      emailVerified: false,
      isAnonymous: false,
      stsTokenManager: {
        accessToken: user.idToken,
        refreshToken: user.refreshToken,
        expirationTime: Date.now() + 3_000_000,
      },
    },
  };
}

export function createAppDriver(
  page: Page,
  backend: BrowserBackend,
  defaultSettings: object,
  t: TFunction,
) {
  const questionField = page.getByRole('textbox', { name: t('chat.questionLabel') });
  const sendButton = page.getByRole('button', { name: t('chat.send'), exact: true });
  const stopButton = page.getByRole('button', { name: t('chat.stop'), exact: true });

  async function launchApp({ path = '/', settings }: LaunchOptions, entries: object) {
    await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
      times: 1,
    });
    await page.goto('/blank');
    await page.evaluate(
      (records) =>
        Object.entries(records).forEach(([key, value]) =>
          localStorage.setItem(key, JSON.stringify(value)),
        ),
      { ...entries, settings: { version: 1, value: { ...defaultSettings, ...settings } } },
    );
    await page.goto(path);
  }

  async function openAsUser(user: TestUser, options: LaunchOptions = {}) {
    await launchApp(options, await createSessionEntries(user));
  }

  async function sendQuestion(text: string) {
    await questionField.fill(text);
    await sendButton.click();
  }

  return {
    questionField,
    sendButton,
    stopButton,
    lastAnswer: page.getByTestId('answer').last(),
    getButton: (name: string) => page.getByRole('button', { name, exact: true }),
    openDrawer: () => page.getByRole('button', { name: t('history.openMenu') }).click(),
    createUser: (options?: TestUserOptions) => createTestUser(backend, options),
    openSignedOut: (options: LaunchOptions = {}) => launchApp(options, {}),
    openAsUser,
    sendQuestion,
    readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),

    /** Starts the app with a new user's stored session. */
    async openSignedIn(options: TestUserOptions & LaunchOptions = {}) {
      const user = await createTestUser(backend, options);
      await openAsUser(user, options);
      return user;
    },

    /** Sends `text` and waits until its answer has ended. */
    async askQuestion(text: string) {
      await sendQuestion(text);
      await expect(page.getByTestId('question').last()).toContainText(text);
      await expect(stopButton).toBeHidden();
    },

    /** Scripts the fake model, and returns a question that no other test asks. */
    async scriptAnswer({ question = 'What does 2:153 say?', ...script }: Partial<ModelScript>) {
      const uniqueQuestion = `${question} #${randomInt(1e6, 1e7)}`;
      await page.request.post(`${backend.fakeServicesUrl}/model/scripts`, {
        data: { ...script, question: uniqueQuestion },
        failOnStatusCode: true,
      });
      return uniqueQuestion;
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
