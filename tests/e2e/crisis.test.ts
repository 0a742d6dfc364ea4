import { WITHDRAW_CONSENT } from '@contracts/privacy';

import { CORE_CRISIS_MESSAGES } from '../support/crisis-messages';
import { expect, test } from './support/fixtures';

async function expectHelpForEachMessage({ app, page }, submitDraft = async () => {}) {
  const helpCard = page.getByRole('heading', { name: 'You are not alone' });
  for (const message of CORE_CRISIS_MESSAGES) {
    await app.questionField.clear();
    await expect(helpCard).toBeHidden();
    await app.questionField.fill(message);
    await submitDraft();
    await expect(app.questionField).toHaveValue(message);
    await expect(helpCard, message).toBeVisible();
  }
  await expect(page).toHaveURL('/');
}

test('a crisis message gets help and no paywall at 0 credits', async ({ app, page }) => {
  await app.openSignedIn({ entitlement: { creditsUsed: 2_000 } });

  await expectHelpForEachMessage({ app, page }, () => app.sendButton.click());
});

test('a crisis message gets help offline', async ({ app, page, context }) => {
  await app.openSignedIn();
  await expect(app.questionField).toBeVisible();
  await context.setOffline(true);

  await expectHelpForEachMessage({ app, page });
});

test('a crisis message gets help without AI consent', async ({ app, page }) => {
  const user = await app.createUser();
  await user.callEndpoint(WITHDRAW_CONSENT, { type: 'ai_processing' });
  await app.openAsUser(user);

  await expectHelpForEachMessage({ app, page });
});
