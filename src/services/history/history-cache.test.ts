import { deviceStore } from '@/storage/key-value-store';

import { listConversations } from './history-state';
import { buildChat, buildLongChat, buildProject } from '../../../tests/support/history-builders';
import {
  dumpStorage,
  launchWithChats,
  runPendingWork,
  writeChats,
} from '../../../tests/unit/history-runtime';

const TRUNCATED_JSON = '{"version":1,"value":[{"id":';
const sabrChat = buildChat();
const multiSet = jest.mocked(deviceStore.multiSet);
const writeEntries = multiSet.getMockImplementation();

afterEach(() => {
  multiSet.mockImplementation(writeEntries);
});

async function getHistoryKeys() {
  return (await deviceStore.getAllKeys()).filter((key) => key.startsWith('history/'));
}

/** Makes storage refuse message pages, as a nearly full disk refuses the largest writes. */
function fillDisk() {
  multiSet.mockImplementation((entries) =>
    entries.some(([key]) => key.includes('/messages/'))
      ? Promise.reject(new Error('SQLITE_FULL'))
      : writeEntries(entries),
  );
}

it('reads no message body at launch', async () => {
  const { relaunchApp } = await launchWithChats([sabrChat]);
  jest.mocked(deviceStore.multiGet).mockClear();

  await relaunchApp({ isOnline: false });

  const readKeys = jest.mocked(deviceStore.multiGet).mock.calls.flatMap(([keys]) => keys);
  expect(readKeys.filter((key) => key.includes(sabrChat.id))).toEqual([
    `history/uid/conversation/${sabrChat.id}`,
  ]);
});

describe('a corrupt record', () => {
  it('leaves the other 999 chats readable', async () => {
    const otherChats = Array.from({ length: 999 }, () => buildChat());
    const { relaunchApp } = await launchWithChats([sabrChat, ...otherChats]);
    await deviceStore.setItem(`history/uid/conversation/${sabrChat.id}`, TRUNCATED_JSON);

    const { history } = await relaunchApp({ isOnline: false });

    const conversations = listConversations(history.store.getState());
    const messages = await Promise.all(conversations.map(({ id }) => history.readMessages(id)));
    expect(messages.flat()).toHaveLength(999 * 2);
  });

  it.each([
    ['a conversation', `conversation/${sabrChat.id}`],
    ['a message page', `messages/${sabrChat.id}/0`],
    ['the checkpoints', 'checkpoints'],
  ])('of %s is restored from the server', async (_recordName, key) => {
    const { history, relaunchApp } = await launchWithChats([sabrChat]);
    await history.synchronize();
    await deviceStore.setItem(`history/uid/${key}`, TRUNCATED_JSON);
    const { chat, getChat } = await relaunchApp();

    await chat.openConversation(sabrChat.id);

    expect(getChat().messages).toEqual(sabrChat.messages);
  });

  it('of the projects is restored from the server', async () => {
    const project = buildProject();
    const app = await launchWithChats();
    app.remote.writeDocuments('projects', [project]);
    app.remote.writeDocuments('projects', [buildProject()]);
    await app.history.synchronize();
    await deviceStore.setItem('history/uid/projects', TRUNCATED_JSON);

    const { history } = await app.relaunchApp();

    expect(history.store.getState().projects).toContainEqual(project);
  });
});

describe('a page that was lost when the process was killed during a write', () => {
  const longChat = buildLongChat(40);

  async function openOfflineWithoutLastPage() {
    const { history, relaunchApp } = await launchWithChats([longChat]);
    await history.synchronize();
    await deviceStore.removeItem(`history/uid/messages/${longChat.id}/1`);
    const app = await relaunchApp({ isOnline: false });
    await app.chat.openConversation(longChat.id);
    return app;
  }

  it('leaves the other page readable', async () => {
    const { getChat } = await openOfflineWithoutLastPage();

    expect(getChat().messages).toEqual(longChat.messages.slice(0, 20));
  });

  it('is restored on reconnect', async () => {
    const { getChat, setIsOnline } = await openOfflineWithoutLastPage();

    setIsOnline(true);
    await runPendingWork();

    expect(getChat().messages).toEqual(longChat.messages);
  });
});

describe('a full disk', () => {
  beforeEach(fillDisk);

  it('is reported', async () => {
    const { history } = await launchWithChats([sabrChat]);

    expect(history.store.getState().isStorageFull).toBe(true);
  });

  it('leaves chats readable from memory', async () => {
    const { history } = await launchWithChats([sabrChat]);

    expect(await history.readMessages(sabrChat.id)).toEqual(sabrChat.messages);
  });

  it('does not store a checkpoint beyond the messages that it refused', async () => {
    const app = await launchWithChats([sabrChat]);
    await app.history.synchronize();
    multiSet.mockImplementation(writeEntries);

    const { history } = await app.relaunchApp();

    expect(await history.readMessages(sabrChat.id)).toEqual(sabrChat.messages);
  });
});

describe('sign-out', () => {
  it('erases the cache', async () => {
    const { chat, runtime } = await launchWithChats([sabrChat]);
    chat.setDraft('What is zakat?');

    await runtime.session.signOut();
    await runPendingWork();

    expect(await getHistoryKeys()).toEqual([]);
  });

  it('stores nothing from a sync that ends afterwards', async () => {
    const { history, remote, runtime } = await launchWithChats();
    const { readChanges } = writeChats(remote, [sabrChat]);
    remote.readChanges = async (...readArguments) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      return readChanges(...readArguments);
    };
    void history.synchronize();
    await runPendingWork();

    await runtime.session.signOut();
    await runPendingWork(1_000);

    expect(await getHistoryKeys()).toEqual([]);
  });

  it('keeps an answer that ends afterwards out of the next account', async () => {
    const { runtime, services, sendDraft } = await launchWithChats();
    const stream = await sendDraft('SENTINEL');
    await runtime.session.signOut();
    services.auth.signIn.mockResolvedValue('other-uid');
    await runtime.session.signIn('google');

    stream.finish();
    await runPendingWork();

    expect(await dumpStorage()).not.toContain('SENTINEL');
  });

  it('is completed at the next launch if the app was killed before the erasure', async () => {
    const { relaunchApp } = await launchWithChats([sabrChat]);
    await deviceStore.removeItem('session');

    await relaunchApp({ isSignedIn: false });

    expect(await getHistoryKeys()).toEqual([]);
  });
});
