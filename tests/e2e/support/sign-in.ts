import { expect, type Page } from '@playwright/test';

/** Goes through Welcome and the development sign-in dialog, in English. */
export async function signIn(page: Page, providerName: string, accountName: string) {
  await page.getByRole('checkbox', { name: 'I am 16 or older' }).click();
  await page.getByRole('button', { name: `Continue with ${providerName}` }).click();
  await page.getByRole('textbox', { name: 'Other account name' }).fill(accountName);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function acceptConsents(page: Page) {
  const checkboxes = page.getByRole('checkbox');
  await expect(checkboxes).toHaveCount(4);
  for (const checkbox of await checkboxes.all()) await checkbox.click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
}
