import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Plan } from '@contracts/plans';
import type { Project } from '@contracts/projects';

import type { AppDriver } from './app-driver';
import type { TestChat } from '../../support/history-builders';
import { seedHistory } from '../../support/seed-history';

const SWIPE_DISTANCE = 130;

interface HistoryOptions {
  projects?: Project[];
  plan?: Plan;
  path?: string;
}

export function createHistoryDriver({
  app,
  page,
  t,
}: {
  app: AppDriver;
  page: Page;
  t: TFunction;
}) {
  const rows = page.getByTestId('conversation');
  const getRow = (title: string) => rows.filter({ hasText: title });

  async function openDrawer() {
    await app.openDrawer();
    await expect(page.getByRole('navigation')).toBeInViewport({ ratio: 1 });
  }

  return {
    rows,
    getRow,
    openDrawer,
    search: (query: string) => page.getByRole('searchbox').fill(query),
    openMenu: (title: string) => app.getButton(t('history.optionsFor', { title })).click(),

    /** Starts the app for a new user who has `chats` on the server. */
    async openWithChats(chats: TestChat[], { projects, plan, path }: HistoryOptions = {}) {
      const user = await app.createUser({ plan });
      await seedHistory(user, chats, projects);
      await app.openAsUser(user, { path });
      return user;
    },

    async openChat(title: string) {
      await openDrawer();
      await getRow(title).click();
    },

    /** Drags a row towards the start edge. */
    async swipeRow(title: string) {
      await getRow(title).hover();
      const { x, y, width, height } = await getRow(title).boundingBox();
      const sign = (await page.evaluate(() => document.dir)) === 'rtl' ? 1 : -1;
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + sign * SWIPE_DISTANCE, y + height / 2, { steps: 6 });
      await page.mouse.up();
    },

    async submitName(name: string) {
      const field = page.getByRole('textbox', { name: t('history.nameLabel'), exact: true });
      await field.fill(name);
      await field.press('Enter');
    },
  };
}
