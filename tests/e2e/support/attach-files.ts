import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { SampleFile } from '../../support/attachments/sample-files';

/** Chooses `files` through a row of the attach sheet. */
export async function attachFiles(
  { page, t }: { page: Page; t: TFunction },
  files: SampleFile[],
  row: 'document' | 'library' = 'document',
) {
  await page.getByRole('button', { name: t('attachments.attach'), exact: true }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByText(t(`attachments.${row}`), { exact: true }).click();
  // Playwright derives an empty MIME type from the name.
  await (
    await fileChooser
  ).setFiles(files.map(({ name, bytes }) => ({ name, buffer: bytes, mimeType: '' })));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
