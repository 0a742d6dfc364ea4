import { AppState } from 'react-native';

import { AppError } from '@contracts/errors';

import { CHANGE_PAGE_SIZE } from './remote-history';
import { buildChat, buildLongChat } from '../../../tests/support/history-builders';
import {
  dumpStorage,
  launchWithChats,
  runPendingWork,
  writeChats,
  writeTombstone,
} from '../../../tests/unit/history-runtime';

const UNDO_DURATION_MS = 5_000;
const sabrChat = buildChat();
const zakatChat = buildChat({ texts: ['What is zakat?', 'A yearly alms.'] });

describe('sync', () => {
  it('reads more than a page of documents that share one updatedAt', async () => {
    const longChat = buildLongChat(CHANGE_PAGE_SIZE + 50);

    const { history } = await launchWithChats([longChat]);

    expect(await history.readMessages(longChat.id)).toEqual(longChat.messages);
  });

  it('finds a write that became visible after one with a later updatedAt', async () => {
    const { history, remote } = await launchWithChats([sabrChat, zakatChat]);
    remote.writeDocuments('conversations', [zakatChat.conversation]);
    await history.synchronize();

    remote.writeDocuments('conversations', [{ ...sabrChat.conversation, title: 'Late' }], -1);
    await history.synchronize();

    expect(history.getConversation(sabrChat.id).title).toBe('Late');
  });

  it('keeps the messages of a chat that is started during a sync', async () => {
    const { history, remote } = await launchWithChats();
    const { readChanges } = remote;
    remote.readChanges = (uid, collectionName, cursor) => {
      if (collectionName === 'messages') writeChats(remote, [zakatChat]);
      return readChanges(uid, collectionName, cursor);
    };

    await history.synchronize();

    expect(await history.readMessages(zakatChat.id)).toEqual(zakatChat.messages);
  });

  it('reads no document when nothing has changed', async () => {
    const { history, remote, relaunchApp } = await launchWithChats([sabrChat, zakatChat]);
    await history.synchronize();
    remote.usage.documentReadCount = 0;

    await relaunchApp();

    expect(remote.usage.documentReadCount).toBe(0);
  });

  it('erases a chat that another device deleted from storage', async () => {
    const { history, remote } = await launchWithChats([sabrChat]);

    writeTombstone(remote, sabrChat);
    await history.synchronize();

    expect(await dumpStorage()).not.toMatch(/sabr/i);
  });

  it('runs on reconnect', async () => {
    const { history, setIsOnline } = await launchWithChats([sabrChat], { isOnline: false });

    setIsOnline(true);
    await runPendingWork();

    expect(history.getConversation(sabrChat.id)).toMatchObject(sabrChat.conversation);
  });

  it('brings a save from another device on foreground', async () => {
    const { history, remote } = await launchWithChats([sabrChat]);
    remote.writeDocuments('messages', [{ ...sabrChat.answer, isSaved: true }]);

    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
    await runPendingWork();

    expect(history.getConversation(sabrChat.id).savedAnswerCount).toBe(1);
  });
});

describe('offline', () => {
  it('starts from the cache without a network call', async () => {
    const { remote, relaunchApp } = await launchWithChats([sabrChat]);
    const readChanges = jest.spyOn(remote, 'readChanges');

    const { history, backend } = await relaunchApp({ isOnline: false });

    expect(await history.readMessages(sabrChat.id)).toEqual(sabrChat.messages);
    expect([...backend.requests, ...readChanges.mock.calls]).toEqual([]);
  });

  it.each([
    ['renameConversation', [sabrChat.id, 'Sabr']],
    ['deleteConversation', [sabrChat.id, UNDO_DURATION_MS]],
    ['setAnswerSaved', [sabrChat.answer, true]],
    ['createProject', ['Ramadan']],
  ])('refuses %s', async (actionName, actionArguments) => {
    const { history, setIsOnline } = await launchWithChats([sabrChat]);

    setIsOnline(false);

    await expect(history[actionName](...actionArguments)).rejects.toMatchObject({
      code: 'network_unavailable',
    });
  });
});

describe('renaming', () => {
  it('keeps a title that was changed while an answer streamed', async () => {
    const { chat, history, sendDraft, setIsOnline } = await launchWithChats([sabrChat]);
    await chat.openConversation(sabrChat.id);
    const stream = await sendDraft();
    await history.renameConversation(sabrChat.id, 'Renamed');
    setIsOnline(false);

    stream.finish();
    await runPendingWork();

    expect(history.getConversation(sabrChat.id).title).toBe('Renamed');
  });

  it('works for a chat that never reached the server', async () => {
    const { backend, history, sendDraft, getChat } = await launchWithChats();
    backend.setHandler('/streamAnswer', () => Promise.reject(new TypeError('Network failure')));
    await sendDraft();

    await history.renameConversation(getChat().conversationId, 'Renamed');

    expect(history.getConversation(getChat().conversationId).title).toBe('Renamed');
  });
});

describe('deleting', () => {
  const deleteOnServer = jest.fn(() => ({}));
  const options = { handlers: { '/conversations/delete': deleteOnServer } };

  async function launchAndDelete() {
    const app = await launchWithChats([sabrChat], options);
    const undoDeletion = await app.history.deleteConversation(sabrChat.id, UNDO_DURATION_MS);
    await runPendingWork();
    return { ...app, undoDeletion };
  }

  it('hides the chat before the server is asked', async () => {
    const { history } = await launchAndDelete();

    expect(history.getConversation(sabrChat.id)).toBeUndefined();
    expect(deleteOnServer).not.toHaveBeenCalled();
  });

  it('erases the chat from storage after the undo period', async () => {
    await launchAndDelete();

    await runPendingWork(UNDO_DURATION_MS);

    expect(await dumpStorage()).not.toMatch(/sabr/i);
  });

  it('can be undone', async () => {
    const { history, undoDeletion } = await launchAndDelete();

    undoDeletion();
    await runPendingWork(UNDO_DURATION_MS);

    expect(history.getConversation(sabrChat.id)).toMatchObject(sabrChat.conversation);
  });

  it('is completed at the next launch if the app is killed during the undo period', async () => {
    const { relaunchApp } = await launchAndDelete();

    await relaunchApp(options);

    expect(deleteOnServer).toHaveBeenCalledWith({ conversationId: sabrChat.id });
  });

  it('is sent again by the next sync after a failure', async () => {
    const { history } = await launchAndDelete();
    deleteOnServer.mockRejectedValueOnce(new AppError('internal'));
    await runPendingWork(UNDO_DURATION_MS);

    await history.synchronize();

    expect(deleteOnServer).toHaveBeenCalledTimes(2);
  });

  it('is sent by flushWrites, before a sign-out', async () => {
    const { history } = await launchAndDelete();

    await history.flushWrites();

    expect(deleteOnServer).toHaveBeenCalledTimes(1);
  });

  it('is not reverted by an answer that ends afterwards', async () => {
    const { chat, history, remote, sendDraft } = await launchWithChats([sabrChat]);
    await chat.openConversation(sabrChat.id);
    const stream = await sendDraft();
    writeTombstone(remote, sabrChat);
    await history.synchronize();
    await history.synchronize();

    stream.finish();
    await runPendingWork();

    expect(history.getConversation(sabrChat.id)).toBeUndefined();
  });
});
