import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, test as baseTest } from './support/fixtures';
import { createHistoryDriver } from './support/history-driver';
import { getLoopbackUrl, PORTS, PROJECT_ID } from '../../dev/addresses';
import { buildChat, buildLongChat, buildProject } from '../support/history-builders';
import { BACKEND_LOG_PATH } from '../support/log-stream';

const TABLET_VIEWPORT = { width: 1180, height: 820 };
const sabrChat = buildChat();
const zakatChat = buildChat({ texts: ['What is zakat?', 'A yearly alms on savings.'] });

const test = baseTest.extend<{ history: ReturnType<typeof createHistoryDriver> }>({
  history: ({ app, page, t }, provide) => provide(createHistoryDriver({ app, page, t })),
});

/** Returns every document of every test as JSON. Walking them one by one takes over a minute. */
async function dumpFirestore() {
  const documentsUrl = `${getLoopbackUrl(PORTS.firestore)}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(`${documentsUrl}:runQuery`, {
    method: 'POST',
    // The token with which the Admin SDK calls the emulator.
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  expect(response.status).toBe(200);
  return response.text();
}

test('acceptance 9: a temporary chat is charged and leaves no trace', async ({
  app,
  page,
  history,
}) => {
  const sentinel = `sentinel${randomUUID().slice(0, 8)}`;
  const user = await history.openWithChats([sabrChat]);
  await page.getByRole('switch', { name: 'Temporary chat' }).click();
  await app.askQuestion(await app.scriptAnswer({ question: sentinel, text: `About ${sentinel}.` }));
  await expect(app.lastAnswer).toContainText(sentinel);
  await app.questionField.fill(`A draft about ${sentinel}`);

  await history.openChat('What is sabr?');
  await history.openDrawer();
  await history.search(sentinel);

  await expect(page.getByText('No matches')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(sentinel);
  expect(await dumpFirestore()).not.toContain(sentinel);
  expect(await readFile(BACKEND_LOG_PATH, 'utf8')).not.toContain(sentinel);
  expect(await user.readLedger()).toHaveLength(1);
});

test('acceptance 10: after a cold start in airplane mode, search works and Send is disabled', async ({
  app,
  page,
  history,
  baseURL,
}) => {
  await history.openWithChats([sabrChat, zakatChat]);
  await history.openChat('What is zakat?');
  await expect(app.lastAnswer).toBeVisible();
  // The browser's offline mode would also block the bundle, which a phone has installed.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort('internetdisconnected'),
  );

  await page.reload();
  await app.questionField.fill('And on gold?');
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(app.sendButton).toBeDisabled();
  await history.openDrawer();
  await history.search('alms');

  await expect(history.rows).toHaveText([/What is zakat/]);
});

test('two devices converge on a rename, a deletion, a new chat and a save', async ({
  app,
  history,
  otherDevice,
  t,
}) => {
  const otherHistory = createHistoryDriver({ ...otherDevice, t });
  const user = await history.openWithChats([sabrChat, zakatChat]);
  await otherDevice.app.openAsUser(user);
  await otherHistory.openDrawer();
  await expect(otherHistory.rows).toHaveCount(2);
  await otherDevice.page.context().setOffline(true);

  await history.openDrawer();
  await history.swipeRow('What is zakat?');
  await app.getButton('Delete').click();
  await history.swipeRow('What is sabr?');
  await app.getButton('Rename').click();
  await history.submitName('On patience');
  await app.getButton('New chat').click();
  await app.askQuestion('How do I perform wudu?');
  await app.getButton('Save answer').click();
  await expect(app.getButton('Remove from saved')).toBeVisible();
  await expect.poll(() => user.readMessage(zakatChat.answer.id)).toBeUndefined();
  await otherDevice.page.context().setOffline(false);

  await expect(otherHistory.getRow('On patience')).toBeVisible();
  await expect(otherHistory.getRow('What is zakat?')).toBeHidden();
  await expect(otherHistory.getRow('wudu')).toBeVisible();
  await otherDevice.app.getButton('Saved answers').click();
  await expect(otherDevice.app.lastAnswer).toBeVisible();
});

test('a 200-message conversation opens at its newest message and pages back to its first', async ({
  page,
  history,
}) => {
  const transcript = page.getByTestId('transcript');
  await history.openWithChats([buildLongChat(200)]);

  await history.openChat('Long chat');
  await expect(transcript.getByText('Message 200')).toBeInViewport();

  await transcript.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3_000);
    await expect(transcript.getByText('Message 1', { exact: true })).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [0], timeout: 30_000 });
});

test('a search result opens at its message, which stays in view on a wider screen', async ({
  page,
  history,
}) => {
  const message = page.getByTestId('transcript').getByText('Message 124');
  const longChat = buildLongChat(200);
  for (const longMessage of longChat.messages)
    longMessage.text += `\n\n${'A line that wraps. '.repeat(30)}`;
  await history.openWithChats([longChat]);
  await history.openDrawer();
  await history.search('124');

  await history.getRow('Long chat').click();
  await expect(message).toBeInViewport();
  await page.setViewportSize(TABLET_VIEWPORT);

  await expect(history.rows).toBeVisible();
  await expect(message).toBeInViewport();
});

test('resizing to two columns keeps the stream and the draft', async ({ app, page, history }) => {
  await app.openSignedIn();
  await app.sendQuestion(
    await app.scriptAnswer({
      text: 'Sabr is steadfastness. '.repeat(20),
      fault: { type: 'stall', tokenCount: 20 },
    }),
  );
  await app.questionField.fill('And tawakkul?');

  await page.setViewportSize(TABLET_VIEWPORT);

  await expect(history.rows).toBeVisible();
  await expect(app.lastAnswer).toContainText('Sabr is steadfastness.');
  await expect(app.stopButton).toBeVisible();
  await expect(app.questionField).toHaveValue('And tawakkul?');
});

test('a chat started in a new project is listed in that project', async ({
  app,
  page,
  history,
}) => {
  await app.openSignedIn({ plan: 'tier3' });
  await history.openDrawer();
  await app.getButton('Projects').click();
  await app.getButton('New project').click();
  await history.submitName('Ramadan');
  await page.getByText('0 chats').click();

  await app.getButton('New chat in project').click();
  await app.askQuestion('What is sabr?');

  await history.openDrawer();
  await app.getButton('Projects').click();
  await page.getByText('1 chat').click();
  await expect(history.rows).toHaveText([/sabr/]);
});

test('a chat moves into a project from its menu', async ({ app, page, history }) => {
  await history.openWithChats([sabrChat], {
    plan: 'tier3',
    projects: [buildProject({ name: 'Ramadan' })],
  });
  await history.openDrawer();
  await history.openMenu('What is sabr?');

  await app.getButton('Move to project').click();
  await app.getButton('Ramadan').click();

  await app.getButton('Projects').click();
  await expect(page.getByText('1 chat')).toBeVisible();
});
