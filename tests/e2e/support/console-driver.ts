import type { Page } from '@playwright/test';

import type { BrowserBackend } from './fixtures';
import { createModerator } from '../../support/moderation';

export function getConsoleUrl({ functionsBaseUrl }: BrowserBackend, fragment = '') {
  return `${functionsBaseUrl}/serveWebPage/console#${fragment}`;
}

export async function signInToConsole(page: Page, { email, password }) {
  await page.getByLabel('Email address').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Signs in as a new moderator. `fragment` selects the view, such as `id=<report ID>`. */
export async function openConsole(page: Page, backend: BrowserBackend, fragment?: string) {
  const moderator = await createModerator(backend);
  await page.goto(getConsoleUrl(backend, fragment));
  await signInToConsole(page, moderator);
  return moderator;
}
