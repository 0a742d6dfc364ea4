import { expect, test } from './support/fixtures';
import { scriptVoice } from './support/voice-driver';

const SPOKEN_ANSWER = 'Seek help in patience (Surah Al-Baqarah, verse 153).';

/** Opens Car mode and starts a question, which the fake microphone dictates. */
async function startCarModeQuestion({ app, page }) {
  const question = await app.scriptAnswer({
    text: 'Seek help in **patience** [[quran:2:153]].',
    latencyMs: 1_500,
  });
  const utterances = await scriptVoice(page, { dictationScript: { utterances: [question] } });
  await app.openSignedIn({ path: '/car-mode' });
  await page.getByRole('button', { name: 'Tap to ask' }).click();
  return { question, getSpokenTexts: () => utterances.map(({ text }) => text) };
}

test('Car mode listens, asks and speaks the answer without showing any of it', async ({
  app,
  page,
  t,
}) => {
  const { getSpokenTexts } = await startCarModeQuestion({ app, page });

  await expect(page.getByText('Listening…')).toBeVisible();
  await expect(page.getByText('Asking…')).toBeVisible();
  await expect.poll(getSpokenTexts).toEqual([t('common.disclaimer'), SPOKEN_ANSWER]);
  await expect(page.locator('body')).not.toContainText(/2:153|patience/);
});

test('a question from Car mode appears in the history', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  const { question, getSpokenTexts } = await startCarModeQuestion({ app, page });
  await expect.poll(getSpokenTexts).toContain(SPOKEN_ANSWER);

  await app.getButton('Close').click();

  await expect(page.getByText(question)).toBeVisible();
});

test('dictation appends every utterance to the typed draft', async ({ app, page }) => {
  await scriptVoice(page, { dictationScript: { utterances: ['combine prayers', 'on a trip?'] } });
  await app.openSignedIn();
  await app.questionField.fill('Can I');

  await app.getButton('Dictate a question').click();
  await page.getByRole('dialog').getByText('combine prayers on a trip?').waitFor();
  await app.getButton('Done').click();

  await expect(app.questionField).toHaveValue('Can I combine prayers on a trip?');
});

test('a Turkish answer is read aloud in Turkish in the English UI', async ({ app, page }) => {
  const utterances = await scriptVoice(page);
  await app.openSignedIn();
  await app.askQuestion(
    await app.scriptAnswer({
      question: 'Yolculukta oruç tutmak zorunda mıyım?',
      text: 'Şart *değildir*.',
    }),
  );

  await app.getButton('Read aloud').click();

  await expect.poll(() => utterances).toEqual([{ language: 'tr', text: 'Şart değildir.' }]);
});

test('the chosen voice survives a restart', async ({ app, page }) => {
  await app.openSignedIn({ path: '/settings/voice' });
  await page.getByRole('radio', { name: 'Voice 2' }).check();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Voice 2' })).toBeChecked();
});

test('reading a saved answer stops on leaving its screen', async ({ app, page, t }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await scriptVoice(page, { speechScript: { utteranceDurationMs: 60_000 } });
  await app.openSignedIn();
  await app.askQuestion(await app.scriptAnswer({ text: 'Be patient.' }));
  await app.getButton(t('savedAnswers.save')).click();
  await page.getByText(t('savedAnswers.title'), { exact: true }).click();
  await app.getButton('Read aloud').click();
  await app.getButton('Stop reading').waitFor();

  await app.getButton('Back').click();

  await expect(app.getButton('Read aloud')).toBeVisible();
});
