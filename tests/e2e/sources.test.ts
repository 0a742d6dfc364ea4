import { expect, test } from './support/fixtures';

async function showVerse(app, reference: string, settings?: object) {
  await app.openSignedIn({ settings });
  await app.askQuestion(
    await app.scriptAnswer({
      question: `What does ${reference} say?`,
      text: `[[quran:${reference}]]`,
    }),
  );
  const block = app.lastAnswer.getByTestId('source-block-quran');
  return {
    block,
    arabic: block.getByTestId('scripture-text'),
    translation: block.getByTestId('source-translation'),
  };
}

/** Runs in the page. A character that the font lacks takes the width of whichever fallback follows it. */
function measureGlyphs(element: HTMLElement) {
  const { fontSize, fontFamily, lineHeight, paddingTop } = getComputedStyle(element);
  const context = document.createElement('canvas').getContext('2d');
  const measureText = (text: string, fallbackFamily: string) => {
    context.font = `${fontSize} ${fontFamily}, ${fallbackFamily}`;
    return context.measureText(text);
  };
  const text = element.textContent;
  const metrics = measureText(text, 'Vazirmatn_400Regular');
  const fontHeight = metrics.fontBoundingBoxAscent + metrics.fontBoundingBoxDescent;
  const margin = (parseFloat(lineHeight) - fontHeight) / 2 + parseFloat(paddingTop);
  return {
    usesFallbackFont: metrics.width !== measureText(text, 'NotoNastaliqUrdu_400Regular').width,
    isClipped:
      metrics.actualBoundingBoxAscent > metrics.fontBoundingBoxAscent + margin ||
      metrics.actualBoundingBoxDescent > metrics.fontBoundingBoxDescent + margin,
  };
}

test('acceptance 7: a verse has the Mushaf font, vowel marks and a translation below', async ({
  app,
}) => {
  const { arabic, translation } = await showVerse(app, '2:153');

  await expect(arabic).toHaveCSS('font-family', /AmiriQuran/);
  await expect(arabic).toContainText(/([\u064B-\u0652][^\u064B-\u0652]*){30}/);
  await expect(translation).toContainText('patience and prayer');
  expect((await translation.boundingBox()).y).toBeGreaterThan((await arabic.boundingBox()).y);
});

for (const reference of ['2:5', '2:255']) {
  test(`${reference} has no missing glyph and no clipped mark`, async ({ app }) => {
    const { arabic } = await showVerse(app, reference);

    expect(await arabic.evaluate(measureGlyphs)).toEqual({
      usesFallbackFont: false,
      isClipped: false,
    });
  });
}

test('all of 2:282 can be reached at 320 dp with the largest sizes', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const { block } = await showVerse(app, '2:282', { textSize: 'XL', arabicFontScale: 2 });

  await block.getByRole('button').scrollIntoViewIfNeeded();

  await expect(block.getByRole('button')).toBeInViewport();
  const overflow = await block.evaluate((element) => [
    element.scrollWidth - element.clientWidth,
    element.scrollHeight - element.clientHeight,
  ]);
  expect(overflow).toEqual([0, 0]);
});

test('a citation opens its verse, from which the next verse opens', async ({ app, page }) => {
  await app.openSignedIn();
  await app.askQuestion(await app.scriptAnswer({ text: 'Be patient [[quran:2:153]].' }));

  await app.lastAnswer.getByRole('link', { name: '2:153' }).click();
  await page.getByTestId('neighbouring-verse').filter({ hasText: '١٥٤' }).click();

  await expect(page.getByRole('dialog', { name: 'Al-Baqarah 2:154' })).toBeVisible();
});

test('the sheet copies the verse with its reference', async ({ app, page }) => {
  const { block } = await showVerse(app, '112:1');

  await block.getByRole('button').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Copy' }).click();

  await expect
    .poll(app.readClipboard)
    .toMatch(/^\p{Script=Arabic}.+\n.+\n— Al-Ikhlas 112:1 · .+$/u);
});

test('checking an altered verse highlights the word that differs', async ({ app, page }) => {
  await app.openSignedIn({ path: '/check-quote' });

  await page.getByRole('textbox', { name: 'Verse or hadith' }).fill('قل هو الله واحد');
  await app.getButton('Check').click();

  await expect(page.getByTestId('differing-word').first()).toHaveText('واحد');
});

test('the selected school is sent with the next question', async ({ app, page }) => {
  await app.openSignedIn({ path: '/settings/school' });
  await page.getByRole('radio', { name: 'Maliki' }).click();
  await app.getButton('Back').click();

  const [request] = await Promise.all([
    page.waitForRequest('**/streamAnswer'),
    app.sendQuestion('What is sabr?'),
  ]);

  expect(request.postDataJSON().school).toBe('maliki');
});
