import { buildPhoto, readFixture } from '../../support/attachments/sample-files';
import { attachFiles } from '../support/attach-files';
import { defineScreen } from '../support/define-screen';
import { expect, test } from '../support/fixtures';

const CHAPTER = { ...readFixture('turkish.pdf'), name: 'Prayer on a journey, chapter 4.pdf' };

for (const [name, plan] of [
  ['attach-upgrade-prompt', 'tier1'],
  ['attach-sheet-documents', 'tier2'],
  ['attach-sheet-all-kinds', 'tier3'],
] as const) {
  test(
    name,
    defineScreen(async ({ app, page, t }) => {
      await app.openSignedIn({ plan });
      await app.getButton(t('attachments.attach')).click();
      await expect(page.getByRole('dialog')).toBeInViewport();
    }),
  );
}

test(
  'attach-camera-denied',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn({ plan: 'tier3' });
    await app.getButton(t('attachments.attach')).click();
    await page.getByRole('button', { name: t('attachments.cameraDescription') }).click();
    await expect(page.getByText(t('attachments.cameraDeniedTitle'))).toBeVisible();
  }),
);

test(
  'attach-in-progress',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn({ plan: 'tier2' });
    await page.route('**/uploadAttachment', () => {});
    await attachFiles({ page, t }, [CHAPTER]);
  }),
);

test(
  'attach-ready',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn({ plan: 'tier3' });
    await attachFiles({ page, t }, [await buildPhoto(), CHAPTER]);
    await app.questionField.fill(t('starters.travel.question'));
    await expect(app.sendButton).toBeEnabled();
  }),
);

test(
  'attach-failed',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn({ plan: 'tier2' });
    await page.route('**/uploadAttachment', (route) => route.abort());
    await attachFiles({ page, t }, [CHAPTER]);
    await expect(page.getByText(t('errors.network_unavailable'))).toBeVisible();
  }),
);

test(
  'attach-sent',
  defineScreen(async ({ app, page, t }) => {
    await app.openSignedIn({ plan: 'tier3' });
    await attachFiles({ page, t }, [
      CHAPTER,
      { ...readFixture('tone.m4a'), name: 'درس الفقه.m4a' },
      await buildPhoto(),
    ]);
    await app.askQuestion(
      await app.scriptAnswer({
        question: t('starters.travel.question'),
        text: `${t('starters.travel.topic')} [[file:1:1]]`,
      }),
    );
  }),
);
