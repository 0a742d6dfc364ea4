import { buildQuranSource } from '../../support/builders';
import { buildChat, buildProject } from '../../support/history-builders';
import { defineScreen } from '../support/define-screen';
import { expect, test } from '../support/fixtures';
import { createHistoryDriver } from '../support/history-driver';

const PROJECTS = ['Preparing for Ramadan', 'حلقة التفسير', 'Hajj'].map((name) =>
  buildProject({ name }),
);
const [{ id: projectId, name: projectName }] = PROJECTS;
const CHATS = [
  buildChat({
    title: 'The meaning of tawhid',
    texts: [
      'What does tawhid mean?',
      '**Tawhid** is the oneness of Allah, to whom every prayer is addressed.\n\n[[quran:112:1]]',
    ],
    lastAnswer: { sources: [buildQuranSource()], isSaved: true },
  }),
  buildChat({
    texts: ['Seferi namazı kaç rekat?', 'Yolculukta dört rekatlık farzlar iki rekat kılınır.'],
    ageInDays: 0.001,
  }),
  buildChat({
    title: 'Zakat on savings',
    texts: [
      'When is zakat due on savings?',
      'Zakat is due once savings have stayed above the nisab for a lunar year. Zakat al-fitr is given before the Eid prayer.',
    ],
    ageInDays: 1,
    projectId,
    lastAnswer: { isSaved: true },
  }),
  buildChat({
    texts: [
      'هل يجوز الفطر في السفر؟',
      'نعم، يجوز للمسافر أن يفطر في رمضان ويقضي ما أفطره في أيام أخرى.',
    ],
    ageInDays: 1,
    projectId,
  }),
  buildChat({
    texts: ['Steps of wudu', 'The Qur’an names four obligatory steps before the prayer.'],
    ageInDays: 4,
  }),
  buildChat({
    texts: ['The night prayer', 'Tarawih is prayed after Isha in Ramadan.'],
    ageInDays: 70,
    projectId,
  }),
];

function defineHistoryScreen(options, openScreen) {
  return defineScreen(async (fixtures) => {
    const history = createHistoryDriver(fixtures);
    await history.openWithChats(options.chats ?? CHATS, { projects: PROJECTS, ...options });
    await openScreen({ ...fixtures, history });
  });
}

test(
  'history-empty',
  defineHistoryScreen({ chats: [] }, async ({ history, page, t }) => {
    await history.openDrawer();
    await expect(page.getByText(t('history.emptyTitle'))).toBeVisible();
  }),
);

test(
  'history-drawer',
  defineHistoryScreen({}, async ({ history, app, t }) => {
    await history.openChat('The meaning of tawhid');
    await history.openDrawer();
    await history.swipeRow('Seferi');
    await expect(app.getButton(t('history.rename'))).toBeVisible();
  }),
);

test(
  'history-search',
  defineHistoryScreen({}, async ({ history, page }) => {
    await history.openDrawer();
    await history.search('prayer');
    await expect(page.getByTestId('search-match')).toHaveCount(4);
  }),
);

test(
  'history-no-match',
  defineHistoryScreen({}, async ({ history, page, t }) => {
    await history.openDrawer();
    await history.search('inheritance');
    await expect(page.getByText(t('history.noMatchTitle'))).toBeVisible();
  }),
);

test(
  'history-error',
  defineScreen(async ({ app, page, t }) => {
    await page.route(/:runQuery/, (route) => route.abort());
    await app.openSignedIn();
    await app.openDrawer();
    await expect(page.getByText(t('common.noConnection'))).toBeVisible();
  }),
);

test(
  'history-menu',
  defineHistoryScreen({ plan: 'tier3' }, async ({ history, app, t }) => {
    await history.openDrawer();
    await history.openMenu('Zakat on savings');
    await expect(app.getButton(t('projects.moveChat'))).toBeInViewport();
  }),
);

test(
  'history-rename',
  defineHistoryScreen({}, async ({ history, app, t }) => {
    await history.openDrawer();
    await history.openMenu('The meaning of tawhid');
    await app.getButton(t('history.rename')).click();
    await expect(app.getButton(t('common.save'))).toBeVisible();
  }),
);

test(
  'history-move-to-project',
  defineHistoryScreen({ plan: 'tier3' }, async ({ history, app, page, t }) => {
    await history.openDrawer();
    await history.openMenu('The meaning of tawhid');
    await app.getButton(t('projects.moveChat')).click();
    await expect(page.getByText(projectName)).toBeInViewport();
  }),
);

test(
  'history-deleted-toast',
  defineHistoryScreen({}, async ({ history, app, t }) => {
    await history.openDrawer();
    await history.openMenu('The meaning of tawhid');
    await app.getButton(t('common.delete')).click();
    await expect(app.getButton(t('history.undo'))).toBeVisible();
  }),
);

test(
  'chat-temporary-offline',
  defineHistoryScreen({}, async ({ app, page, t }) => {
    await page.getByRole('switch', { name: t('temporaryChat.title') }).click();
    await app.askQuestion(t('starters.sabr.question'));
    await page.context().setOffline(true);
    await expect(page.getByText(t('history.offline'))).toBeVisible();
  }),
);

test(
  'saved-answers',
  defineHistoryScreen({ path: '/saved-answers' }, async ({ page }) => {
    await expect(page.getByTestId('answer').first()).toBeVisible();
  }),
);

test(
  'saved-answers-empty',
  defineHistoryScreen({ chats: [], path: '/saved-answers' }, async ({ page, t }) => {
    await expect(page.getByText(t('savedAnswers.emptyTitle'))).toBeVisible();
  }),
);

test(
  'projects-upgrade',
  defineHistoryScreen({ projects: [], path: '/projects' }, async ({ app, t }) => {
    await expect(app.getButton(t('subscription.seePlans'))).toBeVisible();
  }),
);

test(
  'projects',
  defineHistoryScreen({ plan: 'tier3', path: '/projects' }, async ({ page }) => {
    await expect(page.getByText(projectName)).toBeVisible();
  }),
);

test(
  'project-empty',
  defineHistoryScreen(
    { chats: [], plan: 'tier3', path: `/projects/${projectId}` },
    async ({ page, t }) => {
      await expect(page.getByText(t('projects.noChatsTitle'))).toBeVisible();
    },
  ),
);

test(
  'project-read-only',
  defineHistoryScreen({ path: `/projects/${projectId}` }, async ({ history }) => {
    await expect(history.rows).toHaveCount(3);
  }),
);

test(
  'project-delete',
  defineHistoryScreen(
    { plan: 'tier3', path: `/projects/${projectId}` },
    async ({ history, app, page, t }) => {
      await history.openMenu(projectName);
      await app.getButton(t('projects.delete')).click();
      await expect(page.getByText(t('projects.deleteMessage'))).toBeVisible();
    },
  ),
);
