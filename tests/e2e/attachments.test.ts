import { BYTES_PER_MEGABYTE } from '@contracts/attachments';

import { attachFiles } from './support/attach-files';
import { expect, test } from './support/fixtures';
import { buildPhoto, buildWorkbook, readFixture } from '../support/attachments/sample-files';

test('acceptance 3: attach on Tier 1 shows the upgrade prompt and opens no picker', async ({
  app,
  page,
}) => {
  const fileChoosers = [];
  page.on('filechooser', (fileChooser) => fileChoosers.push(fileChooser));
  await app.openSignedIn({ plan: 'tier1' });

  await app.getButton('Attach a file').click();

  await expect(page.getByText('Upgrade your plan to attach a file to a question.')).toBeVisible();
  expect(fileChoosers).toEqual([]);
});

test('acceptance 4: a 25 MB PDF on Tier 2 is refused without an upload', async ({
  app,
  page,
  t,
}) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await app.openSignedIn({ plan: 'tier2' });
  const bytes = Buffer.alloc(25 * BYTES_PER_MEGABYTE, readFixture('turkish.pdf').bytes);

  await attachFiles({ page, t }, [{ name: 'book.pdf', bytes }]);

  await expect(page.getByText('File larger than 20 MB')).toBeVisible();
  expect(requestUrls.filter((url) => url.includes('uploadAttachment'))).toEqual([]);
});

test('a refused file keeps the draft and blocks Send', async ({ app, page, t }) => {
  await app.openSignedIn({ plan: 'tier2' });
  await app.questionField.fill('What does it say?');

  await attachFiles({ page, t }, [readFixture('encrypted.pdf')]);

  await expect(page.getByText(/password-protected/)).toBeVisible();
  await expect(app.questionField).toHaveValue('What does it say?');
  await expect(app.sendButton).toBeDisabled();
});

test('a sent workbook appears on its question', async ({ app, page, t }) => {
  await app.openSignedIn({ plan: 'tier3' });
  await attachFiles({ page, t }, [buildWorkbook({ Zakat: [['Gold', 85]] })]);

  await app.askQuestion('What does it list?');

  await expect(page.getByTestId('file-chip')).toContainText(/table\.xlsx.*Spreadsheet · \d+ KB/);
});

test('a sent photo appears as a thumbnail', async ({ app, page, t }) => {
  await app.openSignedIn({ plan: 'tier3' });
  await attachFiles({ page, t }, [await buildPhoto()], 'library');

  await app.askQuestion('What does it say?');

  await expect(page.getByRole('img', { name: 'page.png' }).locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
});

test('a PNG leaves the device as a JPEG', async ({ app, page, t }) => {
  await app.openSignedIn({ plan: 'tier3' });
  const response = page.waitForResponse('**/uploadAttachment');

  await attachFiles({ page, t }, [await buildPhoto()]);

  expect(await (await response).json()).toMatchObject({ mime: 'image/jpeg' });
});
