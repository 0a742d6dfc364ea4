import { test as baseTest, type Page } from '@playwright/test';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createInstance, type TFunction } from 'i18next';

import { formatNumber } from '@/i18n/format';
import { LOCALES } from '@/i18n/locales';

import { type AppDriver, createAppDriver } from './app-driver';
import { getFunctionsBaseUrl, getLoopbackUrl, PORTS, PROJECT_ID } from '../../../dev/addresses';
import { applyEmulatorEnvironment } from '../../../dev/scripts/offline-environment';
import type { Backend } from '../../support/test-user';

export { expect } from '@playwright/test';

export interface BrowserBackend extends Backend {
  auth: Auth;
  fakeServicesUrl: string;
}

export interface TestFixtures {
  language: string;
  textSize: string;
  t: TFunction;
  app: AppDriver;
  /** A second browser context, as another device. */
  otherDevice: { page: Page; app: AppDriver };
}

interface WorkerFixtures {
  backendUrls: { functionsBaseUrl: string; fakeServicesUrl: string };
  backend: BrowserBackend;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  language: ['en', { option: true }],
  textSize: ['M', { option: true }],
  backendUrls: [
    {
      functionsBaseUrl: getFunctionsBaseUrl(),
      fakeServicesUrl: getLoopbackUrl(PORTS.fakeServices),
    },
    { option: true, scope: 'worker' },
  ],
  backend: [
    async ({ backendUrls }, provide) => {
      applyEmulatorEnvironment();
      const adminApp = initializeApp({ projectId: PROJECT_ID });
      await provide({ ...backendUrls, firestore: getFirestore(adminApp), auth: getAuth(adminApp) });
      await deleteApp(adminApp);
    },
    { scope: 'worker' },
  ],
  t: async ({ language }, provide) => {
    const i18n = createInstance();
    const t = await i18n.init({
      lng: language,
      resources: { [language]: { translation: LOCALES[language] } },
      interpolation: { escapeValue: false },
    });
    i18n.services.formatter.add('number', (value) => formatNumber(value, language));
    await provide(t);
  },
  app: ({ page, backend, language, textSize, t }, provide) =>
    provide(createAppDriver(page, backend, { uiLanguage: language, textSize }, t)),
  otherDevice: async ({ browser, backend, language, t }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await provide({ page, app: createAppDriver(page, backend, { uiLanguage: language }, t) });
    await context.close();
  },
});
