import AxeBuilder from '@axe-core/playwright';
import type { Page, TestInfo } from '@playwright/test';

import { type BrowserBackend, expect, type TestFixtures } from './fixtures';

const TABLET_VIEWPORT = { width: 1180, height: 820 };
const LAYOUT_DELAY_MS = 400;

async function captureScreenshots(page: Page, directory: string, name: string) {
  for (const [size, viewport] of Object.entries({
    phone: page.viewportSize(),
    tablet: TABLET_VIEWPORT,
  })) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `${directory}/${name}.${size}-${colorScheme}.png` });
    }
  }
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

type ScreenFixtures = Pick<TestFixtures, 'app' | 't' | 'language'> & {
  page: Page;
  backend: BrowserBackend;
};

/**
 * Returns the body of a test for one screen state, which `openScreen` reaches in any UI language.
 * The `accessibility` project checks it with axe-core; the `screenshots-*` projects capture it.
 */
export function defineScreen(openScreen: (fixtures: ScreenFixtures) => Promise<unknown>) {
  return async (
    { app, t, language, page, backend }: ScreenFixtures,
    { project, title }: TestInfo,
  ) => {
    await openScreen({ app, t, language, page, backend });
    if (project.name === 'accessibility') {
      // Polling skips the low contrast of a layer that is still fading in.
      await expect.poll(() => findSeriousViolations(page), { timeout: 10_000 }).toEqual([]);
    } else {
      await captureScreenshots(page, `.local/${project.name.replace('-', '/')}`, title);
    }
  };
}
